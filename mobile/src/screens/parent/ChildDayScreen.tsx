import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustStarsButton } from '../../components/features/adjustment/AdjustStarsButton';
import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { ChildBalanceCard } from '../../components/features/home/ChildBalanceCard';
import { ChildInstances } from '../../components/features/home/ChildInstances';
import { QueryView } from '../../components/features/QueryView';
import { CompletionCard } from '../../components/features/stats/CompletionCard';
import { Screen, ScreenHeader } from '../../components/layout';
import { EmptyState, ListGroup, ListRow, SectionHeader, SkeletonList } from '../../components/ui';
import { useChildren } from '../../hooks/useMe';
import { useStats } from '../../hooks/useStats';
import { useToday } from '../../hooks/useToday';
import type { ParentScreenProps } from '../../navigation/types';
import { invalidateTopics } from '../../services/queryClient';
import type { Today } from '../../types';

export function ChildDayScreen({ navigation, route }: ParentScreenProps<'ChildDay'>): ReactElement {
  const { t } = useTranslation();
  const { childId } = route.params;
  const member = useChildren().find(({ id }) => id === childId);
  const todayQuery = useToday();
  const statsQuery = useStats(childId, 7);

  function renderDay(today: Today): ReactElement {
    const child = today.children.find(({ id }) => id === childId);
    if (!child) return <EmptyState art="wave" title={t('errors.api.not_found')} />;

    return (
      <>
        <ConnectionBanner message={t('stats.offline')} />
        <ChildBalanceCard child={child} onPress={() => navigation.navigate('StarHistory', { childId })} />
        <ChildInstances child={child} today={today} />
        <ListGroup>
          <ListRow
            icon="umbrella-outline"
            label={t('daysOff.title')}
            description={t('daysOff.linkDescription')}
            onPress={() => navigation.navigate('DaysOff', { childId })}
          />
        </ListGroup>
        <SectionHeader title={t('parentHome.day.lastWeek')} />
        <QueryView query={statsQuery} size="compact" skeleton={<SkeletonList rowCount={1} />}>
          {(stats) => <CompletionCard stats={stats} />}
        </QueryView>
      </>
    );
  }

  return (
    <Screen
      onRefresh={() => invalidateTopics(['instances'])}
      header={
        <ScreenHeader
          title={member?.displayName}
          onBack={navigation.goBack}
          right={member && <AdjustStarsButton childId={childId} />}
        />
      }
    >
      <QueryView query={todayQuery} skeleton={<SkeletonList hasHero rowCount={3} />}>
        {renderDay}
      </QueryView>
    </Screen>
  );
}
