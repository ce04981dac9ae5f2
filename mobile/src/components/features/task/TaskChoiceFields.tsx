import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChildren } from '../../../hooks/useMe';
import { formatWeekdayIndex } from '../../../utils/format';
import { toggleItem } from '../../../utils/lists';
import { Chip, FieldError, SectionHeader, SegmentedControl } from '../../ui';
import { REPEATS, type TaskForm } from './taskForm';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function AssigneeField({ form: { control } }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'assigneeIds' });
  const children = useChildren();
  // A child that another parent has deleted has no chip, so the next change must drop the ID.
  const selectedIds = field.value.filter((childId) => children.some(({ id }) => id === childId));

  return (
    <>
      <SectionHeader size="small" title={t('tasks.editor.who')} />
      <View role="group" aria-label={t('tasks.editor.who')} className="flex-row flex-wrap gap-2">
        {children.map(({ id, displayName, avatar }) => (
          <Chip
            key={id}
            role="checkbox"
            label={displayName}
            avatar={avatar}
            selected={selectedIds.includes(id)}
            onPress={() => field.onChange(toggleItem(selectedIds, id))}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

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
          <View role="group" aria-label={t('tasks.editor.days')} className="max-w-[358px] flex-row flex-wrap gap-2">
            {ISO_WEEKDAYS.map((weekday) => (
              <Chip
                key={weekday}
                role="checkbox"
                shape="circle"
                label={formatWeekdayIndex(weekday, 'narrow')}
                aria-label={formatWeekdayIndex(weekday)}
                selected={repeatDays.value.includes(weekday)}
                onPress={() => repeatDays.onChange(toggleItem(repeatDays.value, weekday))}
              />
            ))}
          </View>
          <FieldError message={fieldState.error?.message} />
        </>
      )}
    </>
  );
}
