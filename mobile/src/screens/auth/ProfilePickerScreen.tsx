import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { PinSheet } from '../../components/features/pin/PinSheet';
import { RemindersButton } from '../../components/features/settings/RemindersButton';
import { Screen } from '../../components/layout';
import { Avatar, Badge, Card, StarCount, Text } from '../../components/ui';
import { useChildren, useMe, useParents } from '../../hooks/useMe';
import { openChildProfile, openParentProfile } from '../../services/session';
import type { Member } from '../../types';

function ProfileCard({ member, onPress }: { member: Member; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const name = member.displayName;
  const isParent = member.role === 'parent';
  const label = isParent
    ? t('auth.picker.parentLabel', { name })
    : t('auth.picker.childLabel', { name, stars: t('common.stars', { count: member.starBalance }) });

  return (
    <View className="w-1/2 p-1.5">
      <Card aria-label={label} onPress={onPress} className="grow items-center rounded-hero py-5">
        <Avatar avatar={member.avatar} size={104} />
        <Text variant="heading" numberOfLines={2} className="mb-1.5 mt-1.5 text-center text-[20px]">
          {name}
        </Text>
        {isParent ? (
          <Badge icon="lock-closed" label={t('auth.picker.parent')} className="self-center" />
        ) : (
          <StarCount count={member.starBalance} />
        )}
      </Card>
    </View>
  );
}

export function ProfilePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const meQuery = useMe();
  const children = useChildren();
  const parents = useParents();
  const [selectedParentId, setSelectedParentId] = useState<string | null>(null);

  return (
    <Screen onRefresh={meQuery.refetch}>
      <View className="items-center pb-4 pt-[14%]">
        <Text className="text-center text-muted">{meQuery.data?.family?.name}</Text>
        <Text role="heading" variant="title" className="text-center text-[32px] leading-[42px]">
          {t('auth.picker.title')}
        </Text>
      </View>
      <ConnectionBanner />
      <View className="-m-1.5 flex-row flex-wrap justify-center">
        {children.map((child) => (
          <ProfileCard key={child.id} member={child} onPress={() => openChildProfile(child.id)} />
        ))}
        {parents.map((parent) => (
          <ProfileCard key={parent.id} member={parent} onPress={() => setSelectedParentId(parent.id)} />
        ))}
      </View>
      <View className="grow justify-end">
        <RemindersButton />
      </View>
      <PinSheet
        isOpen={selectedParentId !== null}
        parents={parents.filter(({ id }) => id === selectedParentId)}
        onClose={() => setSelectedParentId(null)}
        onVerified={(parentToken, parent) => openParentProfile(parent.id, parentToken)}
      />
    </Screen>
  );
}
