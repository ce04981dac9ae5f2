import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { ProfileButton } from '../../components/features/ProfileButton';
import { DeviceSection } from '../../components/features/settings/DeviceSection';
import { FamilyHero } from '../../components/features/settings/FamilyHero';
import { SETTINGS_ART_SIZE, SettingsRow } from '../../components/features/settings/SettingsRow';
import { Screen, ScreenHeader } from '../../components/layout';
import { Avatar, ListGroup, ListRow, SectionHeader, Text } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useActiveProfile, useFamily } from '../../hooks/useActiveProfile';
import type { ParentTabProps } from '../../navigation/types';
import { invalidateTopics } from '../../services/queryClient';
import { formatTimezone } from '../../utils/timezones';

export function SettingsScreen({ navigation: { navigate } }: ParentTabProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();
  const parent = useActiveProfile();
  const account = useAccount().data;

  return (
    <Screen
      header={<ScreenHeader title={t('shell.tabs.settings')} right={<ProfileButton />} />}
      onRefresh={() => invalidateTopics(['family'])}
    >
      <ConnectionBanner message={t('settings.offline')} />
      <FamilyHero />

      <SectionHeader size="small" title={t('settings.family')} />
      <ListGroup>
        <SettingsRow art="house" label={t('settings.members.title')} onPress={() => navigate('Members')} />
        <SettingsRow art="beach" label={t('daysOff.title')} onPress={() => navigate('DaysOff')} />
        <SettingsRow art="phone" label={t('settings.devices.title')} onPress={() => navigate('Devices')} />
        <SettingsRow art="envelope" label={t('join.code')} onPress={() => navigate('InviteCode')} />
        <SettingsRow art="name-tag" label={t('auth.setup.familyName')} onPress={() => navigate('FamilyName')} />
        <SettingsRow
          art="globe"
          label={t('settings.timezone.title')}
          value={formatTimezone(family.timezone)}
          onPress={() => navigate('Timezone')}
        />
        <SettingsRow art="box" label={t('dataExport.title')} onPress={() => navigate('Export')} />
      </ListGroup>

      <SectionHeader size="small" title={t('settings.account')} />
      <ListGroup>
        <ListRow
          leading={<Avatar avatar={parent.avatar} size={SETTINGS_ART_SIZE} />}
          label={t('settings.profile')}
          description={account?.email ?? parent.displayName}
          onPress={() => navigate('OwnProfile')}
        />
        <SettingsRow art="bell" label={t('settings.notifications.title')} onPress={() => navigate('Notifications')} />
        <SettingsRow art="lock" label={t('settings.pin.title')} onPress={() => navigate('ChangePin')} />
        <SettingsRow art="key" label={t('settings.password.title')} onPress={() => navigate('ChangePassword')} />
      </ListGroup>

      <DeviceSection />

      <ListGroup className="mt-2">
        <ListRow
          destructive
          icon="person-remove-outline"
          label={t('settings.deleteAccount.title')}
          onPress={() => navigate('DeleteAccount')}
        />
        {parent.isOwner && (
          <ListRow
            destructive
            icon="trash-outline"
            label={t('settings.deleteFamily.title')}
            onPress={() => navigate('DeleteFamily')}
          />
        )}
      </ListGroup>
      <Text variant="caption" className="py-2 text-center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
