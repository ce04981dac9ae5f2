import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Stepper, Text, type IconName } from '../../ui';

interface StepperRowProps extends ComponentProps<typeof Stepper> {
  icon: IconName;
  description?: string;
}

/** Unlike a ListRow, it moves the stepper to its own line when the label would otherwise wrap. */
export function StepperRow({ icon, description, ...stepperProps }: StepperRowProps): ReactElement {
  return (
    <View className="py-1">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="min-h-11 max-w-full grow flex-row items-center gap-3">
          <Icon name={icon} color="muted" />
          <Text variant="label" className="shrink">
            {stepperProps.label}
          </Text>
        </View>
        <Stepper {...stepperProps} />
      </View>
      {description && (
        <Text variant="caption" className="pb-1.5 pl-8">
          {description}
        </Text>
      )}
    </View>
  );
}
