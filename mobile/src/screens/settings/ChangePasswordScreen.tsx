import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSubmit, FormTextField, newPasswordInputProps, passwordInputProps } from '../../components/features/form';
import { SettingsForm } from '../../components/features/settings/SettingsForm';
import { Card, Notice } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { changePassword } from '../../services/account';
import { showServerError } from '../../utils/errors';
import { LIMITS } from '../../utils/limits';
import { newPasswordRule, passwordRule } from '../../utils/validation';

const passwordChangeSchema = z.object({ currentPassword: passwordRule, newPassword: newPasswordRule });

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const closeWithToast = useCloseWithToast(form.formState.isDirty);
  const change = useApiMutation({
    mutationFn: changePassword,
    topics: ['family'],
    onError: (error) => showServerError(form, error, { fieldByCode: { wrong_password: 'currentPassword' } }),
  });
  const submitForm = form.handleSubmit((passwords) =>
    change.mutate(passwords, { onSuccess: () => closeWithToast(t('settings.password.done')) }),
  );

  return (
    <SettingsForm
      title={t('settings.password.title')}
      footer={
        <FormSubmit control={form.control} label={t('common.save')} busy={change.isPending} onPress={submitForm} />
      }
    >
      <Card className="gap-4 p-4">
        <FormTextField
          {...passwordInputProps}
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormTextField
          {...newPasswordInputProps}
          control={form.control}
          name="newPassword"
          label={t('reset.newPassword')}
          hint={t('auth.signUp.passwordHint', { min: LIMITS.newPassword.min })}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Notice tone="neutral" icon="shield-checkmark-outline" message={t('settings.password.notice')} />
    </SettingsForm>
  );
}
