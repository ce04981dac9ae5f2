import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { FormError } from '../../components/features/form';
import { TaskIdeasLink } from '../../components/features/idea/EditorIdeas';
import { DeleteTaskButton } from '../../components/features/task/DeleteTaskButton';
import { MoreOptions } from '../../components/features/task/MoreOptions';
import { ScheduleSummary } from '../../components/features/task/ScheduleSummary';
import { AssigneeField, RepeatField } from '../../components/features/task/TaskChoiceFields';
import {
  buildTaskInput,
  getNewTaskValues,
  getTaskValues,
  previewSchedule,
  taskSchema,
  type TaskValues,
} from '../../components/features/task/taskForm';
import { TaskOptionFields } from '../../components/features/task/TaskOptionFields';
import { TaskTextFields } from '../../components/features/task/TaskTextFields';
import { useStartTomorrowCheck } from '../../components/features/task/useStartTomorrowCheck';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { Button, FieldError, useToast } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import { useChildren } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import type { ParentScreenProps } from '../../navigation/types';
import { createTask, updateTask } from '../../services/tasks';
import type { TaskInput } from '../../types';
import { showServerError } from '../../utils/errors';

export function TaskEditorScreen({ navigation, route }: ParentScreenProps<'TaskEditor'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const task = route.params?.task;
  const children = useChildren();
  const today = useToday().data?.date;
  const form = useForm<TaskValues>({
    resolver: zodResolver(taskSchema),
    defaultValues: task ? getTaskValues(task) : getNewTaskValues(children),
  });
  const { isDirty, errors } = form.formState;
  const goBackAfterSave = useDiscardGuard(isDirty);
  const currentValues = useWatch({ control: form.control, compute: (values: TaskValues) => values });
  const isOverdueAtOnce = useStartTomorrowCheck();
  // An edit never creates an overdue instance, so only a new task gets the offer.
  const offersStartTomorrow = isOverdueAtOnce(currentValues) && !task;
  const startsTomorrow = offersStartTomorrow && currentValues.startsTomorrow;
  const firstDate = useFamilyDate();
  const schedule = previewSchedule({ ...currentValues, startsTomorrow }, firstDate, task);

  const saving = useApiMutation({
    mutationFn: (input: TaskInput, options) =>
      task ? updateTask(task.id, input, options) : createTask(input, options),
    topics: ['tasks', 'instances'],
    onSuccess: () => {
      showToast(t('tasks.saved'));
      goBackAfterSave();
    },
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
          right={task ? <DeleteTaskButton task={task} onDeleted={goBackAfterSave} /> : <TaskIdeasLink form={form} />}
        />
      }
      footer={
        <>
          <FieldError message={hasChoiceError ? t('tasks.errors.summary') : undefined} />
          <FormError control={form.control} />
          <Button label={t('tasks.editor.save')} busy={saving.isPending} onPress={submit} />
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
