import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ConnectionBanner } from '../components/features/ConnectionBanner';
import { FeedEventRow, isMedalEvent } from '../components/features/feed/FeedEventRow';
import { Timeline } from '../components/features/timeline/Timeline';
import { Screen, ScreenHeader } from '../components/layout';
import { Chip, EmptyState } from '../components/ui';
import { useFeed } from '../hooks/useHistory';
import { useMembers } from '../hooks/useMe';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  // The feed covers every child, also on a device that is limited to some.
  const children = useMembers().filter(({ role }) => role === 'child');
  const [selectedId, setSelectedId] = useState<string>();
  // The filter falls back to everyone when the selected child is deleted.
  const selectedChild = children.find(({ id }) => id === selectedId);
  const feedQuery = useFeed(selectedChild?.id);

  return (
    <Screen scrollable={false} header={<ScreenHeader title={t('feed.title')} />}>
      {children.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('feed.filter')}
          showsHorizontalScrollIndicator={false}
          className="-mx-4 shrink-0 grow-0"
          contentContainerClassName="gap-2 px-4"
        >
          <Chip label={t('feed.everyone')} selected={!selectedChild} onPress={() => setSelectedId(undefined)} />
          {children.map(({ id, displayName, avatar }) => (
            <Chip
              key={id}
              label={displayName}
              avatar={avatar}
              selected={id === selectedChild?.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ScrollView>
      )}
      <ConnectionBanner />
      <Timeline
        key={selectedChild?.id}
        query={feedQuery}
        isStandalone={isMedalEvent}
        renderItem={(event) => <FeedEventRow event={event} />}
        empty={<EmptyState art="house" title={t('feed.emptyTitle')} message={t('feed.emptyMessage')} />}
      />
    </Screen>
  );
}
