import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { FormIntro, FormSubmit } from '../../components/features/form';
import { ResetCodeFields, useResetCodeForm } from '../../components/features/password/ResetCodeForm';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { Card, TextButton, useToast } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { AuthScreenProps } from '../../navigation/types';
import { requestPasswordReset } from '../../services/account';
import { startSession } from '../../services/session';
import { getErrorMessage } from '../../utils/errors';

export function ResetPasswordScreen({ navigation, route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const showToast = useToast();
  const form = useResetCodeForm(email, startSession);
  const codeRequest = useApiMutation({
    mutationFn: requestPasswordReset,
    onSuccess: () => showToast(t('reset.resent')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return (
    <FormScreen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={<FormSubmit {...form} label={t('reset.submit')} />}
    >
      <ConnectionBanner message={t('auth.needsConnection')} />
      <FormIntro art="envelope" title={t('reset.codeTitle')} message={t('reset.codeMessage', { email })} />
      <Card className="gap-4 p-4">
        <ResetCodeFields form={form} />
      </Card>
      <TextButton
        label={t('reset.resend')}
        busy={codeRequest.isPending}
        onPress={() => codeRequest.mutate({ email })}
      />
    </FormScreen>
  );
}
