import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormIntro, FormSubmit, FormTextField } from '../../components/features/form';
import { SettingsForm } from '../../components/features/settings/SettingsForm';
import { Card } from '../../components/ui';
import { useFamily } from '../../hooks/useActiveProfile';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useUpdateFamily } from '../../hooks/useUpdateFamily';
import { showServerError } from '../../utils/errors';
import { nameRule } from '../../utils/validation';

const familyNameSchema = z.object({ name: nameRule });

export function FamilyNameScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(familyNameSchema), defaultValues: { name: useFamily().name } });
  const closeWithToast = useCloseWithToast(form.formState.isDirty);
  const update = useUpdateFamily();
  const submitForm = form.handleSubmit((changes) =>
    update.mutate(changes, {
      onSuccess: () => closeWithToast(t('settings.saved')),
      onError: (error) => showServerError(form, error),
    }),
  );

  return (
    <SettingsForm
      title={t('auth.setup.familyName')}
      footer={
        <FormSubmit control={form.control} label={t('common.save')} busy={update.isPending} onPress={submitForm} />
      }
    >
      <FormIntro art="house" title={t('auth.setup.familyTitle')} message={t('auth.setup.familyMessage')} />
      <Card className="p-4">
        <FormTextField
          control={form.control}
          name="name"
          label={t('auth.setup.familyName')}
          isLabelHidden
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </SettingsForm>
  );
}
