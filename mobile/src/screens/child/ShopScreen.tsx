import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { QueryView } from '../../components/features/QueryView';
import { BoughtSection } from '../../components/features/shop/BoughtSection';
import { GoalSection } from '../../components/features/shop/GoalSection';
import { usePinnedGoal } from '../../components/features/shop/pinnedGoal';
import { PrizeSection, PrizeSkeleton } from '../../components/features/shop/PrizeSection';
import { usePurchaseFlow } from '../../components/features/shop/usePurchaseFlow';
import { Screen, ScreenHeader } from '../../components/layout';
import { Pill, SegmentedControl } from '../../components/ui';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useGoal, useRewards } from '../../hooks/useRewards';
import { invalidateTopics } from '../../services/queryClient';
import type { Reward } from '../../types';
import { formatNumber } from '../../utils/format';

const SECTIONS = ['prizes', 'goal', 'bought'] as const;

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useActiveProfile();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('prizes');
  const rewardsQuery = useRewards(child.id);
  const goalQuery = useGoal(child.id);
  const goal = usePinnedGoal();
  const purchaseFlow = usePurchaseFlow();
  // A list scrolls itself; the loading and error states that replace it do not.
  const hasList = {
    prizes: rewardsQuery.data !== undefined,
    goal: rewardsQuery.data !== undefined && goalQuery.data !== undefined,
    bought: true,
  }[section];

  function renderRewards(rewards: Reward[]): ReactElement {
    const props = { rewards, goal, purchaseFlow, onRefresh: () => invalidateTopics(['rewards', 'stars']) };
    if (section === 'prizes') return <PrizeSection {...props} />;
    return <QueryView query={goalQuery}>{() => <GoalSection {...props} />}</QueryView>;
  }

  const balancePill = (
    <Pill
      art="star"
      tone="star"
      label={formatNumber(child.starBalance)}
      aria-label={t('shop.balanceLabel', { count: child.starBalance })}
      onPress={() => navigation.navigate('StarHistory', { childId: child.id })}
    />
  );

  return (
    <Screen scrollable={!hasList} header={<ScreenHeader title={t('shop.title')} right={balancePill} />}>
      <SegmentedControl
        label={t('shop.sectionsLabel')}
        options={SECTIONS.map((value) => ({ value, label: t(`shop.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      <ConnectionBanner message={t('shop.offline')} />
      {section === 'bought' ? (
        <BoughtSection />
      ) : (
        <QueryView query={rewardsQuery} skeleton={<PrizeSkeleton />}>
          {renderRewards}
        </QueryView>
      )}
      {purchaseFlow.overlays}
    </Screen>
  );
}
