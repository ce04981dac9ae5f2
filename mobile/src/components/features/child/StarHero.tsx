import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactWindow } from '../../../theme';
import type { ChildToday } from '../../../types';
import { Art, CountUpText, HeroCard, ProgressBar, Text } from '../../ui';

const XP_PER_LEVEL = 100;

export function StarHero({ child, onPress }: { child: ChildToday; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  // A smaller hero leaves room for the first tasks.
  const isCompact = useIsCompactWindow();
  const levelXp = child.xp % XP_PER_LEVEL;
  const levelLabel = t('child.home.level', { level: child.level });

  return (
    <HeroCard onPress={onPress} className="pt-2">
      <View className="flex-row items-center">
        <View className="flex-1 pt-1.5">
          <Text variant="captionStrong" className="text-on-hero-muted">
            {t('child.home.stars')}
          </Text>
          <CountUpText
            value={child.starBalance}
            variant={isCompact ? 'display' : 'hero'}
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-on-hero"
          />
        </View>
        <View className="rotate-12">
          <Art name="glowing-star" size={isCompact ? 68 : 98} />
        </View>
      </View>
      <View className="mb-1.5 mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" className="text-on-hero">
          {levelLabel}
        </Text>
        <Text variant="caption" className="text-on-hero-muted">
          {t('child.home.nextLevel', { count: XP_PER_LEVEL - levelXp, level: child.level + 1 })}
        </Text>
      </View>
      <ProgressBar label={levelLabel} value={levelXp} max={XP_PER_LEVEL} surface="hero" />
    </HeroCard>
  );
}
