import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetupPinEntry } from '../../components/features/pin/SetupPinEntry';
import { SettingsForm } from '../../components/features/settings/SettingsForm';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { clearPinLockout } from '../../hooks/usePinLockout';
import { changePin } from '../../services/auth';
import { getErrorMessage } from '../../utils/errors';

export function ChangePinScreen(): ReactElement {
  const { t } = useTranslation();
  const parentId = useActiveProfile().id;
  const closeWithToast = useCloseWithToast(false);
  const pinChange = useApiMutation({ mutationFn: changePin, onSuccess: () => clearPinLockout(parentId) });

  return (
    <SettingsForm title={t('settings.pin.title')}>
      <SetupPinEntry
        isBusy={pinChange.isPending}
        error={pinChange.isError ? getErrorMessage(pinChange.error) : undefined}
        onComplete={(pin) => pinChange.mutate(pin, { onSuccess: () => closeWithToast(t('settings.pin.done')) })}
      />
    </SettingsForm>
  );
}
