import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resolveArtKey, useIsNarrowLayout } from '../../../theme';
import type { ChildToday } from '../../../types';
import { formatNumber } from '../../../utils/format';
import { Art, HeroCard, Icon, Text } from '../../ui';

export function ChildBalanceCard({ child, onPress }: { child: ChildToday; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const streak = t('stats.streak', { count: child.currentStreak });

  return (
    <HeroCard hasSpecks={false} onPress={onPress} className="gap-3 pb-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <View
            accessible
            role="img"
            aria-label={t('common.stars', { count: child.starBalance })}
            className="flex-row items-center gap-2"
          >
            <Art name="star" size={36} />
            <Text variant="display" className="text-on-hero">
              {formatNumber(child.starBalance)}
            </Text>
          </View>
          <Text className="text-on-hero-muted">{t('parentHome.day.progress', { level: child.level, streak })}</Text>
        </View>
        {!isNarrow && (
          <View className="rounded-full bg-hero-track p-2.5">
            <Art name={resolveArtKey(child.avatar, 'avatar')} size={52} />
          </View>
        )}
      </View>
      <View className="flex-row items-center justify-between border-t border-hero-track pt-3">
        <Text variant="label" className="shrink text-on-hero">
          {t('parentHome.day.history')}
        </Text>
        <Icon name="chevron-forward" size={18} color="on-hero" />
      </View>
    </HeroCard>
  );
}
