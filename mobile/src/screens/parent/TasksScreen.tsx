import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { IdeasButton } from '../../components/features/idea/IdeasButton';
import { QueryView } from '../../components/features/QueryView';
import { NoTasksState } from '../../components/features/task/NoTasksState';
import { TaskRow } from '../../components/features/task/TaskRow';
import { hasEnded } from '../../components/features/task/taskText';
import { Screen, ScreenHeader, useRefreshControl } from '../../components/layout';
import { Button } from '../../components/ui';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import { useTasks } from '../../hooks/useTasks';
import type { ParentTabProps } from '../../navigation/types';
import type { Task } from '../../types';

/** Orders by due time, with the tasks that have ended last. */
function sortTasks(tasks: Task[], today: string): Task[] {
  return [...tasks].sort(
    (first, second) =>
      Number(hasEnded(first, today)) - Number(hasEnded(second, today)) || first.dueTime.localeCompare(second.dueTime),
  );
}

export function TasksScreen({ navigation }: ParentTabProps<'Tasks'>): ReactElement {
  const { t } = useTranslation();
  const tasksQuery = useTasks();
  const today = useFamilyDate();
  const tasks = sortTasks(tasksQuery.data ?? [], today);
  const refreshControl = useRefreshControl(tasksQuery.refetch);

  const addButton = tasks.length > 0 && (
    <Button
      size="compact"
      icon="add"
      label={t('tasks.add')}
      aria-label={t('tasks.addLabel')}
      onPress={() => navigation.navigate('TaskEditor')}
    />
  );

  return (
    <Screen scrollable={false} header={<ScreenHeader title={t('shell.tabs.tasks')} right={addButton} />}>
      {tasksQuery.data && <ConnectionBanner message={t('tasks.offline')} />}
      <FlatList
        data={tasks}
        keyExtractor={({ id }) => id}
        renderItem={({ item: task }) => (
          <TaskRow task={task} today={today} onPress={() => navigation.navigate('TaskEditor', { task })} />
        )}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow gap-2.5 pb-4"
        ListFooterComponent={tasks.length > 0 ? <IdeasButton section="tasks" /> : undefined}
        ListEmptyComponent={<QueryView query={tasksQuery}>{() => <NoTasksState />}</QueryView>}
      />
    </Screen>
  );
}
