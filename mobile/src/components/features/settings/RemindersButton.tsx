import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, TextButton } from '../../ui';
import { ReminderSettings } from '../reminder/ReminderSettings';

/** Opens this device's reminder switches without a PIN, for a device that only children use. */
export function RemindersButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <TextButton
        icon="notifications-outline"
        color="muted"
        label={t('settings.reminders')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('settings.thisDevice')}>
        <ReminderSettings />
      </BottomSheet>
    </>
  );
}
