import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device/DeviceContext';
import { PinEntry, type PinEntryProps } from './PinEntry';

/** Asks for a PIN twice, and calls `onComplete` when both entries match. */
export function NewPinEntry({ error, onComplete, ...props }: Omit<PinEntryProps, 'title'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [isMismatch, setIsMismatch] = useState(false);

  function handleRepeatedPin(pin: string): void {
    setFirstPin(null);
    setIsMismatch(pin !== firstPin);
    if (pin === firstPin) {
      onComplete(pin);
    } else {
      haptics.playError();
    }
  }

  if (firstPin !== null) {
    return <PinEntry {...props} title={t('auth.pin.repeat')} onComplete={handleRepeatedPin} />;
  }
  return (
    <PinEntry
      {...props}
      title={t('auth.pin.choose')}
      error={isMismatch ? t('auth.pin.mismatch') : error}
      onComplete={setFirstPin}
    />
  );
}
