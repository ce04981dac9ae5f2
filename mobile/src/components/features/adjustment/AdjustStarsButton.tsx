import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../ui';
import { AdjustStarsSheet } from './AdjustStarsSheet';

/** A header accessory that opens Adjust Stars with `childId` selected. */
export function AdjustStarsButton({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pill
        art="star"
        label={t('adjustment.open')}
        aria-label={t('adjustment.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AdjustStarsSheet initialChildId={childId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
