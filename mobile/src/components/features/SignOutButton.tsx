import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { useUnsentCount } from '../../hooks/useSubmissionQueue';
import { signOut } from '../../services/auth';
import { TextButton } from '../ui';

/** For the screens before a family is shown. It asks first only if submissions were kept through a 401. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const confirmSignOut = useConfirmSignOut();
  const hasUnsent = useUnsentCount() > 0;
  return <TextButton label={t('shell.signOut')} onPress={hasUnsent ? confirmSignOut : signOut} />;
}
