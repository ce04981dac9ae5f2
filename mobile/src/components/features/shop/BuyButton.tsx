import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Reward } from '../../../types';
import { Button, type ButtonProps } from '../../ui';
import type { PurchaseFlow } from './usePurchaseFlow';

interface BuyButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  reward: Reward;
  purchaseFlow: PurchaseFlow;
}

export function BuyButton({ reward, purchaseFlow, ...props }: BuyButtonProps): ReactElement {
  const { t } = useTranslation();
  const { starBalance } = useActiveProfile();
  const isOnline = useIsOnline();
  const { startPurchase, pendingRewardId } = purchaseFlow;
  const isBusy = pendingRewardId === reward.id;
  const canBuy = isOnline && starBalance >= reward.cost && reward.stock !== 0 && pendingRewardId === undefined;

  return (
    <Button
      {...props}
      label={t('shop.buy')}
      aria-label={t('shop.buyLabel', { title: reward.title })}
      busy={isBusy}
      disabled={!canBuy && !isBusy}
      onPress={() => startPurchase(reward)}
    />
  );
}
