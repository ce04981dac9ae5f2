import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resolveArtKey, useIsNarrowLayout, type ArtKey } from '../../../theme';
import type { AchievementId, FeedEvent } from '../../../types';
import { formatTime } from '../../../utils/format';
import { Art, HeroCard, StarCount, Text } from '../../ui';
import { medalArt } from '../medal/medalArt';
import { joinDetails, TimelineRow } from '../timeline/TimelineRow';

type SentenceKey = 'completion' | 'purchase' | 'bonus' | 'penalty';

export function isMedalEvent(event: FeedEvent): event is FeedEvent & { achievementId: AchievementId } {
  return event.achievementId !== undefined;
}

function getPresentation({ type, icon, amount = 0 }: FeedEvent): { sentenceKey: SentenceKey; art: ArtKey } {
  if (type === 'completion') return { sentenceKey: 'completion', art: resolveArtKey(icon, 'task') };
  if (type === 'purchase') return { sentenceKey: 'purchase', art: resolveArtKey(icon, 'reward') };
  return amount > 0 ? { sentenceKey: 'bonus', art: 'glowing-star' } : { sentenceKey: 'penalty', art: 'rain' };
}

/** Takes a user's text as a prop, so that the translation's markup parser never reads it. */
function Emphasis({ text }: { text?: string }): ReactElement {
  return <Text variant="strong">{text}</Text>;
}

function MedalEventCard({ event, medalId }: { event: FeedEvent; medalId: AchievementId }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();

  return (
    <HeroCard hasSpecks={false} className="flex-row items-center gap-3 rounded-card p-3.5">
      <Art name={medalArt[medalId]} size={52} />
      <View className="flex-1">
        <Text variant="rowTitle" className="text-on-hero">
          {t('feed.medalEarned', { name: event.childName })}
        </Text>
        <Text variant="caption" className="text-on-hero-muted">
          {joinDetails([t(`medals.catalog.${medalId}.title`), formatTime(event.time)])}
        </Text>
      </View>
      {!isNarrow && <Art name="party" size={36} />}
    </HeroCard>
  );
}

export function FeedEventRow({ event }: { event: FeedEvent }): ReactElement {
  const { t } = useTranslation();
  if (isMedalEvent(event)) return <MedalEventCard event={event} medalId={event.achievementId} />;

  const { sentenceKey, art } = getPresentation(event);
  const components = { child: <Emphasis text={event.childName} />, subject: <Emphasis text={event.title} /> };

  return (
    <TimelineRow
      art={art}
      title={
        <>
          <Text>
            <Trans t={t} i18nKey={`feed.sentence.${sentenceKey}`} components={components} />
          </Text>
          {event.reason ? <Text variant="caption">{event.reason}</Text> : null}
        </>
      }
      details={[
        event.parentName,
        formatTime(event.time),
        event.purchaseState && t(`rewards.purchaseState.${event.purchaseState}`),
      ]}
      trailing={event.amount !== undefined && <StarCount count={event.amount} signed />}
    />
  );
}
