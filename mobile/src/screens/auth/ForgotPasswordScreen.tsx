import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailInputProps, FormIntro, FormSubmit, FormTextField } from '../../components/features/form';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { Card } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { AuthScreenProps } from '../../navigation/types';
import { requestPasswordReset } from '../../services/account';
import { showServerError } from '../../utils/errors';
import { emailRule } from '../../utils/validation';

const emailSchema = z.object({ email: emailRule });

export function ForgotPasswordScreen({ navigation, route }: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(emailSchema), defaultValues: { email: route.params.email } });
  const request = useApiMutation({
    mutationFn: requestPasswordReset,
    onError: (error) => showServerError(form, error),
  });
  const submitForm = form.handleSubmit(({ email }) =>
    request.mutate({ email }, { onSuccess: () => navigation.navigate('ResetPassword', { email }) }),
  );

  return (
    <FormScreen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <FormSubmit control={form.control} label={t('reset.send')} busy={request.isPending} onPress={submitForm} />
      }
    >
      <FormIntro art="key" title={t('reset.title')} message={t('reset.message')} />
      <Card className="p-4">
        <FormTextField
          {...emailInputProps}
          control={form.control}
          name="email"
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </FormScreen>
  );
}
