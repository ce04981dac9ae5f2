import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdjustStarsButton } from '../../components/features/adjustment/AdjustStarsButton';
import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { AddChildButton } from '../../components/features/home/AddChildButton';
import { ChildCards, ChildCardsSkeleton, useHasEmptyCell } from '../../components/features/home/ChildCards';
import { InviteCodeCard } from '../../components/features/home/InviteCodeCard';
import { JoinRequestCards } from '../../components/features/join/JoinRequestCards';
import { ProfileButton } from '../../components/features/ProfileButton';
import { QueryView } from '../../components/features/QueryView';
import { RejectSheet } from '../../components/features/review/RejectSheet';
import { ReviewQueue } from '../../components/features/review/ReviewQueue';
import { HandoverLink } from '../../components/features/reward/HandoverLink';
import { Screen, ScreenHeader } from '../../components/layout';
import { SkeletonList } from '../../components/ui';
import { useFamily } from '../../hooks/useActiveProfile';
import { useChildren } from '../../hooks/useMe';
import { usePendingCount } from '../../hooks/useReviews';
import { useToday } from '../../hooks/useToday';
import type { ParentTabProps } from '../../navigation/types';
import { useIsNarrowLayout } from '../../theme';
import type { Instance } from '../../types';
import { formatWeekday } from '../../utils/format';

const MAX_CHILD_COUNT_PER_ROW = 2;

export function ParentHomeScreen({ navigation }: ParentTabProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const familyName = useFamily().name;
  const children = useChildren();
  const [firstChild] = children;
  const todayQuery = useToday();
  const date = todayQuery.data?.date;
  const weekdayStyle = useIsNarrowLayout() ? 'short' : 'long';
  // A copy, so that a refetch cannot change which submission the open sheet rejects.
  const [rejection, setRejection] = useState<{ instance: Instance; childName: string } | null>(null);
  const hasEmptyCell = useHasEmptyCell(todayQuery.data?.children.length ?? 0);
  // With more than one row of children, the shortcuts would push the first Approve button off the screen.
  const isQueuePrioritized = usePendingCount() > 0 && children.length > MAX_CHILD_COUNT_PER_ROW;
  const shortcuts = (
    <>
      <InviteCodeCard />
      <HandoverLink />
    </>
  );

  return (
    <Screen
      scrollable={!todayQuery.data}
      header={
        <ScreenHeader
          title={t('common.today')}
          caption={
            date ? t('parentHome.caption', { familyName, weekday: formatWeekday(date, weekdayStyle) }) : familyName
          }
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
            onReject={(instance, childName) => setRejection({ instance, childName })}
            footer={
              <View className="gap-3">
                {isQueuePrioritized && shortcuts}
                {today.children.length > 0 && !hasEmptyCell && <AddChildButton />}
              </View>
            }
            header={
              <>
                <ConnectionBanner message={t('review.offline')} />
                <JoinRequestCards />
                <ChildCards
                  summaries={today.children}
                  onOpenChild={(childId) => navigation.navigate('ChildDay', { childId })}
                  lastCell={hasEmptyCell && <AddChildButton />}
                />
                {!isQueuePrioritized && shortcuts}
              </>
            }
          />
        )}
      </QueryView>
      {rejection && <RejectSheet {...rejection} onClose={() => setRejection(null)} />}
    </Screen>
  );
}
