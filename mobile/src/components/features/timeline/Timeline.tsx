import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { isSameYear } from 'date-fns/isSameYear';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useToday } from '../../../hooks/useToday';
import { useThemeColors } from '../../../theme';
import { formatDate, formatRelativeDate } from '../../../utils/format';
import { parseLocalDate } from '../../../utils/localDate';
import { useRefreshControl } from '../../layout';
import { Notice, Text, TextButton } from '../../ui';
import { QueryView } from '../QueryView';
import { groupByDay, type TimelineEntry, type TimelineItem } from './groupByDay';

// A list within this many points of its top scrolls to a new item; further down it keeps its position.
const AUTOSCROLL_THRESHOLD = 80;

function formatDayHeading(date: string, today: string | undefined): string {
  const isCurrentYear = today !== undefined && isSameYear(parseLocalDate(date), parseLocalDate(today));
  return isCurrentYear ? formatRelativeDate(date, today) : formatDate(date, 'withYear');
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult<unknown> }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();

  if (query.isFetchNextPageError && !query.isFetching) {
    const retryButton = <TextButton label={t('common.retry')} onPress={() => query.fetchNextPage()} />;
    return <Notice tone="neutral" message={t('feed.nextPageError')} action={retryButton} className="mb-4" />;
  }
  return (
    <View className="pb-4">
      {query.isFetchingNextPage && <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />}
    </View>
  );
}

interface TimelineProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  /** Selects the items that draw their own card. */
  isStandalone?: (item: Item) => boolean;
  /** Scrolls with the list. */
  header?: ReactElement;
  empty: ReactElement;
}

/** A paged, virtualized list of dated items under a heading per day. */
export function Timeline<Item extends TimelineItem>({
  query,
  renderItem,
  isStandalone,
  header,
  empty,
}: TimelineProps<Item>): ReactElement {
  const today = useToday().data?.date;
  const refreshControl = useRefreshControl(query.refetch);
  const entries = useMemo(() => groupByDay(query.data ?? [], isStandalone), [query.data, isStandalone]);

  function renderEntry({ item: entry }: { item: TimelineEntry<Item> }): ReactElement {
    switch (entry.type) {
      case 'day':
        return (
          <Text role="heading" variant="captionStrong" className="px-1 pb-2 pt-0.5">
            {formatDayHeading(entry.date, today)}
          </Text>
        );
      case 'standalone':
        return <View className="pb-3">{renderItem(entry.item)}</View>;
      case 'row':
        return (
          <View
            className={cn(
              'border-x border-border bg-card px-3.5',
              entry.isFirst && 'rounded-t-card border-t',
              entry.isLast && 'mb-3 rounded-b-card border-b',
            )}
          >
            <View className={cn(!entry.isFirst && 'border-t border-border')}>{renderItem(entry.item)}</View>
          </View>
        );
    }
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      // Lets a hardware keyboard scroll a list whose rows are not controls.
      tabIndex={0}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      contentContainerStyle={{ flexGrow: entries.length === 0 ? 1 : 0 }}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}
