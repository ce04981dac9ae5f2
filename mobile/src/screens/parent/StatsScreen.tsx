import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { ChildChips } from '../../components/features/member/ChildChips';
import { QueryView } from '../../components/features/QueryView';
import { CompletionCard } from '../../components/features/stats/CompletionCard';
import { InsightList } from '../../components/features/stats/InsightList';
import { StarsCard } from '../../components/features/stats/StarsCard';
import { StatsSkeleton } from '../../components/features/stats/StatsSkeleton';
import { Screen, ScreenHeader } from '../../components/layout';
import { Art, EmptyState, SegmentedControl, Text } from '../../components/ui';
import { useChildren } from '../../hooks/useMe';
import { useStats } from '../../hooks/useStats';
import type { ParentTabProps } from '../../navigation/types';
import { invalidateTopics } from '../../services/queryClient';
import { STATS_WINDOWS, type StatsWindow } from '../../services/stats';
import type { Member } from '../../types';

function Streak({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-1">
      <Art name="fire" size={20} muted={dayCount === 0} />
      <Text variant="label">{t('stats.streak', { count: dayCount })}</Text>
    </View>
  );
}

interface ChildStatsProps {
  child: Member;
  days: StatsWindow;
  onSelectChild: (childId: string) => void;
}

function ChildStats({ child, days, onSelectChild }: ChildStatsProps): ReactElement {
  const { t } = useTranslation();
  const statsQuery = useStats(child.id, days);

  return (
    <>
      {statsQuery.data && <ConnectionBanner message={t('stats.offline')} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ChildChips value={child.id} onChange={onSelectChild} />
        <Streak dayCount={(statsQuery.data ?? child).currentStreak} />
      </View>
      <QueryView key={`${child.id}/${days}`} query={statsQuery} skeleton={<StatsSkeleton />}>
        {(stats) => (
          <>
            <CompletionCard stats={stats} />
            <StarsCard stats={stats} />
            <InsightList insights={stats.insights} childName={child.displayName} days={days} />
          </>
        )}
      </QueryView>
    </>
  );
}

export function StatsScreen({ navigation }: ParentTabProps<'Stats'>): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();
  const [days, setDays] = useState<StatsWindow>(7);
  const [selectedChildId, setSelectedChildId] = useState<string>();
  const child = children.find(({ id }) => id === selectedChildId) ?? children[0];

  return (
    <Screen
      onRefresh={() => invalidateTopics(['stars'])}
      header={
        <ScreenHeader
          title={t('shell.tabs.stats')}
          right={
            <SegmentedControl
              label={t('stats.window')}
              options={STATS_WINDOWS.map((value) => ({ value, label: t('stats.days', { count: value }) }))}
              value={days}
              onChange={setDays}
              className="min-w-40"
            />
          }
        />
      }
    >
      {child ? (
        <ChildStats child={child} days={days} onSelectChild={setSelectedChildId} />
      ) : (
        <EmptyState
          art="bar-chart"
          title={t('stats.emptyTitle')}
          message={t('stats.emptyMessage')}
          action={{ label: t('parentHome.addChild'), icon: 'add', onPress: () => navigation.navigate('AddChild') }}
        />
      )}
    </Screen>
  );
}
