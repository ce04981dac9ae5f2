import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirmSignOut } from '../../../hooks/useConfirmSignOut';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { ListGroup, SectionHeader, SegmentedControl } from '../../ui';
import { SettingsRow } from './SettingsRow';
import { SettingsSwitchRow } from './SettingsSwitchRow';

const THEMES = ['system', 'light', 'dark'] as const;

/** The settings that apply to this device only. */
export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const { theme, setTheme, isPersonalDevice, setIsPersonalDevice } = usePreferencesStore();
  const confirmSignOut = useConfirmSignOut();

  return (
    <>
      <SectionHeader size="small" title={t('settings.thisDevice')} />
      <ListGroup>
        <View className="pb-3">
          <SettingsRow art="sun" label={t('settings.theme.title')} />
          <SegmentedControl
            label={t('settings.theme.title')}
            options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
            value={theme}
            onChange={setTheme}
          />
        </View>
        <SettingsSwitchRow
          art="hourglass"
          label={t('settings.personal.label')}
          description={t(isPersonalDevice ? 'settings.personal.on' : 'settings.personal.off')}
          value={isPersonalDevice}
          onChange={setIsPersonalDevice}
        />
        <SettingsRow art="wave" label={t('shell.signOut')} onPress={confirmSignOut} />
      </ListGroup>
    </>
  );
}
