import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { MedalGrid, MedalSkeleton } from '../../components/features/medal/MedalGrid';
import { QueryView } from '../../components/features/QueryView';
import { Grid, Screen, ScreenHeader } from '../../components/layout';
import { Art, HeroCard, Text } from '../../components/ui';
import { useAchievements } from '../../hooks/useAchievements';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { invalidateTopics } from '../../services/queryClient';
import type { ArtKey } from '../../theme';

const MIN_RECORD_WIDTH = 140;

function RecordCard({ art, value, caption }: { art: ArtKey; value: string; caption: string }): ReactElement {
  return (
    <HeroCard className="grow">
      <Art name={art} size={48} />
      <Text variant="heading" className="mt-1 text-[24px] leading-[32px] text-on-hero">
        {value}
      </Text>
      <Text variant="caption" className="text-on-hero-muted">
        {caption}
      </Text>
    </HeroCard>
  );
}

export function MedalsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, level, xp, longestStreak } = useActiveProfile();
  const medalsQuery = useAchievements(id);
  const earnedSummary = medalsQuery.data && (
    <Text variant="captionStrong">
      {t('medals.progress', {
        current: medalsQuery.data.filter(({ earnedAt }) => earnedAt).length,
        total: medalsQuery.data.length,
      })}
    </Text>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('medals.title')} right={earnedSummary} />}
      onRefresh={() => invalidateTopics(['stars'])}
    >
      <ConnectionBanner />
      <Grid minCellWidth={MIN_RECORD_WIDTH} maxColumnCount={2}>
        <RecordCard
          key="level"
          art="rocket"
          value={t('medals.level', { level })}
          caption={t('medals.starsEarned', { count: xp })}
        />
        <RecordCard
          key="streak"
          art="fire"
          value={t('medals.days', { count: longestStreak })}
          caption={t('medals.longestStreak')}
        />
      </Grid>
      <QueryView query={medalsQuery} skeleton={<MedalSkeleton />} size="compact">
        {(medals) => <MedalGrid medals={medals} />}
      </QueryView>
    </Screen>
  );
}
