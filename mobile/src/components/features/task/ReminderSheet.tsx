import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { LIMITS } from '../../../utils/limits';
import { createIntegerRule } from '../../../utils/validation';
import { BottomSheet, Button, Chip } from '../../ui';
import { FormTextField } from '../form';
import { describeReminder } from './taskText';

const PRESET_MINUTES = [null, 0, 5, 15, 30, 60];

const reminderSchema = z.object({ minutes: createIntegerRule(LIMITS.reminderMinutes) });

interface ReminderSheetProps {
  /** Minutes before the due time, or null for no reminder. */
  value: number | null;
  onSelect: (minutes: number | null) => void;
  onCancel: () => void;
}

/** Open while it is mounted. */
export function ReminderSheet({ value, onSelect, onCancel }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(reminderSchema),
    defaultValues: { minutes: PRESET_MINUTES.includes(value) ? '' : String(value) },
  });
  const submit = form.handleSubmit(({ minutes }) => onSelect(minutes));

  return (
    <BottomSheet
      isOpen
      onClose={onCancel}
      title={t('tasks.editor.reminder')}
      footer={<Button label={t('common.done')} onPress={() => (form.getValues('minutes') ? submit() : onCancel())} />}
    >
      <View role="radiogroup" aria-label={t('tasks.editor.reminder')} className="flex-row flex-wrap gap-2">
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={String(minutes)}
            label={describeReminder(minutes)}
            selected={minutes === value}
            onPress={() => onSelect(minutes)}
          />
        ))}
      </View>
      <FormTextField
        control={form.control}
        name="minutes"
        label={t('tasks.reminder.custom')}
        placeholder={t('tasks.reminder.customPlaceholder', { max: LIMITS.reminderMinutes.max })}
        inputMode="numeric"
        onSubmitEditing={() => submit()}
      />
    </BottomSheet>
  );
}
