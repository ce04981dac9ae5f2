import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useChangeGoal } from '../../../hooks/useRewards';
import type { Reward } from '../../../types';
import { getErrorMessage } from '../../../utils/errors';
import { EmptyState, SectionHeader, TextButton, useToast } from '../../ui';
import { RewardList } from '../reward/RewardList';
import { BuyButton } from './BuyButton';
import { GoalCard } from './GoalCard';
import { GoalOption } from './GoalOption';
import type { ShopSectionProps } from './PrizeSection';

export function GoalSection({ rewards, goal, purchaseFlow, onRefresh }: ShopSectionProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const showToast = useToast();
  const listRef = useRef<FlashListRef<Reward>>(null);
  const { mutate, isPending, variables: pendingRewardId } = useChangeGoal(useActiveProfile().id);
  const options = rewards.filter(({ id, stock }) => id !== goal?.reward.id && stock !== 0);

  function changeGoal(rewardId: string | null): void {
    haptics.playTap();
    mutate(rewardId, {
      onSuccess: () => listRef.current?.scrollToTop({ animated: true }),
      onError: (error) => showToast(getErrorMessage(error), 'error'),
    });
  }

  const emptyState = (
    <EmptyState
      size={options.length > 0 ? 'compact' : 'regular'}
      art="target"
      title={t('shop.goal.emptyTitle')}
      message={t(options.length > 0 ? 'shop.goal.emptyMessage' : 'shop.emptyMessage')}
    />
  );
  const header = (
    <View className="gap-3 pb-3">
      {goal ? (
        <>
          <GoalCard goal={goal} />
          <View>
            <BuyButton reward={goal.reward} purchaseFlow={purchaseFlow} />
            <TextButton
              label={t('shop.goal.unpin')}
              busy={isPending && pendingRewardId === null}
              onPress={() => changeGoal(null)}
            />
          </View>
        </>
      ) : (
        emptyState
      )}
      {options.length > 0 && <SectionHeader title={t(goal ? 'shop.goal.pickAnother' : 'shop.goal.pick')} />}
    </View>
  );
  const isEmpty = !goal && options.length === 0;

  return (
    <RewardList
      ref={listRef}
      data={options}
      onRefresh={onRefresh}
      ListHeaderComponent={isEmpty ? null : header}
      ListEmptyComponent={isEmpty ? emptyState : null}
      renderItem={({ item }) => (
        <GoalOption reward={item} isBusy={isPending && pendingRewardId === item.id} onPin={() => changeGoal(item.id)} />
      )}
    />
  );
}
