import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useHasLargeText } from '../../../theme';
import { LIMITS } from '../../../utils/limits';
import { ArtPicker, Card } from '../../ui';
import { FormTextField, TitleRow } from '../form';
import type { TaskForm } from './taskForm';

export function TaskTextFields({ form: { control } }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const icon = useController({ control, name: 'icon' }).field;
  const description = useWatch({ control, name: 'description' });

  return (
    <Card className="gap-2">
      <TitleRow artPicker={<ArtPicker kind="task" value={icon.value} onChange={icon.onChange} />}>
        <FormTextField
          control={control}
          name="title"
          label={t('tasks.editor.title')}
          isLabelHidden
          placeholder={t('tasks.editor.titlePlaceholder')}
          characterLimit={LIMITS.name.max}
          returnKeyType="done"
        />
      </TitleRow>
      <FormTextField
        control={control}
        name="description"
        label={t('tasks.editor.description')}
        isLabelHidden
        placeholder={t('tasks.editor.descriptionPlaceholder')}
        characterLimit={LIMITS.taskDescription.max}
        multiline
        rows={description === '' && !hasLargeText ? 1 : undefined}
        inputClassName="min-h-[46px]"
      />
    </Card>
  );
}
