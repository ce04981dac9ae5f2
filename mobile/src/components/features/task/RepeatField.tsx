import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError, SectionHeader, SegmentedControl } from '../../ui';
import { REPEATS, type TaskForm } from './taskForm';
import { WeekdayCheckboxes } from './WeekdayCheckboxes';

export function RepeatField({ form: { control } }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const repeat = useController({ control, name: 'repeat' }).field;
  const { field: repeatDays, fieldState } = useController({ control, name: 'repeatDays' });
  // Monthly is chosen under "More options", and takes the segment of Weekly while it is selected.
  const repeats = REPEATS.map((value) => (value === 'weekly' && repeat.value === 'monthly' ? repeat.value : value));

  return (
    <>
      <SectionHeader size="small" title={t('tasks.editor.repeat')} />
      <SegmentedControl
        label={t('tasks.editor.repeat')}
        options={repeats.map((value) => ({ value, label: t(`tasks.repeats.${value}`) }))}
        value={repeat.value}
        onChange={repeat.onChange}
      />
      {repeat.value === 'weekly' && (
        <>
          <WeekdayCheckboxes value={repeatDays.value} onChange={repeatDays.onChange} />
          <FieldError message={fieldState.error?.message} />
        </>
      )}
    </>
  );
}
