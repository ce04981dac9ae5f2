import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { usePurchases } from '../../../hooks/usePurchases';
import { EmptyState } from '../../ui';
import { PurchaseRow } from '../reward/PurchaseRow';
import { Timeline } from '../timeline/Timeline';

export function BoughtSection(): ReactElement {
  const { t } = useTranslation();
  const purchasesQuery = usePurchases({ childId: useActiveProfile().id });

  return (
    <Timeline
      query={purchasesQuery}
      renderItem={(purchase) => (
        <PurchaseRow purchase={purchase} stateLabel={t(`shop.bought.state.${purchase.state}`)} />
      )}
      empty={
        <EmptyState art="shopping-bags" title={t('shop.bought.emptyTitle')} message={t('shop.bought.emptyMessage')} />
      }
    />
  );
}
