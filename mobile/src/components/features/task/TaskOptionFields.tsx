import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../utils/limits';
import { ListGroup, ListRow, Stepper, Switch } from '../../ui';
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
  const startsTomorrow = useController({ control, name: 'startsTomorrow' }).field;
  const photoRequired = useController({ control, name: 'photoRequired' }).field;

  return (
    <ListGroup>
      <>
        <ListRow
          icon="star-outline"
          label={t('tasks.editor.stars')}
          trailing={
            <Stepper
              hasStar
              label={t('tasks.editor.stars')}
              {...LIMITS.taskStars}
              value={stars.value}
              onChange={stars.onChange}
            />
          }
        />
        <RowError message={starsState.error?.message} />
      </>
      <DueTimeRow form={form} />
      {offersStartTomorrow && (
        <ListRow
          icon="moon-outline"
          label={t('tasks.editor.startTomorrow')}
          description={t('tasks.editor.dueTimePassed')}
          trailing={
            <Switch
              label={t('tasks.editor.startTomorrow')}
              value={startsTomorrow.value}
              onChange={startsTomorrow.onChange}
            />
          }
        />
      )}
      <DeadlineRow form={form} firstDate={firstDate} />
      <ReminderRow form={form} />
      <ListRow
        icon="camera-outline"
        label={t('tasks.editor.photoRequired')}
        trailing={
          <Switch
            label={t('tasks.editor.photoRequired')}
            value={photoRequired.value}
            onChange={photoRequired.onChange}
          />
        }
      />
    </ListGroup>
  );
}
