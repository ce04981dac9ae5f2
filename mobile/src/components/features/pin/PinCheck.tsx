import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device/DeviceContext';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { startPinLockout, usePinLockoutSeconds } from '../../../hooks/usePinLockout';
import { hasErrorCode } from '../../../services/apiError';
import { checkPin } from '../../../services/auth';
import type { Member } from '../../../types';
import { getErrorMessage } from '../../../utils/errors';
import { PinEntry } from './PinEntry';

interface PinCheckProps {
  parent: Member;
  onVerified: (parentToken: string) => void;
  /** The server accepts only the password from this device. */
  onPinDisabled: () => void;
}

export function PinCheck({ parent, onVerified, onPinDisabled }: PinCheckProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const lockoutSeconds = usePinLockoutSeconds(parent.id);
  const pinCheck = useApiMutation({
    mutationFn: (pin: string) => checkPin(parent.id, pin),
    onError: (error) => {
      haptics.playError();
      if (hasErrorCode(error, 'pin_disabled')) onPinDisabled();
      else if (hasErrorCode(error, 'pin_locked')) startPinLockout(parent.id, error.retryAfterSeconds);
    },
  });

  // A lockout is a message rather than an error, since screen readers would announce an error every second.
  function getStatusMessage(): string | undefined {
    if (lockoutSeconds > 0) return t('auth.pin.lockedFor', { seconds: lockoutSeconds });
    return isOnline ? undefined : t('auth.pin.needsConnection');
  }
  // An error would replace the message that says why the keypad is disabled.
  const isDisabled = lockoutSeconds > 0 || !isOnline;
  const hasVisibleError = pinCheck.isError && !isDisabled && !hasErrorCode(pinCheck.error, 'pin_locked');

  return (
    <PinEntry
      title={t('auth.pin.enter', { name: parent.displayName })}
      message={getStatusMessage()}
      error={hasVisibleError ? getErrorMessage(pinCheck.error) : undefined}
      isBusy={pinCheck.isPending}
      isDisabled={isDisabled}
      // Unlike the hook's callback, this one does not run after the sheet has been closed.
      onComplete={(pin) => pinCheck.mutate(pin, { onSuccess: ({ parentToken }) => onVerified(parentToken) })}
    />
  );
}
