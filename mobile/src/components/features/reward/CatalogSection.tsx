import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChildren } from '../../../hooks/useMe';
import { useRewards } from '../../../hooks/useRewards';
import { invalidateTopics } from '../../../services/queryClient';
import { resolveArtKey } from '../../../theme';
import type { Reward } from '../../../types';
import { formatList } from '../../../utils/format';
import { ArtTile, Badge, Card, EmptyState, StarCount, Text } from '../../ui';
import { IdeasButton } from '../idea/IdeasButton';
import { QueryView } from '../QueryView';
import { formatStock } from './formatStock';
import { HandoverLink } from './HandoverLink';
import { RewardList } from './RewardList';

function RewardRow({ reward, onPress }: { reward: Reward; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { icon, title, cost, stock, handover, childIds } = reward;
  const names = formatList(
    useChildren()
      .filter(({ id }) => childIds?.includes(id))
      .map(({ displayName }) => displayName),
  );

  return (
    <Card onPress={onPress} className="mb-2.5 flex-row items-center gap-3">
      <ArtTile name={resolveArtKey(icon, 'reward')} muted={stock === 0} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-[120px] gap-1">
          <Text variant="rowTitle">{title}</Text>
          <View className="flex-row flex-wrap gap-1.5">
            <Badge
              label={stock === null ? t('rewards.noStockLimit') : formatStock(stock)}
              tone={stock === 0 ? 'error' : 'neutral'}
            />
            {handover && <Badge icon="hand-left-outline" label={t('rewards.needsHandover')} />}
            {childIds && <Badge tone="pending" icon="person-outline" label={t('rewardChildren.only', { names })} />}
          </View>
        </View>
        <StarCount count={cost} className="ml-auto" />
      </View>
    </Card>
  );
}

export function CatalogSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rewardsQuery = useRewards();
  const emptyState = (
    <EmptyState
      art="gift"
      title={t('rewards.emptyTitle')}
      message={t('rewards.emptyMessage')}
      action={{ label: t('rewards.addFirst'), icon: 'add', onPress: () => navigation.navigate('RewardEditor') }}
    >
      <IdeasButton section="rewards" />
    </EmptyState>
  );

  return (
    <RewardList
      data={rewardsQuery.data}
      onRefresh={() => invalidateTopics(['rewards'])}
      renderItem={({ item: reward }) => (
        <RewardRow reward={reward} onPress={() => navigation.navigate('RewardEditor', { reward })} />
      )}
      ListHeaderComponent={<HandoverLink className="mb-3" />}
      ListFooterComponent={rewardsQuery.data?.length ? <IdeasButton section="rewards" className="mb-4" /> : undefined}
      ListEmptyComponent={<QueryView query={rewardsQuery}>{() => emptyState}</QueryView>}
    />
  );
}
