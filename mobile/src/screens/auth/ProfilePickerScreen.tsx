import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { MemberGrid, MemberPortrait } from '../../components/features/MemberGrid';
import { PinSheet } from '../../components/features/pin/PinSheet';
import { RemindersButton } from '../../components/features/settings/RemindersButton';
import { Screen } from '../../components/layout';
import { Badge, Card, StarCount, Text } from '../../components/ui';
import { useChildren, useMe, useParents } from '../../hooks/useMe';
import { openChildProfile, openParentProfile } from '../../services/session';
import { useIsCompactWindow } from '../../theme';
import type { Member } from '../../types';

function ProfileCard({ member, onPress }: { member: Member; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const name = member.displayName;
  const isParent = member.role === 'parent';
  const label = isParent
    ? t('auth.picker.parentLabel', { name })
    : t('auth.picker.childLabel', { name, stars: t('common.stars', { count: member.starBalance }) });

  return (
    <Card aria-label={label} onPress={onPress} className="grow items-center gap-1.5 rounded-hero px-2.5 pb-4 pt-5">
      <MemberPortrait member={member} />
      {isParent ? (
        <Badge icon="lock-closed" label={t('auth.picker.parent')} className="self-center" />
      ) : (
        <StarCount count={member.starBalance} />
      )}
    </Card>
  );
}

export function ProfilePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const meQuery = useMe();
  const children = useChildren();
  const parents = useParents();
  const isCompact = useIsCompactWindow();
  const [selectedParentId, setSelectedParentId] = useState<string | null>(null);

  function selectMember({ id, role }: Member): void {
    if (role === 'parent') setSelectedParentId(id);
    else openChildProfile(id);
  }

  return (
    <Screen onRefresh={meQuery.refetch}>
      <View className={cn('items-center', isCompact ? 'pb-1 pt-4' : 'pb-4 pt-[14%]')}>
        <Text numberOfLines={2} maxFontSizeMultiplier={1.4} className="w-full text-center text-muted">
          {meQuery.data?.family?.name}
        </Text>
        <Text role="heading" variant="title" className="text-center text-[32px] leading-[42px]">
          {t('auth.picker.title')}
        </Text>
      </View>
      <ConnectionBanner className="w-full max-w-md self-center" />
      <MemberGrid
        members={[...children, ...parents]}
        renderCard={(member) => <ProfileCard member={member} onPress={() => selectMember(member)} />}
      />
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
