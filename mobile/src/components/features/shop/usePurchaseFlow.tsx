import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device/DeviceContext';
import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useParents } from '../../../hooks/useMe';
import { hasErrorCode } from '../../../services/apiError';
import { createPurchase } from '../../../services/purchases';
import { resolveArtKey } from '../../../theme';
import type { PurchaseInput, Reward } from '../../../types';
import { getErrorMessage } from '../../../utils/errors';
import { useConfirm, useToast } from '../../ui';
import { Celebration } from '../celebration/Celebration';
import { PinSheet } from '../pin/PinSheet';

interface PurchaseRequest {
  input: PurchaseInput;
  /** A parent's token. It authorizes this one request and is not stored. */
  token?: string;
}

export interface PurchaseFlow {
  startPurchase: (reward: Reward) => Promise<void>;
  /** The reward whose purchase request is in flight. */
  pendingRewardId: string | undefined;
  /** The PIN sheet and the celebration, which the screen renders. */
  overlays: ReactElement;
}

/** Confirmation, then a parent's PIN where the child needs one, then the request and its outcome. */
export function usePurchaseFlow(): PurchaseFlow {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const confirm = useConfirm();
  const showToast = useToast();
  const child = useActiveProfile();
  const parents = useParents();
  const [inputAwaitingPin, setInputAwaitingPin] = useState<PurchaseInput>();

  const mutation = useApiMutation({
    mutationFn: ({ input, token }: PurchaseRequest, options) => createPurchase(input, { ...options, token }),
    getIdentity: ({ input }) => input,
    topics: ['stars', 'rewards'],
    onError: (error, { input }) => {
      // A parent can switch the PIN requirement on after this device has loaded the child.
      if (hasErrorCode(error, 'parent_required')) {
        setInputAwaitingPin(input);
        return;
      }
      haptics.playError();
      showToast(getErrorMessage(error), 'error');
    },
  });

  async function startPurchase(reward: Reward): Promise<void> {
    const isConfirmed = await confirm({
      art: resolveArtKey(reward.icon, 'reward'),
      title: t('shop.confirm.title', { title: reward.title }),
      message: t('shop.confirm.message', { count: reward.cost, remaining: child.starBalance - reward.cost }),
      confirmLabel: t(child.purchasePinRequired ? 'shop.confirm.acceptWithPin' : 'shop.confirm.accept'),
      cancelLabel: t('shop.confirm.decline'),
    });
    if (!isConfirmed) return;

    const input = { rewardId: reward.id, childId: child.id, expectedCost: reward.cost };
    if (child.purchasePinRequired) setInputAwaitingPin(input);
    else mutation.mutate({ input });
  }

  const purchase = mutation.data;
  const overlays = (
    <>
      {inputAwaitingPin && (
        <PinSheet
          isOpen
          parents={parents}
          onClose={() => setInputAwaitingPin(undefined)}
          onVerified={(token) => {
            setInputAwaitingPin(undefined);
            mutation.mutate({ input: inputAwaitingPin, token });
          }}
        />
      )}
      {purchase && (
        <Celebration
          art={resolveArtKey(purchase.icon, 'reward')}
          caption={t('shop.purchased.caption')}
          title={purchase.title}
          message={t(`shop.purchased.${purchase.state === 'bought' ? 'handoverMessage' : 'deliveredMessage'}`)}
          onDismiss={mutation.reset}
        />
      )}
    </>
  );

  return {
    startPurchase,
    pendingRewardId: mutation.isPending ? mutation.variables.input.rewardId : undefined,
    overlays,
  };
}
