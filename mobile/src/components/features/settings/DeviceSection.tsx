import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMe } from '../../../hooks/useMe';
import { useUnsentCount } from '../../../hooks/useSubmissionQueue';
import { signOut } from '../../../services/auth';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { ListGroup, SectionHeader, SegmentedControl, Switch, useConfirm } from '../../ui';
import { SettingsRow } from './SettingsRow';

const THEMES = ['system', 'light', 'dark'] as const;

/** The settings that apply to this device only. */
export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { theme, setTheme, isPersonalDevice, setIsPersonalDevice } = usePreferencesStore();
  const unsentCount = useUnsentCount();
  const isJoinedByCode = useMe().data?.device.joinedByCode;

  async function confirmSignOut(): Promise<void> {
    const hasUnsent = unsentCount > 0;
    const returnHint = t(isJoinedByCode ? 'settings.signOut.codeHint' : 'settings.signOut.passwordHint');
    const isConfirmed = await confirm({
      art: hasUnsent ? 'warning' : 'wave',
      title: t('settings.signOut.title'),
      message: hasUnsent ? t('settings.signOut.unsent', { count: unsentCount }) : returnHint,
      confirmLabel: t(hasUnsent ? 'settings.signOut.confirmUnsent' : 'settings.signOut.confirm'),
      destructive: true,
    });
    if (isConfirmed) signOut();
  }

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
        <SettingsRow
          art="hourglass"
          label={t('settings.personal.label')}
          description={t(isPersonalDevice ? 'settings.personal.on' : 'settings.personal.off')}
          trailing={
            <Switch label={t('settings.personal.label')} value={isPersonalDevice} onChange={setIsPersonalDevice} />
          }
        />
        <SettingsRow art="wave" label={t('shell.signOut')} onPress={confirmSignOut} />
      </ListGroup>
    </>
  );
}
