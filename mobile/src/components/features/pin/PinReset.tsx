import type { ReactElement } from 'react';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { clearPinLockout } from '../../../hooks/usePinLockout';
import { changePin } from '../../../services/auth';
import { getErrorMessage } from '../../../utils/errors';
import { NewPinEntry } from './NewPinEntry';

interface PinResetProps {
  parentId: string;
  /** Obtained with the password. */
  parentToken: string;
  onReset: () => void;
}

/** Replaces a forgotten PIN. */
export function PinReset({ parentId, parentToken, onReset }: PinResetProps): ReactElement {
  const pinChange = useApiMutation({
    mutationFn: (pin: string) => changePin(pin, { token: parentToken }),
    onSuccess: () => clearPinLockout(parentId),
  });

  return (
    <NewPinEntry
      isBusy={pinChange.isPending}
      error={pinChange.isError ? getErrorMessage(pinChange.error) : undefined}
      onComplete={(pin) => pinChange.mutate(pin, { onSuccess: onReset })}
    />
  );
}
