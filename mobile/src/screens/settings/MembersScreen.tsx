import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { JoinRequestCards } from '../../components/features/join/JoinRequestCards';
import { RemoveParentButton } from '../../components/features/settings/RemoveParentButton';
import { Screen, ScreenHeader } from '../../components/layout';
import { Avatar, Button, EmptyState, ListGroup, ListRow, SectionHeader } from '../../components/ui';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useChildren, useParents } from '../../hooks/useMe';
import type { ParentScreenProps } from '../../navigation/types';
import { invalidateTopics } from '../../services/queryClient';
import type { Member } from '../../types';

export function MembersScreen({ navigation }: ParentScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const self = useActiveProfile();
  const children = useChildren();
  const otherParents = useParents().filter(({ id }) => id !== self.id);

  function describeChild({ level, starBalance, purchasePinRequired }: Member): string {
    const details = [t('settings.members.level', { level }), t('common.stars', { count: starBalance })];
    return [...details, ...(purchasePinRequired ? [t('settings.members.pinToBuy')] : [])].join(' · ');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.members.title')} onBack={navigation.goBack} />}
      onRefresh={() => invalidateTopics(['family'])}
    >
      <ConnectionBanner message={t('settings.offline')} />
      <JoinRequestCards />

      <SectionHeader title={t('settings.members.children')} />
      {children.length === 0 ? (
        <EmptyState size="compact" art="seedling" title={t('settings.members.noChildren')} />
      ) : (
        <ListGroup>
          {children.map((child) => (
            <ListRow
              key={child.id}
              leading={<Avatar avatar={child.avatar} />}
              label={child.displayName}
              description={describeChild(child)}
              onPress={() => navigation.navigate('EditChild', { child })}
            />
          ))}
        </ListGroup>
      )}
      <Button icon="add" label={t('settings.members.addChild')} onPress={() => navigation.navigate('AddChild')} />

      <SectionHeader title={t('settings.members.parents')} className="mt-2" />
      <ListGroup>
        <ListRow
          leading={<Avatar avatar={self.avatar} />}
          label={self.displayName}
          description={t(self.isOwner ? 'settings.members.selfOwner' : 'settings.members.self')}
          onPress={() => navigation.navigate('OwnProfile')}
        />
        {otherParents.map((parent) => (
          <ListRow
            key={parent.id}
            leading={<Avatar avatar={parent.avatar} />}
            label={parent.displayName}
            description={t(parent.isOwner ? 'settings.members.owner' : 'auth.picker.parent')}
            trailing={self.isOwner && <RemoveParentButton parent={parent} />}
          />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('settings.members.inviteParent')}
        onPress={() => navigation.navigate('InviteCode')}
      />
    </Screen>
  );
}
