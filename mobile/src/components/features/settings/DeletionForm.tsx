import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { endSessionIfRevoked } from '../../../services/auth';
import type { PasswordConfirmation } from '../../../types';
import { showServerError } from '../../../utils/errors';
import { passwordRule } from '../../../utils/validation';
import { Card, useConfirm } from '../../ui';
import { FormIntro, FormSubmit, FormTextField, passwordInputProps } from '../form';
import { SettingsForm } from './SettingsForm';

const confirmationSchema = z.object({ password: passwordRule });

interface DeletionFormProps {
  title: string;
  /** Names what is lost. It is repeated in the final confirmation. */
  headline: string;
  message: string;
  requestDeletion: (confirmation: PasswordConfirmation) => Promise<void>;
}

/** Deletes the account or the family after the password and a confirmation. `GET /me` then selects the next flow. */
export function DeletionForm({ title, headline, message, requestDeletion }: DeletionFormProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const form = useForm({ resolver: zodResolver(confirmationSchema), defaultValues: { password: '' } });
  const deletion = useApiMutation({
    mutationFn: requestDeletion,
    topics: ['family'],
    onSuccess: endSessionIfRevoked,
    onError: (error) => showServerError(form, error, { fieldByCode: { wrong_password: 'password' } }),
  });
  const submitForm = form.handleSubmit(async (confirmation) => {
    Keyboard.dismiss();
    const isConfirmed = await confirm({
      title: headline,
      message: t('settings.cannotUndo'),
      confirmLabel: t('settings.deleteForever'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(confirmation);
  });

  return (
    <SettingsForm
      title={title}
      footer={
        <FormSubmit
          control={form.control}
          variant="danger"
          label={title}
          busy={deletion.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormIntro art="warning" title={headline} message={message} />
      <Card className="p-4">
        <FormTextField
          {...passwordInputProps}
          control={form.control}
          name="password"
          label={t('settings.confirmPassword')}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </SettingsForm>
  );
}
