import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { FormSubmit } from '../../components/features/form';
import { TaskIdeasLink } from '../../components/features/idea/EditorIdeas';
import { AssigneeField } from '../../components/features/task/AssigneeField';
import { DeleteTaskButton } from '../../components/features/task/DeleteTaskButton';
import { MoreOptions } from '../../components/features/task/MoreOptions';
import { RepeatField } from '../../components/features/task/RepeatField';
import { ScheduleSummary } from '../../components/features/task/ScheduleSummary';
import { getNewTaskValues, getTaskValues, taskSchema, type TaskValues } from '../../components/features/task/taskForm';
import { buildTaskInput, previewSchedule } from '../../components/features/task/taskInput';
import { TaskOptionFields } from '../../components/features/task/TaskOptionFields';
import { TaskTextFields } from '../../components/features/task/TaskTextFields';
import { useOverdueCheck } from '../../components/features/task/useOverdueCheck';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { FieldError } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import { useChildren } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import type { ParentScreenProps } from '../../navigation/types';
import { createTask, updateTask } from '../../services/tasks';
import type { TaskInput } from '../../types';
import { showServerError } from '../../utils/errors';

export function TaskEditorScreen({ navigation, route }: ParentScreenProps<'TaskEditor'>): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const task = route.params?.task;
  const children = useChildren();
  const today = useToday().data?.date;
  const form = useForm<TaskValues>({
    resolver: zodResolver(taskSchema),
    defaultValues: task ? getTaskValues(task) : getNewTaskValues(children),
  });
  const { isDirty, errors } = form.formState;
  const closeWithToast = useCloseWithToast(isDirty);
  const currentValues = useWatch({ control: form.control, compute: (values: TaskValues) => values });
  const isOverdueOnCreation = useOverdueCheck();
  // An edit never creates an overdue instance, so only a new task gets the offer.
  const offersStartTomorrow = isOverdueOnCreation(currentValues) && !task;
  const startsTomorrow = offersStartTomorrow && currentValues.startsTomorrow;
  const firstDate = useFamilyDate();
  const schedule = previewSchedule({ ...currentValues, startsTomorrow }, firstDate, task);

  const saving = useApiMutation({
    mutationFn: (input: TaskInput, options) =>
      task ? updateTask(task.id, input, options) : createTask(input, options),
    topics: ['tasks', 'instances'],
    onSuccess: () => closeWithToast(t('tasks.saved')),
    onError: (error) => showServerError(form, error),
  });
  const submit = form.handleSubmit((values) => {
    saving.mutate(buildTaskInput({ ...values, startsTomorrow }, today, task));
  });
  // A text field with an error is focused and scrolls into view; the other fields may be off screen.
  const hasChoiceError = Object.keys(errors).some((name) => !['title', 'description', 'root'].includes(name));

  return (
    <FormScreen
      scrollRef={scrollRef}
      contentClassName="gap-2.5"
      header={
        <ScreenHeader
          title={t(task ? 'tasks.editor.editTask' : 'tasks.editor.newTask')}
          onClose={navigation.goBack}
          right={
            task ? (
              <DeleteTaskButton task={task} onDeleted={() => closeWithToast(t('tasks.deleted'))} />
            ) : (
              <TaskIdeasLink form={form} />
            )
          }
        />
      }
      footer={
        <>
          <FieldError message={hasChoiceError ? t('tasks.errors.summary') : undefined} />
          <FormSubmit control={form.control} label={t('tasks.editor.save')} busy={saving.isPending} onPress={submit} />
        </>
      }
    >
      <ConnectionBanner message={t('parentHome.offlineForm')} />
      <TaskTextFields form={form} />
      <AssigneeField form={form} />
      <RepeatField form={form} />
      <ScheduleSummary values={currentValues} schedule={schedule} today={firstDate} isNewTask={!task} />
      <TaskOptionFields form={form} firstDate={firstDate} offersStartTomorrow={offersStartTomorrow} />
      <MoreOptions
        form={form}
        schedule={schedule}
        today={firstDate}
        onExpanded={() => scrollRef.current?.scrollToEnd()}
      />
    </FormScreen>
  );
}
