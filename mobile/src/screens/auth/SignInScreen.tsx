import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { passwordInputProps } from '../../components/features/form';
import { TextButton } from '../../components/ui';
import type { AuthScreenProps } from '../../navigation/types';
import { logIn } from '../../services/auth';
import { passwordRule } from '../../utils/validation';
import { CredentialsForm } from './CredentialsForm';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();

  return (
    <CredentialsForm
      intro={{ art: 'wave', title: t('auth.signIn.title'), message: t('auth.signIn.message') }}
      submitLabel={t('auth.signIn.submit')}
      passwordRule={passwordRule}
      passwordProps={passwordInputProps}
      createSession={logIn}
      renderLink={(getEmail) => (
        <TextButton
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: getEmail() })}
        />
      )}
    />
  );
}
