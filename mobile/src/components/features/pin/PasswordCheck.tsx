import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { useMe } from '../../../hooks/useMe';
import { useUnsentCount } from '../../../hooks/useSubmissionQueue';
import { checkPassword, signOut } from '../../../services/auth';
import type { Member } from '../../../types';
import { showServerError } from '../../../utils/errors';
import { passwordRule } from '../../../utils/validation';
import { Button, Notice, Text, TextButton } from '../../ui';
import { FormError, FormTextField, passwordInputProps } from '../form';

const passwordSchema = z.object({ password: passwordRule });

/** A child's own device offers no sign-out here, because anyone holding the device can reach this notice. */
function PasswordResetHelp(): ReactElement {
  const { t } = useTranslation();
  const isChildDevice = useMe().data?.device.joinedByCode;
  const unsentCount = useUnsentCount();

  if (isChildDevice) return <Notice message={t('auth.pin.resetHelpOnChildDevice')} />;
  return (
    <Notice
      title={unsentCount > 0 ? t('settings.signOut.unsent', { count: unsentCount }) : undefined}
      message={t('auth.pin.resetHelp')}
      action={<TextButton label={t('shell.signOut')} onPress={signOut} />}
    />
  );
}

interface PasswordCheckProps {
  /** Omitted for an account that has no family yet. */
  parent?: Member;
  message?: string;
  onVerified: (parentToken: string) => void;
}

export function PasswordCheck({ parent, message, onVerified }: PasswordCheckProps): ReactElement {
  const { t } = useTranslation();
  const [isResetHelpVisible, setIsResetHelpVisible] = useState(false);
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

  return (
    <View className="gap-3">
      <View className="gap-1">
        <Text role="heading" variant="heading" className="px-8 text-center">
          {parent ? t('auth.pin.enterPassword', { name: parent.displayName }) : t('auth.pin.enterOwnPassword')}
        </Text>
        {message ? <Text className="text-center text-muted">{message}</Text> : null}
      </View>
      <FormTextField
        {...passwordInputProps}
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <FormError control={form.control} />
      <Button label={t('common.continue')} busy={passwordCheck.isPending} onPress={submitForm} />
      {isResetHelpVisible ? (
        <PasswordResetHelp />
      ) : (
        <TextButton label={t('auth.forgotPassword')} onPress={() => setIsResetHelpVisible(true)} />
      )}
    </View>
  );
}
