import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFamily } from '../../../hooks/useActiveProfile';
import { useChildren, useParents } from '../../../hooks/useMe';
import { Avatar, FittedText, HeroCard, Text } from '../../ui';

const MAX_LARGE_AVATAR_COUNT = 6;

export function FamilyHero(): ReactElement {
  const { t } = useTranslation();
  const { name } = useFamily();
  const children = useChildren();
  const parents = useParents();
  const members = [...children, ...parents];

  return (
    <HeroCard hasSpecks={false} className="gap-3">
      <View>
        <FittedText variant="heading" numberOfLines={3} className="text-on-hero">
          {name}
        </FittedText>
        <Text className="text-on-hero-muted">
          {t('settings.parentCount', { count: parents.length })} ·{' '}
          {t('settings.childCount', { count: children.length })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-y-1 pl-2">
        {members.map(({ id, avatar }) => (
          <View key={id} className="-ml-2 rounded-full border-2 border-on-hero bg-on-hero">
            <Avatar avatar={avatar} size={members.length > MAX_LARGE_AVATAR_COUNT ? 34 : 44} />
          </View>
        ))}
      </View>
    </HeroCard>
  );
}
