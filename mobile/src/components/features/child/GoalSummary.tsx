import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resolveArtKey } from '../../../theme';
import { ArtTile, Card, FittedText, ProgressBar, SectionHeader, Text } from '../../ui';
import { describeGoalProgress, usePinnedGoal } from '../shop/pinnedGoal';

/** Child Home's section for the pinned goal. Renders nothing without one. */
export function GoalSummary({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const goal = usePinnedGoal();
  if (!goal) return null;
  const { title, icon } = goal.reward;

  return (
    <>
      <SectionHeader title={t('shop.sections.goal')} />
      <Card onPress={onPress} className="flex-row items-center gap-3">
        <ArtTile name={resolveArtKey(icon, 'reward')} />
        <View className="flex-1 gap-1 pr-0.5">
          <FittedText variant="rowTitle">{title}</FittedText>
          <ProgressBar label={t('shop.goal.progressLabel', { title })} value={goal.progressPercent} max={100} />
          <Text variant="caption">{describeGoalProgress(goal)}</Text>
        </View>
      </Card>
    </>
  );
}
