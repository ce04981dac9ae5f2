import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustStarsButton } from '../../components/features/adjustment/AdjustStarsButton';
import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { ChildCards, ChildCardsSkeleton } from '../../components/features/home/ChildCards';
import { InviteCodeCard } from '../../components/features/home/InviteCodeCard';
import { ProfileButton } from '../../components/features/ProfileButton';
import { QueryView } from '../../components/features/QueryView';
import { ReviewQueue } from '../../components/features/review/ReviewQueue';
import { Screen, ScreenHeader } from '../../components/layout';
import { SkeletonList } from '../../components/ui';
import { useFamily } from '../../hooks/useActiveProfile';
import { useChildren } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import type { ParentTabProps } from '../../navigation/types';
import { formatWeekday } from '../../utils/format';

export function ParentHomeScreen({ navigation }: ParentTabProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const familyName = useFamily().name;
  const [firstChild] = useChildren();
  const todayQuery = useToday();
  const date = todayQuery.data?.date;

  return (
    <Screen
      scrollable={date === undefined}
      header={
        <ScreenHeader
          title={t('common.today')}
          caption={date ? t('parentHome.caption', { familyName, weekday: formatWeekday(date) }) : familyName}
          right={
            <>
              {firstChild && <AdjustStarsButton childId={firstChild.id} />}
              <ProfileButton />
            </>
          }
        />
      }
    >
      <QueryView
        query={todayQuery}
        skeleton={
          <>
            <ChildCardsSkeleton />
            <SkeletonList rowCount={3} />
          </>
        }
      >
        {(today) => (
          <ReviewQueue
            today={today}
            header={
              <>
                <ConnectionBanner message={t('review.offline')} />
                <ChildCards
                  summaries={today.children}
                  onOpenChild={(childId) => navigation.navigate('ChildDay', { childId })}
                  onAddChild={() => navigation.navigate('AddChild')}
                />
                <InviteCodeCard />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
