import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device/DeviceContext';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useMembers } from '../../../hooks/useMe';
import { deliverPurchase, refundPurchase } from '../../../services/purchases';
import { resolveArtKey } from '../../../theme';
import type { Purchase } from '../../../types';
import { getErrorMessage } from '../../../utils/errors';
import { useConfirm, useToast } from '../../ui';

interface PurchaseActions {
  getChildName: (purchase: Purchase) => string;
  markDelivered: (purchase: Purchase) => void;
  confirmRefund: (purchase: Purchase) => Promise<void>;
  /** The purchases whose requests are in flight. */
  deliveringId: string | undefined;
  refundingId: string | undefined;
}

/** Call it above the list: FlashList reuses a row, and with it the row's state, for other purchases. */
export function usePurchaseActions(): PurchaseActions {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const confirm = useConfirm();
  const showToast = useToast();
  const members = useMembers();

  function getChildName(purchase: Purchase): string {
    return members.find(({ id }) => id === purchase.childId)?.displayName ?? '';
  }

  function showError(error: Error): void {
    showToast(getErrorMessage(error), 'error');
  }

  const delivery = useApiMutation({
    mutationFn: deliverPurchase,
    topics: ['rewards'],
    onSuccess: ({ title }) => {
      haptics.playSuccess();
      showToast(t('rewards.handover.done', { title }));
    },
    onError: showError,
  });

  const refund = useApiMutation({
    mutationFn: refundPurchase,
    topics: ['rewards', 'stars'],
    onSuccess: (purchase) =>
      showToast(t('rewards.refund.done', { name: getChildName(purchase), count: purchase.cost })),
    onError: showError,
  });

  async function confirmRefund(purchase: Purchase): Promise<void> {
    const isConfirmed = await confirm({
      art: resolveArtKey(purchase.icon, 'reward'),
      title: t('rewards.refund.confirmTitle', { title: purchase.title }),
      message: t('rewards.refund.confirmMessage', { name: getChildName(purchase), count: purchase.cost }),
      confirmLabel: t('rewards.refund.action'),
    });
    if (isConfirmed) refund.mutate(purchase.id);
  }

  return {
    getChildName,
    markDelivered: (purchase) => delivery.mutate(purchase.id),
    confirmRefund,
    deliveringId: delivery.isPending ? delivery.variables : undefined,
    refundingId: refund.isPending ? refund.variables : undefined,
  };
}
