import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { FormSubmit } from '../../components/features/form';
import { ChildFields, useChildForm } from '../../components/features/member/ChildForm';
import { ChildSwitches } from '../../components/features/member/ChildSwitches';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import type { ParentScreenProps } from '../../navigation/types';
import { createChild } from '../../services/family';
import { showServerError } from '../../utils/errors';

export function AddChildScreen({ navigation }: ParentScreenProps<'AddChild'>): ReactElement {
  const { t } = useTranslation();
  const form = useChildForm();
  const closeWithToast = useCloseWithToast(form.formState.isDirty);

  const creation = useApiMutation({
    mutationFn: createChild,
    topics: ['family'],
    onSuccess: (child) => closeWithToast(t('parentHome.childAdded', { name: child.displayName })),
    onError: (error) => showServerError(form, error),
  });
  const submit = form.handleSubmit((input) => creation.mutate(input));

  return (
    <FormScreen
      header={<ScreenHeader title={t('parentHome.newChild')} onClose={navigation.goBack} />}
      footer={
        <FormSubmit
          control={form.control}
          label={t('parentHome.saveChild')}
          busy={creation.isPending}
          onPress={submit}
        />
      }
    >
      <ConnectionBanner message={t('parentHome.offlineForm')} />
      <ChildFields form={form}>
        <ChildSwitches form={form} />
      </ChildFields>
    </FormScreen>
  );
}
