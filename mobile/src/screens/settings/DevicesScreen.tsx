import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { QueryView } from '../../components/features/QueryView';
import { Screen, ScreenHeader } from '../../components/layout';
import { ArtTile, Badge, Button, Card, FittedText, Icon, SkeletonList, Text } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useChildren } from '../../hooks/useMe';
import type { ParentScreenProps } from '../../navigation/types';
import { fetchDevices } from '../../services/devices';
import type { Device } from '../../types';
import { formatList, formatRelativeTime } from '../../utils/format';

function DeviceCard({ device, onPress }: { device: Device; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const allowedNames = useChildren()
    .filter(({ id }) => device.allowedChildIds?.includes(id))
    .map(({ displayName }) => displayName);
  const limitLabel = allowedNames.length > 0 ? formatList(allowedNames) : t('settings.devices.parentsOnly');

  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <ArtTile name="phone" />
      <View className="flex-1">
        <FittedText variant="rowTitle">{device.name || t('settings.devices.unnamed')}</FittedText>
        <Text variant="caption">
          {t(device.joinedByCode ? 'settings.devices.joinedByCode' : 'settings.devices.signedIn')} ·{' '}
          {formatRelativeTime(device.createdAt)}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          {device.isCurrent && <Badge tone="success" icon="checkmark-circle" label={t('settings.thisDevice')} />}
          {device.allowedChildIds ? (
            <Badge tone="pending" icon="person" label={limitLabel} />
          ) : (
            <Badge icon="people" label={t('settings.devices.everyChild')} />
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Card>
  );
}

export function DevicesScreen({ navigation }: ParentScreenProps<'Devices'>): ReactElement {
  const { t } = useTranslation();
  const devicesQuery = useApiQuery({ queryKey: ['devices'], topics: ['family'], staleTime: 0, queryFn: fetchDevices });

  return (
    <Screen
      header={<ScreenHeader title={t('settings.devices.title')} onBack={navigation.goBack} />}
      onRefresh={devicesQuery.refetch}
    >
      <QueryView query={devicesQuery} skeleton={<SkeletonList rowCount={3} />}>
        {(devices) => (
          <>
            <ConnectionBanner message={t('settings.offline')} />
            <Text className="px-1 text-muted">{t('settings.devices.message')}</Text>
            {devices.map((device) => (
              <DeviceCard
                key={device.id}
                device={device}
                onPress={() => navigation.navigate('EditDevice', { device })}
              />
            ))}
            <Button
              variant="secondary"
              icon="add"
              label={t('settings.devices.add')}
              onPress={() => navigation.navigate('InviteCode')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
