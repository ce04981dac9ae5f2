import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChildren } from '../../../hooks/useMe';
import { FieldError, SectionHeader } from '../../ui';
import { ChildCheckboxes } from '../form';
import { AddChildButton } from '../home/AddChildButton';
import type { TaskForm } from './taskForm';

export function AssigneeField({ form: { control } }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'assigneeIds' });
  const hasChildren = useChildren().length > 0;

  return (
    <>
      <SectionHeader size="small" title={t('tasks.editor.who')} />
      <View role="group" aria-label={t('tasks.editor.who')} className="flex-row flex-wrap gap-2">
        {hasChildren ? <ChildCheckboxes value={field.value} onChange={field.onChange} /> : <AddChildButton />}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
