import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { useChecklist, type ChecklistStep } from '../../../hooks/useChecklist';
import { toggleTick } from '../../../stores/checklistStore';
import type { Instance } from '../../../types';
import { formatNumber } from '../../../utils/format';
import { Icon, ListGroup, Pressable, SectionHeader, Text } from '../../ui';
import { ReadAloudButton } from '../picture/ReadAloudButton';

function StepCheckbox({ step, index }: { step: ChecklistStep; index: number }): ReactElement {
  const { haptics } = useDevice();

  function toggleStep(): void {
    haptics.playTap();
    toggleTick(step.key);
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={step.isTicked}
      onPress={toggleStep}
      className="min-h-14 flex-1 flex-row items-center gap-3 py-2"
    >
      <View
        aria-hidden
        className={cn(
          'h-8 w-8 items-center justify-center rounded-full',
          step.isTicked ? 'bg-success-fill' : 'border-2 border-selection',
        )}
      >
        {step.isTicked ? (
          <Icon name="checkmark" size={20} color="on-fill" />
        ) : (
          <Text variant="captionStrong" maxFontSizeMultiplier={1.3} className="text-accent">
            {formatNumber(index + 1)}
          </Text>
        )}
      </View>
      <Text variant="rowTitle" className={cn('flex-1', step.isTicked && 'text-muted line-through')}>
        {step.text}
      </Text>
    </Pressable>
  );
}

/** Renders nothing for a task without steps. */
export function TaskChecklist({ instance }: { instance: Instance }): ReactElement | null {
  const { t } = useTranslation();
  const { steps, remainingCount } = useChecklist(instance);
  if (steps.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('checklist.title')}
        detail={t('checklist.progress', { tickedCount: steps.length - remainingCount, totalCount: steps.length })}
      />
      <ListGroup>
        {steps.map((step, index) => (
          <View key={step.key} className="flex-row items-center gap-2">
            <StepCheckbox step={step} index={index} />
            <ReadAloudButton text={step.text} />
          </View>
        ))}
      </ListGroup>
    </>
  );
}
