import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout, type ArtKey } from '../../../theme';
import { Switch, Text } from '../../ui';
import { SettingsRow } from './SettingsRow';

interface SettingsSwitchRowProps extends ComponentProps<typeof Switch> {
  art: ArtKey;
  description: string;
}

/** In a narrow layout `description` moves below the row, where it has the full width. */
export function SettingsSwitchRow({ art, description, ...switchProps }: SettingsSwitchRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View>
      <SettingsRow
        art={art}
        label={switchProps.label}
        description={isNarrow ? undefined : description}
        trailing={<Switch {...switchProps} />}
      />
      {isNarrow && (
        <Text variant="caption" className="-mt-1 pb-3">
          {description}
        </Text>
      )}
    </View>
  );
}
