import { useRef, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findNextDate, type TaskSchedule } from '../../../utils/recurrence';
import { Icon, ListGroup, Pressable, Text } from '../../ui';
import { DateRow, FormSwitchRow } from '../form';
import { StepsField } from './StepsField';
import { hasWeekInterval, usesMoreOptions, type TaskForm, type TaskValues } from './taskForm';
import { AssignmentModeRow, IntervalRow, MonthDayRow } from './TaskScheduleRows';

interface MoreOptionsProps {
  form: TaskForm;
  schedule: TaskSchedule;
  /** The family's current date. */
  today: string;
  /** Called when a press has laid the fields out, which may be below the edge of the screen. */
  onExpanded: () => void;
}

/** The fields that most tasks do not need. Starts collapsed, unless the task uses one of them. */
export function MoreOptions({ form, schedule, today, onExpanded }: MoreOptionsProps): ReactElement {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control, compute: (current: TaskValues) => current });
  const { errors } = useFormState({ control: form.control, name: 'steps' });
  const [isExpanded, setIsExpanded] = useState(usesMoreOptions(values));
  const isExpanding = useRef(false);

  // A step with an error must be visible, or saving fails for no apparent reason.
  if (errors.steps && !isExpanded) setIsExpanded(true);

  function toggleFields(): void {
    isExpanding.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  function handleLayout(): void {
    if (isExpanding.current) onExpanded();
    isExpanding.current = false;
  }

  return (
    <>
      <Pressable
        aria-expanded={isExpanded}
        onPress={toggleFields}
        className="min-h-11 flex-row items-center justify-center gap-1"
      >
        <Text variant="label" className="shrink text-accent">
          {t('tasks.editor.moreOptions')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="accent" />
      </Pressable>
      {isExpanded && (
        <View onLayout={handleLayout} className="gap-2.5">
          <ListGroup>
            <AssignmentModeRow form={form} values={values} />
            <IntervalRow form={form} values={values} today={today} />
            {values.repeat === 'monthly' && <MonthDayRow form={form} />}
            {hasWeekInterval(values) && (
              <DateRow
                icon="play-outline"
                label={t('tasks.interval.startDate')}
                value={findNextDate(schedule, today) ?? today}
                minimumDate={today}
                today={today}
                onChange={(date) => form.setValue('startDate', date, { shouldDirty: true })}
              />
            )}
            <FormSwitchRow
              control={form.control}
              name="autoApprove"
              icon="flash-outline"
              label={t('review.automatic.label')}
              description={t('review.automatic.description')}
            />
          </ListGroup>
          <StepsField form={form} />
        </View>
      )}
    </>
  );
}
