import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import type { Reward } from '../../../types';
import { useRefreshControl } from '../../layout';

interface RewardListProps extends Omit<FlashListProps<Reward>, 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Reward>>;
}

/** Virtualized, because a family can have 500 rewards. */
export function RewardList({ onRefresh, ...props }: RewardListProps): ReactElement {
  return (
    <FlashList
      keyExtractor={(reward) => reward.id}
      refreshControl={useRefreshControl(onRefresh)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: props.data?.length ? 0 : 1 }}
      showsVerticalScrollIndicator={false}
      // Lets a hardware keyboard scroll the list while all of its buttons are disabled.
      tabIndex={0}
      {...props}
    />
  );
}
