import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColumnCount } from '../../../hooks/useColumnCount';
import { MAX_CONTROL_FONT_SCALE, useIsNarrowLayout } from '../../../theme';
import type { ChildToday } from '../../../types';
import { Avatar, Card, FontScaleLimitContext, ProgressRing, Skeleton, SkeletonGroup, Text } from '../../ui';

const MIN_CELL_WIDTH = 150;

function useHasTwoColumns(): boolean {
  return useColumnCount(MIN_CELL_WIDTH, 2) === 2;
}

interface ChildCardProps {
  child: ChildToday;
  onPress: () => void;
}

function ChildCard({ child, onPress }: ChildCardProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, avatar, doneCount, totalCount, pendingCount, starBalance } = child;
  const isDayOff = totalCount === 0 && child.instances.some(({ excuse }) => excuse);
  const hasTwoColumns = useHasTwoColumns();
  const isNarrow = useIsNarrowLayout() && hasTwoColumns;

  return (
    <Card onPress={onPress} className={cn('grow flex-row items-center', isNarrow ? 'gap-1.5 px-1.5 py-2' : 'gap-3')}>
      <View aria-hidden>
        <ProgressRing label={displayName} value={doneCount} max={totalCount} size={isNarrow ? 42 : 56}>
          <Avatar avatar={avatar} size={isNarrow ? 30 : 42} />
        </ProgressRing>
      </View>
      <FontScaleLimitContext value={MAX_CONTROL_FONT_SCALE}>
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={1} className="text-[16px]">
            {displayName}
          </Text>
          <View className={cn(!hasTwoColumns && 'flex-row flex-wrap gap-x-3')}>
            <Text variant="caption">
              {isDayOff ? (
                t('parentHome.dayOff')
              ) : (
                <Trans
                  t={t}
                  i18nKey="parentHome.doneRatio"
                  values={{ doneCount, totalCount }}
                  components={{ ratio: <Text variant="strong" /> }}
                />
              )}
            </Text>
            {pendingCount > 0 ? (
              <Text variant="captionStrong" className="text-pending">
                {t('parentHome.toReview', { count: pendingCount })}
              </Text>
            ) : (
              <Text variant="captionStrong" className="text-star">
                {t('common.stars', { count: starBalance })}
              </Text>
            )}
          </View>
        </View>
      </FontScaleLimitContext>
    </Card>
  );
}

interface ChildCardsProps {
  summaries: ChildToday[];
  onOpenChild: (childId: string) => void;
  lastCell: ReactNode;
}

/** True if the grid has an unused cell, which "Add child" can fill without pushing the Review Queue down. */
export function useHasEmptyCell(childCount: number): boolean {
  return useHasTwoColumns() && childCount % 2 === 1;
}

export function ChildCards({ summaries, onOpenChild, lastCell }: ChildCardsProps): ReactElement {
  const cellClasses = useHasTwoColumns() ? 'w-1/2 p-1.5' : 'w-full p-1.5';

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {summaries.map((child) => (
        <View key={child.id} className={cellClasses}>
          <ChildCard child={child} onPress={() => onOpenChild(child.id)} />
        </View>
      ))}
      {lastCell && <View className={cellClasses}>{lastCell}</View>}
    </View>
  );
}

export function ChildCardsSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="flex-row">
      <Skeleton className="h-[85px] flex-1 rounded-card" />
      <Skeleton className="h-[85px] flex-1 rounded-card" />
    </SkeletonGroup>
  );
}
