import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useReviewQueue } from '../../../hooks/useReviews';
import { invalidateTopics, TOPICS } from '../../../services/queryClient';
import type { Instance, Today } from '../../../types';
import { useRefreshControl } from '../../layout';
import { EmptyState, ErrorState, SectionHeader, SkeletonList } from '../../ui';
import { QueryView } from '../QueryView';
import { RejectSheet } from './RejectSheet';
import { ReviewCard } from './ReviewCard';

interface ReviewQueueProps {
  today: Today;
  /** Scrolls with the queue, above its heading. */
  header: ReactElement;
  /** Replaces the default empty state. */
  emptyState?: ReactElement;
}

export function ReviewQueue({ today, header, emptyState }: ReviewQueueProps): ReactElement {
  const { t } = useTranslation();
  const queue = useReviewQueue();
  const refreshControl = useRefreshControl(() => invalidateTopics(TOPICS));
  // A copy, so that a refetch cannot change which submission the open sheet rejects.
  const [rejection, setRejection] = useState<{ instance: Instance; childName: string } | null>(null);

  function renderCard({ item: instance }: { item: Instance }): ReactElement | null {
    const child = today.children.find(({ id }) => id === instance.childId);
    if (!child) return null;
    const openRejectSheet = (): void => setRejection({ instance, childName: child.displayName });
    return <ReviewCard instance={instance} child={child} today={today.date} onReject={openRejectSheet} />;
  }

  function renderFooter(): ReactElement | undefined {
    if (queue.isFetchNextPageError) return <ErrorState size="compact" onRetry={queue.fetchNextPage} />;
    return queue.hasNextPage && !queue.isPaused ? <SkeletonList rowCount={1} /> : undefined;
  }

  return (
    <>
      <FlatList
        data={queue.data}
        keyExtractor={({ id }) => id}
        renderItem={renderCard}
        refreshControl={refreshControl}
        onEndReached={() => queue.hasNextPage && !queue.isFetchNextPageError && queue.fetchNextPage()}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="gap-3 pb-4"
        ListHeaderComponent={
          <View className="gap-3">
            {header}
            <SectionHeader title={t('review.title')} />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={queue} size="compact" skeleton={<SkeletonList rowCount={2} />}>
            {() =>
              emptyState ?? (
                <EmptyState
                  size="compact"
                  art="check"
                  title={t('review.emptyTitle')}
                  message={t('review.emptyMessage')}
                />
              )
            }
          </QueryView>
        }
        ListFooterComponent={renderFooter()}
      />
      {rejection && <RejectSheet {...rejection} onClose={() => setRejection(null)} />}
    </>
  );
}
