import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { emailInputProps, FormIntro, FormSubmit, FormTextField } from '../../components/features/form';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { Card, type TextFieldProps } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { ApiError } from '../../services/apiError';
import { startSession } from '../../services/session';
import type { LogInRequest, Tokens } from '../../types';
import { showServerError } from '../../utils/errors';
import { emailRule } from '../../utils/validation';

interface CredentialsFormProps {
  intro: ComponentProps<typeof FormIntro>;
  submitLabel: string;
  passwordRule: z.ZodString;
  passwordProps: Partial<TextFieldProps>;
  createSession: (credentials: LogInRequest) => Promise<Tokens>;
  renderLink?: (getEmail: () => string) => ReactNode;
}

/** The e-mail and password screen shared by sign-up and sign-in. */
export function CredentialsForm({
  intro,
  submitLabel,
  passwordRule,
  passwordProps,
  createSession,
  renderLink,
}: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const form = useForm({
    resolver: zodResolver(z.object({ email: emailRule, password: passwordRule })),
    defaultValues: { email: '', password: '' },
  });
  const { mutate, isPending, error } = useApiMutation({
    mutationFn: createSession,
    onSuccess: startSession,
    onError: (requestError) => showServerError(form, requestError, { fieldByCode: { email_taken: 'email' } }),
  });
  const submitForm = form.handleSubmit((credentials) => mutate({ ...credentials, deviceName: device.getDeviceName() }));
  const canRetry = error instanceof ApiError && error.isTransient;

  return (
    <FormScreen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <FormSubmit
          control={form.control}
          label={canRetry ? t('common.retry') : submitLabel}
          busy={isPending}
          onPress={submitForm}
        />
      }
    >
      <ConnectionBanner message={t('auth.needsConnection')} />
      <FormIntro {...intro} />
      <Card className="gap-4 p-4">
        <FormTextField
          {...emailInputProps}
          control={form.control}
          name="email"
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...passwordProps}
          control={form.control}
          name="password"
          label={t('auth.password')}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      {renderLink?.(() => form.getValues('email').trim())}
    </FormScreen>
  );
}
