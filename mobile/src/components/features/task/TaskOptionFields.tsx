import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../utils/limits';
import { ListGroup } from '../../ui';
import { FormSwitchRow, StepperRow } from '../form';
import type { TaskForm } from './taskForm';
import { DeadlineRow, DueTimeRow, ReminderRow, RowError } from './TaskPickerRows';

interface TaskOptionFieldsProps {
  form: TaskForm;
  /** The earliest date that can be picked as the deadline. */
  firstDate: string;
  offersStartTomorrow: boolean;
}

export function TaskOptionFields({ form, firstDate, offersStartTomorrow }: TaskOptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { field: stars, fieldState: starsState } = useController({ control, name: 'stars' });

  return (
    <ListGroup>
      <>
        <StepperRow
          hasStar
          icon="star-outline"
          label={t('tasks.editor.stars')}
          {...LIMITS.taskStars}
          value={stars.value}
          onChange={stars.onChange}
        />
        <RowError message={starsState.error?.message} />
      </>
      <DueTimeRow form={form} />
      {offersStartTomorrow && (
        <FormSwitchRow
          control={control}
          name="startsTomorrow"
          icon="moon-outline"
          label={t('tasks.editor.startTomorrow')}
          description={t('tasks.editor.dueTimePassed')}
        />
      )}
      <DeadlineRow form={form} firstDate={firstDate} />
      <ReminderRow form={form} />
      <FormSwitchRow
        control={control}
        name="photoRequired"
        icon="camera-outline"
        label={t('tasks.editor.photoRequired')}
      />
    </ListGroup>
  );
}
