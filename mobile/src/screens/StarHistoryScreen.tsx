import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '../components/features/ConnectionBanner';
import { TransactionRow } from '../components/features/feed/TransactionRow';
import { Timeline } from '../components/features/timeline/Timeline';
import { Screen, ScreenHeader } from '../components/layout';
import { Art, CountUpText, EmptyState, HeroCard, Text } from '../components/ui';
import { useStarHistory } from '../hooks/useHistory';
import { useMembers } from '../hooks/useMe';
import type { ChildScreenProps } from '../navigation/types';
import type { Member } from '../types';

function BalanceCard({ child }: { child: Member }): ReactElement {
  const { t } = useTranslation();

  return (
    <HeroCard className="mb-3 flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="captionStrong" numberOfLines={2} className="text-on-hero-muted">
          {t('feed.history.balanceOf', { name: child.displayName })}
        </Text>
        <CountUpText value={child.starBalance} variant="display" className="text-on-hero" />
      </View>
      <Art name="glowing-star" size={68} />
    </HeroCard>
  );
}

/** Registered in the child's and the parent's stack. */
export function StarHistoryScreen({ route }: Pick<ChildScreenProps<'StarHistory'>, 'route'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { childId } = route.params;
  const child = useMembers().find(({ id }) => id === childId);
  const historyQuery = useStarHistory(childId);

  return (
    <Screen scrollable={false} header={<ScreenHeader title={t('feed.history.title')} onBack={navigation.goBack} />}>
      <ConnectionBanner />
      <Timeline
        query={historyQuery}
        header={child && <BalanceCard child={child} />}
        renderItem={(transaction) => <TransactionRow transaction={transaction} />}
        empty={<EmptyState art="star" title={t('feed.history.emptyTitle')} message={t('feed.history.emptyMessage')} />}
      />
    </Screen>
  );
}
