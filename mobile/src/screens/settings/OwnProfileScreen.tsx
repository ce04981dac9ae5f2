import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSubmit } from '../../components/features/form';
import { ParentFields, useParentForm } from '../../components/features/member/ParentForm';
import { SettingsForm } from '../../components/features/settings/SettingsForm';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { updateMember } from '../../services/family';
import type { MemberInput } from '../../types';
import { showServerError } from '../../utils/errors';

export function OwnProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const parent = useActiveProfile();
  const form = useParentForm(parent);
  const closeWithToast = useCloseWithToast(form.formState.isDirty);
  const update = useApiMutation({
    mutationFn: (input: MemberInput) => updateMember(parent.id, input),
    topics: ['family'],
    onError: (error) => showServerError(form, error),
  });
  const submitForm = form.handleSubmit((input) =>
    update.mutate(input, { onSuccess: () => closeWithToast(t('settings.saved')) }),
  );

  return (
    <SettingsForm
      title={t('settings.profile')}
      footer={
        <FormSubmit control={form.control} label={t('common.save')} busy={update.isPending} onPress={submitForm} />
      }
    >
      <ParentFields form={form} />
    </SettingsForm>
  );
}
