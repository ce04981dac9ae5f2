import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { hasErrorCode } from '../../../services/apiError';
import { deleteTask } from '../../../services/tasks';
import { resolveArtKey } from '../../../theme';
import type { Task } from '../../../types';
import { getErrorMessage } from '../../../utils/errors';
import { IconButton, useConfirm, useToast } from '../../ui';

export function DeleteTaskButton({ task, onDeleted }: { task: Task; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();

  const deletion = useApiMutation({
    mutationFn: deleteTask,
    topics: ['tasks', 'instances'],
    onSuccess: () => onDeleted(),
    // not_found means that another parent, or an attempt whose response was lost, has deleted the task.
    onError: (error) => (hasErrorCode(error, 'not_found') ? onDeleted() : showToast(getErrorMessage(error), 'error')),
  });

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({
      art: resolveArtKey(task.icon, 'task'),
      title: t('tasks.deleteTitle', { title: task.title }),
      message: t('tasks.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(task.id);
  }

  return (
    <IconButton
      icon="trash-outline"
      color="error"
      label={t('tasks.delete')}
      disabled={deletion.isPending}
      onPress={handlePress}
    />
  );
}
