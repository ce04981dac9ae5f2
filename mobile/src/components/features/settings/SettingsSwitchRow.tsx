import type { ComponentProps, ReactElement } from 'react';

import type { ArtKey } from '../../../theme';
import { Switch } from '../../ui';
import { SettingsRow } from './SettingsRow';

interface SettingsSwitchRowProps extends ComponentProps<typeof Switch> {
  art: ArtKey;
  description: string;
}

export function SettingsSwitchRow({ art, description, ...switchProps }: SettingsSwitchRowProps): ReactElement {
  return (
    <SettingsRow art={art} label={switchProps.label} description={description} trailing={<Switch {...switchProps} />} />
  );
}
