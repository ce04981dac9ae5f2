import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useReviewQueue } from '../../../hooks/useReviews';
import { invalidateTopics, TOPICS } from '../../../services/queryClient';
import type { Instance, Today } from '../../../types';
import { useRefreshControl } from '../../layout';
import { EmptyState, ErrorState, SectionHeader, SkeletonList } from '../../ui';
import { NoChildrenState } from '../home/NoChildrenState';
import { QueryView } from '../QueryView';
import { NoTasksState } from '../task/NoTasksState';
import { ApproveAllButton } from './ApproveAllButton';
import { ReviewCard } from './ReviewCard';
import { useHasJustDecreased } from './useHasJustDecreased';

interface ReviewQueueProps {
  today: Today;
  /** Scrolls with the queue, above its heading. */
  header: ReactElement;
  /** Follows the last page. */
  footer: ReactNode;
  onReject: (instance: Instance, childName: string) => void;
}

export function ReviewQueue({ today, header, footer, onReject }: ReviewQueueProps): ReactElement {
  const { t } = useTranslation();
  const queue = useReviewQueue();
  const instances = queue.data ?? [];
  // The next card moves under the finger, where the second tap of a double tap would approve it unseen.
  const areCardsMoving = useHasJustDecreased(instances.length);
  const hasTasks = today.children.some((child) => child.hasTasks);
  const refreshControl = useRefreshControl(() => invalidateTopics(TOPICS));

  function renderCard({ item: instance }: { item: Instance }): ReactElement | null {
    const child = today.children.find(({ id }) => id === instance.childId);
    if (!child) return null;
    return (
      <View pointerEvents={areCardsMoving ? 'none' : 'auto'}>
        <ReviewCard
          instance={instance}
          child={child}
          today={today.date}
          onReject={() => onReject(instance, child.displayName)}
        />
      </View>
    );
  }

  function renderEmptyState(): ReactElement {
    if (today.children.length === 0) return <NoChildrenState />;
    if (!hasTasks) return <NoTasksState size="compact" />;
    return <EmptyState size="compact" art="check" title={t('review.emptyTitle')} message={t('review.emptyMessage')} />;
  }

  function renderFooter(): ReactElement {
    if (queue.isFetchNextPageError) return <ErrorState size="compact" onRetry={queue.fetchNextPage} />;
    return queue.hasNextPage && !queue.isPaused ? <SkeletonList rowCount={1} /> : <>{footer}</>;
  }

  return (
    <FlatList
      data={instances}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      refreshControl={refreshControl}
      onEndReached={() => queue.hasNextPage && !queue.isFetchNextPageError && queue.fetchNextPage()}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="gap-3 pb-4"
      ListHeaderComponent={
        <View className="gap-3">
          {header}
          {(hasTasks || instances.length > 0) && (
            <SectionHeader
              title={t('review.title')}
              action={<ApproveAllButton instances={instances} summaries={today.children} />}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <QueryView query={queue} size="compact" skeleton={<SkeletonList rowCount={2} />}>
          {renderEmptyState}
        </QueryView>
      }
      ListFooterComponent={renderFooter()}
    />
  );
}
