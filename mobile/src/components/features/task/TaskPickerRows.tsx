import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { usePicker } from '../../../hooks/usePicker';
import { formatDate, formatTime } from '../../../utils/format';
import { parseLocalDate, parseLocalTime, serializeLocalDate, serializeLocalTime } from '../../../utils/localDate';
import { FieldError, IconButton, ListRow } from '../../ui';
import { ReminderSheet } from './ReminderSheet';
import type { TaskForm } from './taskForm';
import { describeReminder } from './taskText';

export function RowError({ message }: { message: string | undefined }): ReactElement {
  return (
    <View className={message && 'pb-2.5'}>
      <FieldError message={message} />
    </View>
  );
}

export function DueTimeRow({ form: { control } }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { field, fieldState } = useController({ control, name: 'dueTime' });
  const picker = usePicker((time: Date) => field.onChange(serializeLocalTime(time)));
  const label = t('tasks.editor.dueTime');

  return (
    <>
      <ListRow icon="time-outline" label={label} value={formatTime(field.value)} onPress={picker.open} />
      <RowError message={fieldState.error?.message} />
      {picker.isOpen && (
        <DateTimePicker mode="time" title={label} value={parseLocalTime(field.value)} {...picker.handlers} />
      )}
    </>
  );
}

/** `firstDate` is the earliest date that can be picked. */
export function DeadlineRow({ form: { control }, firstDate }: { form: TaskForm; firstDate: string }): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { field, fieldState } = useController({ control, name: 'deadlineDate' });
  const picker = usePicker((date: Date) => field.onChange(serializeLocalDate(date)));
  const label = t('tasks.editor.deadline');
  const initialDate = field.value && field.value > firstDate ? field.value : firstDate;

  return (
    <>
      <View className="flex-row items-center">
        <View className="flex-1">
          <ListRow
            icon="calendar-outline"
            label={label}
            value={field.value ? formatDate(field.value) : t('common.none')}
            onPress={picker.open}
          />
        </View>
        {field.value && (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="muted"
            label={t('tasks.editor.removeDeadline')}
            onPress={() => field.onChange(null)}
            className="-mr-3"
          />
        )}
      </View>
      <RowError message={fieldState.error && t('tasks.errors.deadlineDate')} />
      {picker.isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={parseLocalDate(initialDate)}
          minimumDate={parseLocalDate(firstDate)}
          {...picker.handlers}
        />
      )}
    </>
  );
}

export function ReminderRow({ form: { control } }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reminderMinutes' });
  const picker = usePicker<number | null>(field.onChange);

  return (
    <>
      <ListRow
        icon="notifications-outline"
        label={t('tasks.editor.reminder')}
        value={describeReminder(field.value)}
        onPress={picker.open}
      />
      <RowError message={fieldState.error?.message} />
      {picker.isOpen && <ReminderSheet value={field.value} {...picker.handlers} />}
    </>
  );
}
