import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePurchases } from '../../../hooks/usePurchases';
import type { Purchase } from '../../../types';
import { Button, ButtonRow, EmptyState } from '../../ui';
import { Timeline } from '../timeline/Timeline';
import { PurchaseRow } from './PurchaseRow';
import { usePurchaseActions } from './usePurchaseActions';

export function HandoverSection(): ReactElement {
  const { t } = useTranslation();
  const purchasesQuery = usePurchases({ state: 'bought' });
  const actions = usePurchaseActions();

  function renderPurchase(purchase: Purchase): ReactElement {
    const labelValues = { title: purchase.title, name: actions.getChildName(purchase) };

    return (
      <>
        <PurchaseRow purchase={purchase} childName={labelValues.name} />
        <ButtonRow className="pb-3">
          <Button
            size="compact"
            variant="secondary"
            label={t('rewards.refund.action')}
            aria-label={t('rewards.refund.actionLabel', labelValues)}
            busy={actions.refundingId === purchase.id}
            onPress={() => actions.confirmRefund(purchase)}
          />
          <Button
            size="compact"
            variant="success"
            icon="checkmark"
            label={t('rewards.handover.action')}
            aria-label={t('rewards.handover.actionLabel', labelValues)}
            busy={actions.deliveringId === purchase.id}
            onPress={() => actions.markDelivered(purchase)}
          />
        </ButtonRow>
      </>
    );
  }

  return (
    <Timeline
      query={purchasesQuery}
      renderItem={renderPurchase}
      empty={
        <EmptyState art="check" title={t('rewards.handover.emptyTitle')} message={t('rewards.handover.emptyMessage')} />
      }
    />
  );
}
