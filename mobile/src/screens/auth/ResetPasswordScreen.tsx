import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormIntro, FormSubmit, FormTextField, newPasswordInputProps } from '../../components/features/form';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { Card, TextButton, useToast } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { i18n } from '../../i18n';
import type { AuthScreenProps } from '../../navigation/types';
import { confirmPasswordReset, requestPasswordReset } from '../../services/account';
import { hasErrorCode } from '../../services/apiError';
import { startSession } from '../../services/session';
import { getErrorMessage, showServerError } from '../../utils/errors';
import { LIMITS } from '../../utils/limits';
import { newPasswordRule } from '../../utils/validation';

const RESET_CODE_LENGTH = 8;

const resetSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/\D/g, ''))
    .length(RESET_CODE_LENGTH, { error: () => i18n.t('reset.codeLength', { length: RESET_CODE_LENGTH }) }),
  password: newPasswordRule,
});

function isCodeRefused(error: Error): boolean {
  return hasErrorCode(error, 'validation_failed') && error.fieldErrors.some(({ field }) => field === 'code');
}

export function ResetPasswordScreen({ navigation, route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const device = useDevice();
  const showToast = useToast();
  const form = useForm({ resolver: zodResolver(resetSchema), defaultValues: { code: '', password: '' } });
  const reset = useApiMutation({
    mutationFn: confirmPasswordReset,
    onSuccess: startSession,
    onError: (error) =>
      isCodeRefused(error) ? form.setError('code', { message: t('reset.wrongCode') }) : showServerError(form, error),
  });
  const resending = useApiMutation({
    mutationFn: requestPasswordReset,
    onSuccess: () => showToast(t('reset.resent')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const submitForm = form.handleSubmit((values) =>
    reset.mutate({ ...values, email, deviceName: device.getDeviceName() }),
  );

  return (
    <FormScreen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <FormSubmit control={form.control} label={t('reset.submit')} busy={reset.isPending} onPress={submitForm} />
      }
    >
      <FormIntro art="envelope" title={t('reset.codeTitle')} message={t('reset.codeMessage', { email })} />
      <Card className="gap-4 p-4">
        <FormTextField
          control={form.control}
          name="code"
          label={t('reset.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          inputClassName="font-black text-[20px] tracking-[3px]"
        />
        <FormTextField
          {...newPasswordInputProps}
          control={form.control}
          name="password"
          label={t('reset.newPassword')}
          hint={t('auth.signUp.passwordHint', { min: LIMITS.newPassword.min })}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <TextButton label={t('reset.resend')} busy={resending.isPending} onPress={() => resending.mutate({ email })} />
    </FormScreen>
  );
}
