import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/features/child/NoticeCard';
import { useRefusalNotices } from '../../components/features/child/useRefusalNotices';
import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { QueryView } from '../../components/features/QueryView';
import { AssignmentNotice } from '../../components/features/taskDetail/AssignmentNotice';
import { TaskActions } from '../../components/features/taskDetail/TaskActions';
import { TaskBackground } from '../../components/features/taskDetail/TaskBackground';
import { TaskChecklist } from '../../components/features/taskDetail/TaskChecklist';
import { TaskFacts } from '../../components/features/taskDetail/TaskFacts';
import { TaskHeading } from '../../components/features/taskDetail/TaskHeading';
import { TaskPicture } from '../../components/features/taskDetail/TaskPicture';
import { TaskReader } from '../../components/features/taskDetail/TaskReader';
import { TaskStatusCard } from '../../components/features/taskDetail/TaskStatusCard';
import { useTaskLayout } from '../../components/features/taskDetail/useTaskLayout';
import { WithdrawButton } from '../../components/features/taskDetail/WithdrawButton';
import { Screen, ScreenHeader } from '../../components/layout';
import { Button, EmptyState, SkeletonList } from '../../components/ui';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useChildDay } from '../../hooks/useChildDay';
import { useDayEntry } from '../../hooks/useDayEntry';
import type { ChildScreenProps } from '../../navigation/types';
import { isSubmittable, isSubmitted } from '../../utils/instanceStatus';

export function TaskDetailScreen({ navigation, route }: ChildScreenProps<'TaskDetail'>): ReactElement {
  const { t } = useTranslation();
  const { instanceId } = route.params;
  const { pictureMode } = useActiveProfile();
  const query = useChildDay();
  const entry = useDayEntry(query.data, instanceId);
  const refusal = useRefusalNotices().find(({ id }) => id === instanceId);
  const hasChecklist = entry?.instance.steps !== undefined && isSubmittable(entry.status);
  const { isCompact, pictureSize } = useTaskLayout(hasChecklist);
  const reader = pictureMode && query.data && <TaskReader entry={entry} refusal={refusal} />;
  const header = <ScreenHeader onBack={navigation.goBack} right={reader} />;
  const backAction = { label: t('child.task.backToToday'), onPress: navigation.goBack };

  if (!query.data || !entry) {
    return (
      <Screen header={header}>
        {refusal && <NoticeCard notice={refusal} />}
        <QueryView query={query} skeleton={<SkeletonList hasHero rowCount={2} />}>
          {() => (
            <EmptyState
              art="clipboard"
              title={t('child.task.gone.title')}
              message={t('child.task.gone.message')}
              action={backAction}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const { instance, status } = entry;
  const today = query.data.date;
  const isWithdrawable = (status === 'queued' || status === 'pending') && instance.date >= today;
  return (
    <Screen
      header={header}
      onRefresh={query.refetch}
      background={<TaskBackground icon={instance.icon} />}
      footer={
        isSubmittable(status) ? <TaskActions instance={instance} /> : <Button variant="secondary" {...backAction} />
      }
    >
      <TaskPicture icon={instance.icon} size={pictureSize} isDone={isSubmitted(status)} />
      <TaskHeading instance={instance} isCompact={isCompact} />
      {!isCompact && <TaskFacts instance={instance} today={today} />}
      {refusal && <NoticeCard notice={refusal} />}
      {status === 'open' && <AssignmentNotice mode={instance.assignmentMode} />}
      {status !== 'open' && <TaskStatusCard instance={instance} status={status} today={today} />}
      {isWithdrawable && <WithdrawButton instance={instance} />}
      {hasChecklist && <TaskChecklist instance={instance} />}
      {isCompact && <TaskFacts instance={instance} today={today} />}
      {isSubmittable(status) && <ConnectionBanner />}
    </Screen>
  );
}
