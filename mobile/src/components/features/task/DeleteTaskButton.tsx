import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { deleteTask } from '../../../services/tasks';
import { resolveArtKey } from '../../../theme';
import type { Task } from '../../../types';
import { DeleteButton } from '../form';

export function DeleteTaskButton({ task, onDeleted }: { task: Task; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const deletion = useApiMutation({ mutationFn: deleteTask, topics: ['tasks', 'instances'] });

  return (
    <DeleteButton
      id={task.id}
      label={t('tasks.delete')}
      confirmation={{
        art: resolveArtKey(task.icon, 'task'),
        title: t('tasks.deleteTitle', { title: task.title }),
        message: t('tasks.deleteMessage'),
      }}
      deletion={deletion}
      onDeleted={onDeleted}
    />
  );
}
