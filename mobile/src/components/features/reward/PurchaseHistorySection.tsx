import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePurchases } from '../../../hooks/usePurchases';
import type { Purchase } from '../../../types';
import { EmptyState, TextButton } from '../../ui';
import { Timeline } from '../timeline/Timeline';
import { PurchaseRow } from './PurchaseRow';
import { usePurchaseActions } from './usePurchaseActions';

export function PurchaseHistorySection(): ReactElement {
  const { t } = useTranslation();
  const purchasesQuery = usePurchases();
  const actions = usePurchaseActions();

  function renderPurchase(purchase: Purchase): ReactElement {
    const { id, title, state, refundedByName } = purchase;
    const childName = actions.getChildName(purchase);
    const stateLabel = refundedByName
      ? t('rewards.refund.byParent', { name: refundedByName })
      : t(`rewards.purchaseState.${state}`);
    const refundButton = state !== 'refunded' && (
      <TextButton
        className="-my-2"
        label={t('rewards.refund.action')}
        aria-label={t('rewards.refund.actionLabel', { title, name: childName })}
        busy={actions.refundingId === id}
        onPress={() => actions.confirmRefund(purchase)}
      />
    );

    return <PurchaseRow purchase={purchase} childName={childName} stateLabel={stateLabel} action={refundButton} />;
  }

  return (
    <Timeline
      query={purchasesQuery}
      renderItem={renderPurchase}
      empty={
        <EmptyState
          art="shopping-bags"
          title={t('rewards.history.emptyTitle')}
          message={t('rewards.history.emptyMessage')}
        />
      }
    />
  );
}
