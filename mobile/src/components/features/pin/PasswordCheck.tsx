import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { checkPassword } from '../../../services/auth';
import type { Member } from '../../../types';
import { showServerError } from '../../../utils/errors';
import { passwordRule } from '../../../utils/validation';
import { TextButton } from '../../ui';
import { FormSubmit, FormTextField, passwordInputProps } from '../form';
import { PasswordReset } from '../password/PasswordReset';
import { PromptHeading } from '../password/PromptHeading';

const passwordSchema = z.object({ password: passwordRule });

interface PasswordCheckProps {
  /** Omitted for an account that has no family yet. */
  parent?: Member;
  message?: string;
  onVerified: (parentToken: string) => void;
}

export function PasswordCheck({ parent, message, onVerified }: PasswordCheckProps): ReactElement {
  const { t } = useTranslation();
  const [resetState, setResetState] = useState<'none' | 'started' | 'done'>('none');
  const form = useForm({ resolver: zodResolver(passwordSchema), defaultValues: { password: '' } });
  const passwordCheck = useApiMutation({
    mutationFn: checkPassword,
    onError: (error) => showServerError(form, error, { fieldByCode: { wrong_password: 'password' } }),
  });
  const submitForm = form.handleSubmit(({ password }) =>
    passwordCheck.mutate(
      { password, memberId: parent?.id },
      { onSuccess: ({ parentToken }) => onVerified(parentToken) },
    ),
  );

  function startReset(): void {
    form.reset();
    setResetState('started');
  }

  if (resetState === 'started') {
    return <PasswordReset onReset={() => setResetState('done')} onCancel={() => setResetState('none')} />;
  }
  return (
    <View className="gap-3">
      <PromptHeading
        title={parent ? t('auth.pin.enterPassword', { name: parent.displayName }) : t('auth.pin.enterOwnPassword')}
        message={resetState === 'done' ? t('settings.password.done') : message}
      />
      <FormTextField
        {...passwordInputProps}
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <FormSubmit
        control={form.control}
        label={t('common.continue')}
        busy={passwordCheck.isPending}
        onPress={submitForm}
      />
      <TextButton label={t('auth.forgotPassword')} onPress={startReset} />
    </View>
  );
}
