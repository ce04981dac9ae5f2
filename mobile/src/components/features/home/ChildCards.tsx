import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ChildToday } from '../../../types';
import { Avatar, Card, Icon, Pressable, ProgressRing, Skeleton, SkeletonGroup, Text } from '../../ui';

// Above this font scale, half of a phone's width is too narrow for a card's text.
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface ChildCardProps {
  child: ChildToday;
  className: string;
  onPress: () => void;
}

function ChildCard({ child, className, onPress }: ChildCardProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, avatar, doneCount, totalCount, pendingCount, starBalance } = child;
  const isNarrow = useWindowDimensions().width < 360;

  return (
    <Card onPress={onPress} className={cn('flex-row items-center', isNarrow ? 'gap-2 p-2' : 'gap-3', className)}>
      <View aria-hidden>
        <ProgressRing label={displayName} value={doneCount} max={totalCount} size={isNarrow ? 46 : 56}>
          <Avatar avatar={avatar} size={isNarrow ? 34 : 42} />
        </ProgressRing>
      </View>
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={1} className="text-[16px]">
          {displayName}
        </Text>
        <Text variant="caption">
          <Text variant="strong">{t('parentHome.doneRatio', { doneCount, totalCount })}</Text> {t('parentHome.done')}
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
    </Card>
  );
}

interface ChildCardsProps {
  summaries: ChildToday[];
  onOpenChild: (childId: string) => void;
  onAddChild: () => void;
}

export function ChildCards({ summaries, onOpenChild, onAddChild }: ChildCardsProps): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const cellClasses = hasTwoColumns ? 'w-1/2 p-1.5' : 'w-full p-1.5';
  const hasFreeCell = hasTwoColumns && summaries.length % 2 === 1;

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {summaries.map((child) => (
        <View key={child.id} className={cellClasses}>
          <ChildCard child={child} className="grow" onPress={() => onOpenChild(child.id)} />
        </View>
      ))}
      <View className={hasFreeCell ? cellClasses : 'w-full p-1.5'}>
        <Pressable
          onPress={onAddChild}
          className="min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-card border-[1.5px] border-dashed border-locked px-3"
        >
          <Icon name="add" color="accent" />
          <Text variant="label" className="shrink text-accent">
            {t('parentHome.addChild')}
          </Text>
        </Pressable>
      </View>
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
