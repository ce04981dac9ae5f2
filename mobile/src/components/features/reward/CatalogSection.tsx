import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRewards } from '../../../hooks/useRewards';
import { invalidateTopics } from '../../../services/queryClient';
import { EmptyState } from '../../ui';
import { IdeasButton } from '../idea/IdeasButton';
import { QueryView } from '../QueryView';
import { HandoverLink } from './HandoverLink';
import { RewardList } from './RewardList';
import { RewardRow } from './RewardRow';

export function CatalogSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rewardsQuery = useRewards();
  const emptyState = (
    <EmptyState
      art="gift"
      title={t('rewards.emptyTitle')}
      message={t('rewards.emptyMessage')}
      action={{ label: t('rewards.addFirst'), icon: 'add', onPress: () => navigation.navigate('RewardEditor') }}
    >
      <IdeasButton section="rewards" className="self-stretch" />
    </EmptyState>
  );

  return (
    <RewardList
      data={rewardsQuery.data}
      onRefresh={() => invalidateTopics(['rewards'])}
      renderItem={({ item: reward }) => (
        <RewardRow reward={reward} onPress={() => navigation.navigate('RewardEditor', { reward })} />
      )}
      ListHeaderComponent={<HandoverLink className="mb-3" />}
      ListFooterComponent={rewardsQuery.data?.length ? <IdeasButton section="rewards" className="mb-4" /> : undefined}
      ListEmptyComponent={<QueryView query={rewardsQuery}>{() => emptyState}</QueryView>}
    />
  );
}
