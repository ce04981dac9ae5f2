import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDevice } from '../../../device/DeviceContext';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { i18n } from '../../../i18n';
import { confirmPasswordReset } from '../../../services/account';
import { hasFieldError } from '../../../services/apiError';
import type { Tokens } from '../../../types';
import { showServerError } from '../../../utils/errors';
import { LIMITS } from '../../../utils/limits';
import { newPasswordRule } from '../../../utils/validation';
import { FormTextField, newPasswordInputProps } from '../form';

const RESET_CODE_LENGTH = 8;

const resetSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/\D/g, ''))
    .length(RESET_CODE_LENGTH, { error: () => i18n.t('reset.codeLength', { length: RESET_CODE_LENGTH }) }),
  password: newPasswordRule,
});

interface ResetCodeForm {
  control: Control<z.infer<typeof resetSchema>>;
  busy: boolean;
  onPress: () => void;
}

/** Sets a new password with the e-mailed code. The result holds the props of the form's `FormSubmit`. */
export function useResetCodeForm(email: string, onReset: (tokens: Tokens) => unknown): ResetCodeForm {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({ resolver: zodResolver(resetSchema), defaultValues: { code: '', password: '' } });
  const reset = useApiMutation({
    mutationFn: confirmPasswordReset,
    onSuccess: onReset,
    onError: (error) =>
      hasFieldError(error, 'code')
        ? form.setError('code', { message: t('reset.wrongCode') })
        : showServerError(form, error),
  });
  const submitForm = form.handleSubmit((values) =>
    reset.mutate({ ...values, email, deviceName: device.getDeviceName() }),
  );
  return { control: form.control, busy: reset.isPending, onPress: () => void submitForm() };
}

export function ResetCodeFields({ form }: { form: ResetCodeForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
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
        onSubmitEditing={form.onPress}
      />
    </>
  );
}
