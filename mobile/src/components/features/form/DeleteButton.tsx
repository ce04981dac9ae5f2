import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../services/apiError';
import type { ArtKey } from '../../../theme';
import { getErrorMessage } from '../../../utils/errors';
import { IconButton, useConfirm, useToast } from '../../ui';

interface DeleteButtonProps {
  id: string;
  label: string;
  confirmation: { art: ArtKey; title: string; message: string };
  /** Takes `id`. */
  deletion: UseMutationResult<void, Error, string>;
  onDeleted: () => void;
}

/** An editor's header button that deletes the edited item after a confirmation. */
export function DeleteButton({ id, label, confirmation, deletion, onDeleted }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();

  function handleError(error: Error): void {
    // not_found means that another parent, or an attempt whose response was lost, has deleted the item.
    if (hasErrorCode(error, 'not_found')) onDeleted();
    else showToast(getErrorMessage(error), 'error');
  }

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({ ...confirmation, confirmLabel: t('common.delete'), destructive: true });
    if (isConfirmed) deletion.mutate(id, { onSuccess: () => onDeleted(), onError: handleError });
  }

  return (
    <IconButton icon="trash-outline" color="error" label={label} disabled={deletion.isPending} onPress={handlePress} />
  );
}
