import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSubmit } from '../../components/features/form';
import { ChildFields, useChildForm } from '../../components/features/member/ChildForm';
import { ChildSwitches } from '../../components/features/member/ChildSwitches';
import { DeleteChildSheet } from '../../components/features/settings/DeleteChildSheet';
import { SettingsForm } from '../../components/features/settings/SettingsForm';
import { TextButton } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import type { ParentScreenProps } from '../../navigation/types';
import { updateMember } from '../../services/family';
import type { MemberInput } from '../../types';
import { showServerError } from '../../utils/errors';

export function EditChildScreen({ route }: ParentScreenProps<'EditChild'>): ReactElement {
  const { t } = useTranslation();
  const { child } = route.params;
  const name = child.displayName;
  const form = useChildForm(child);
  const [isDeleting, setIsDeleting] = useState(false);
  const closeWithToast = useCloseWithToast(form.formState.isDirty);
  const update = useApiMutation({
    mutationFn: (input: MemberInput) => updateMember(child.id, input),
    topics: ['family'],
    onError: (error) => showServerError(form, error),
  });
  const submitForm = form.handleSubmit((input) =>
    update.mutate(input, { onSuccess: () => closeWithToast(t('settings.saved')) }),
  );

  function finishDeletion(): void {
    setIsDeleting(false);
    closeWithToast(t('settings.deleteChild.done', { name }));
  }

  return (
    <SettingsForm
      title={name}
      footer={
        <FormSubmit control={form.control} label={t('common.save')} busy={update.isPending} onPress={submitForm} />
      }
    >
      <ChildFields form={form}>
        <ChildSwitches form={form} />
      </ChildFields>
      <TextButton
        color="error"
        icon="trash-outline"
        label={t('settings.deleteChild.open')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteChildSheet child={child} onClose={() => setIsDeleting(false)} onDeleted={finishDeletion} />}
    </SettingsForm>
  );
}
