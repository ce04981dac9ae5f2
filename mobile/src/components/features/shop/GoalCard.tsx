import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { resolveArtKey, useHasLargeText, useIsCompactWindow, useIsNarrowLayout } from '../../../theme';
import { Art, FittedText, HeroCard, ProgressBar, Text } from '../../ui';
import { describeGoalProgress, type PinnedGoal } from './pinnedGoal';

function GoalProgress({ goal }: { goal: PinnedGoal }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { reward, progressPercent } = goal;

  const percentText = (
    <Text variant="label" className="shrink-0 text-on-hero">
      {t('shop.goal.percent', { percent: progressPercent })}
    </Text>
  );

  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-2">
        <FittedText variant="rowTitle" className="min-w-0 flex-1 text-on-hero">
          {reward.title}
        </FittedText>
        {!isNarrow && percentText}
      </View>
      <View className="flex-row items-center gap-2">
        <ProgressBar
          surface="hero"
          label={t('shop.goal.progressLabel', { title: reward.title })}
          value={progressPercent}
          max={100}
          className="flex-1"
        />
        {isNarrow && percentText}
      </View>
      <Text variant="caption" className="text-on-hero-muted">
        {describeGoalProgress(goal)}
      </Text>
    </View>
  );
}

/** The summary above the prizes. */
export function GoalBanner({ goal }: { goal: PinnedGoal }): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <HeroCard hasSpecks={false} className="flex-row items-center gap-3 rounded-card p-3.5">
      {!hasLargeText && <Art name={resolveArtKey(goal.reward.icon, 'reward')} size={58} />}
      <View className="flex-1">
        <GoalProgress goal={goal} />
      </View>
    </HeroCard>
  );
}

export function GoalCard({ goal }: { goal: PinnedGoal }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  const { cost, icon } = goal.reward;
  const balance = Math.min(useActiveProfile().starBalance, cost);

  return (
    <HeroCard className="gap-3">
      <View className="items-center gap-1">
        <Art name={resolveArtKey(icon, 'reward')} size={isCompact ? 72 : 112} />
        <FittedText variant="heading" numberOfLines={1} className="text-center text-on-hero">
          {t('shop.goal.saved', { balance, cost })}
        </FittedText>
      </View>
      <GoalProgress goal={goal} />
    </HeroCard>
  );
}
