import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { ArtTile, Button, Card, Text, TextButton } from '../../ui';

/** Gives the reason before the system's prompt, and the way back after a refusal. Renders nothing once granted. */
export function ReminderPermissionCard({ onDismiss }: { onDismiss?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;
  const isDenied = permission === 'denied';

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <ArtTile name="bell" muted={isDenied} />
        <View className="flex-1">
          <Text variant="rowTitle">{t(isDenied ? 'child.reminders.deniedTitle' : 'child.reminders.promptTitle')}</Text>
          <Text variant="caption">{t(isDenied ? 'child.reminders.denied' : 'child.reminders.reason')}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          label={t(isDenied ? 'child.openSettings' : 'child.reminders.allow')}
          size="compact"
          variant={isDenied ? 'secondary' : 'primary'}
          onPress={isDenied ? device.openSettings : requestPermission}
          className="grow"
        />
        {onDismiss && <TextButton label={t('child.reminders.notNow')} onPress={onDismiss} className="px-3" />}
      </View>
    </Card>
  );
}
