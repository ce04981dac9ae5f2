import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resolveArtKey, useIsNarrowLayout } from '../../../theme';
import type { Reward } from '../../../types';
import { ArtTile, Button, Card, FittedText, StarCount } from '../../ui';

interface GoalOptionProps {
  reward: Reward;
  isBusy: boolean;
  onPin: () => void;
}

export function GoalOption({ reward, isBusy, onPin }: GoalOptionProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();

  return (
    <Card className={cn('mb-2.5 gap-3', !isNarrow && 'flex-row items-center')}>
      <View className="shrink grow flex-row items-center gap-3">
        <ArtTile name={resolveArtKey(reward.icon, 'reward')} />
        <View className="flex-1 gap-0.5">
          <FittedText variant="label">{reward.title}</FittedText>
          <StarCount count={reward.cost} size="small" />
        </View>
      </View>
      <Button
        size="compact"
        variant="secondary"
        icon="flag-outline"
        label={t('shop.goal.pin')}
        aria-label={t('shop.goal.pinLabel', { title: reward.title })}
        busy={isBusy}
        onPress={onPin}
      />
    </Card>
  );
}
