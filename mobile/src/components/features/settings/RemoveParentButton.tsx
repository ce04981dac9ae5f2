import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { deleteMember } from '../../../services/family';
import type { Member } from '../../../types';
import { getErrorMessage } from '../../../utils/errors';
import { TextButton, useConfirm, useToast } from '../../ui';

export function RemoveParentButton({ parent }: { parent: Member }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const name = parent.displayName;
  const removal = useApiMutation({
    mutationFn: deleteMember,
    topics: ['family'],
    onSuccess: () => showToast(t('settings.members.removed', { name })),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.members.removeTitle', { name }),
      message: t('settings.members.removeMessage', { name }),
      confirmLabel: t('settings.members.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed) removal.mutate(parent.id);
  }

  return (
    <TextButton
      color="error"
      label={t('settings.members.remove')}
      aria-label={t('settings.members.removeLabel', { name })}
      busy={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}
