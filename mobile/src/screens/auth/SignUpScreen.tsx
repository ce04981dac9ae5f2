import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { newPasswordInputProps } from '../../components/features/form';
import { signUp } from '../../services/auth';
import { LIMITS } from '../../utils/limits';
import { newPasswordRule } from '../../utils/validation';
import { CredentialsForm } from './CredentialsForm';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <CredentialsForm
      intro={{ art: 'glowing-star', title: t('auth.signUp.title'), message: t('auth.signUp.message') }}
      submitLabel={t('auth.signUp.submit')}
      passwordRule={newPasswordRule}
      passwordProps={{ ...newPasswordInputProps, hint: t('auth.signUp.passwordHint', { min: LIMITS.newPassword.min }) }}
      createSession={signUp}
    />
  );
}
