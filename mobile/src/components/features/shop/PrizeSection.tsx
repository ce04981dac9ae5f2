import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColumnCount } from '../../../hooks/useColumnCount';
import type { Reward } from '../../../types';
import { Card, EmptyState, Skeleton, SkeletonGroup } from '../../ui';
import { RewardList } from '../reward/RewardList';
import { GoalBanner } from './GoalCard';
import type { PinnedGoal } from './pinnedGoal';
import { PrizeCard } from './PrizeCard';
import type { PurchaseFlow } from './usePurchaseFlow';

const MIN_CELL_WIDTH = 150;
const MAX_COLUMN_COUNT = 3;

export interface ShopSectionProps {
  rewards: Reward[];
  goal: PinnedGoal | undefined;
  purchaseFlow: PurchaseFlow;
  onRefresh: () => Promise<unknown>;
}

export function PrizeSkeleton(): ReactElement {
  const columnCount = useColumnCount(MIN_CELL_WIDTH, MAX_COLUMN_COUNT);

  return (
    <SkeletonGroup>
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Card key={columnIndex} className="flex-1 gap-2.5 p-2.5">
              <Skeleton className="h-[92px]" />
              <Skeleton className="h-4 w-3/4" />
              <Skeleton className="h-4 w-1/3" />
              <Skeleton className="h-10" />
            </Card>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function PrizeSection({ rewards, goal, purchaseFlow, onRefresh }: ShopSectionProps): ReactElement {
  const { t } = useTranslation();
  const columnCount = useColumnCount(MIN_CELL_WIDTH, MAX_COLUMN_COUNT);

  return (
    <View className="-mx-1.5 flex-1">
      <RewardList
        data={rewards}
        numColumns={columnCount}
        onRefresh={onRefresh}
        renderItem={({ item }) => (
          <View className="grow px-1.5 pb-3">
            <PrizeCard reward={item} purchaseFlow={purchaseFlow} />
          </View>
        )}
        ListHeaderComponent={
          goal && (
            <View className="px-1.5 pb-3">
              <GoalBanner goal={goal} />
            </View>
          )
        }
        ListEmptyComponent={<EmptyState art="gift" title={t('shop.emptyTitle')} message={t('shop.emptyMessage')} />}
      />
    </View>
  );
}
