import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ui';
import { signOut } from '../services/auth';
import { useMe } from './useMe';
import { useUnsentCount } from './useSubmissionQueue';

/** Returns a function that signs out after a confirmation, which warns of unsent submissions. */
export function useConfirmSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const unsentCount = useUnsentCount();
  const isJoinedByCode = useMe().data?.device.joinedByCode;

  return async () => {
    const hasUnsent = unsentCount > 0;
    const returnHint = t(isJoinedByCode ? 'settings.signOut.codeHint' : 'settings.signOut.passwordHint');
    const isConfirmed = await confirm({
      art: hasUnsent ? 'warning' : 'wave',
      title: t('settings.signOut.title'),
      message: hasUnsent ? t('settings.signOut.unsent', { count: unsentCount }) : returnHint,
      confirmLabel: t(hasUnsent ? 'settings.signOut.confirmUnsent' : 'settings.signOut.confirm'),
      destructive: true,
    });
    if (isConfirmed) signOut();
  };
}
