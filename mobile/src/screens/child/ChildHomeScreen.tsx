import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayNotices } from '../../components/features/child/DayNotices';
import { DaySections } from '../../components/features/child/DaySections';
import { GoalSummary } from '../../components/features/child/GoalSummary';
import { StarHero } from '../../components/features/child/StarHero';
import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { ProfileButton } from '../../components/features/ProfileButton';
import { QueryView } from '../../components/features/QueryView';
import { ReminderPermissionCard } from '../../components/features/reminder/ReminderPermissionCard';
import { Screen, ScreenHeader } from '../../components/layout';
import { Pill, SkeletonList } from '../../components/ui';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useChildDay } from '../../hooks/useChildDay';
import { useTappedReminder } from '../../hooks/useReminderTaps';
import type { ChildTabProps } from '../../navigation/types';
import { markPromptAnswered, useReminderStore } from '../../stores/reminderStore';
import { useIsNarrowLayout } from '../../theme';
import type { Instance } from '../../types';
import type { ChildDay } from '../../utils/childDay';
import { formatDate, formatNumber } from '../../utils/format';

function hasReminders(day: ChildDay): boolean {
  return [...day.today, ...day.comingUp].some(({ instance }) => instance.reminderAt !== undefined);
}

export function ChildHomeScreen({ navigation }: ChildTabProps<'Today'>): ReactElement {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const query = useChildDay();
  const offersReminders = useReminderStore((state) => !state.isPromptAnswered && state.isEnabledByChildId[profile.id]);
  const isNarrow = useIsNarrowLayout();
  const streak = (query.data?.child ?? profile).currentStreak;

  const openTask = useCallback(
    ({ id }: Pick<Instance, 'id'>) => navigation.navigate('TaskDetail', { instanceId: id }),
    [navigation],
  );
  useTappedReminder(openTask);

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          left={<ProfileButton />}
          caption={query.data && formatDate(query.data.date, isNarrow ? 'medium' : 'long')}
          title={t('child.home.greeting', { name: profile.displayName })}
          right={
            <Pill
              art="fire"
              isArtMuted={streak === 0}
              label={isNarrow ? formatNumber(streak) : t('child.home.streak', { count: streak })}
              aria-label={t('child.home.streakLabel', { count: streak })}
              onPress={() => navigation.navigate('Medals')}
            />
          }
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonList hasHero />}>
        {(day) => (
          <>
            <ConnectionBanner />
            <StarHero child={day.child} onPress={() => navigation.navigate('StarHistory', { childId: profile.id })} />
            <DayNotices day={day} />
            <DaySections day={day} onOpenInstance={openTask} />
            <GoalSummary onPress={() => navigation.navigate('Shop')} />
            {offersReminders && hasReminders(day) && <ReminderPermissionCard onDismiss={markPromptAnswered} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
