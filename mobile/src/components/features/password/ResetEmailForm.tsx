import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { requestPasswordReset } from '../../../services/account';
import { showServerError } from '../../../utils/errors';
import { emailRule } from '../../../utils/validation';
import { emailInputProps, FormTextField } from '../form';

const emailSchema = z.object({ email: emailRule });

interface ResetEmailForm {
  control: Control<z.infer<typeof emailSchema>>;
  busy: boolean;
  onPress: () => void;
}

/** Requests a reset code. The result holds the props of the form's `FormSubmit`. */
export function useResetEmailForm(initialEmail: string, onSent: (email: string) => void): ResetEmailForm {
  const form = useForm({ resolver: zodResolver(emailSchema), defaultValues: { email: initialEmail } });
  const request = useApiMutation({
    mutationFn: requestPasswordReset,
    onError: (error) => showServerError(form, error),
  });
  const submitForm = form.handleSubmit(({ email }) => request.mutate({ email }, { onSuccess: () => onSent(email) }));
  return { control: form.control, busy: request.isPending, onPress: () => void submitForm() };
}

export function ResetEmailField({ form }: { form: ResetEmailForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...emailInputProps}
      control={form.control}
      name="email"
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      returnKeyType="send"
      onSubmitEditing={form.onPress}
    />
  );
}
