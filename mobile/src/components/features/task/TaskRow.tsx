import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveArtKey } from '../../../theme';
import type { Task } from '../../../types';
import { ArtTile, Badge, Card } from '../../ui';
import { AssignmentBadge } from '../instance/AssignmentBadge';
import { SummaryRow } from '../SummaryRow';
import { AssigneeBadges } from './AssigneeBadges';
import { describeSchedule, hasEnded } from './taskText';

interface TaskRowProps {
  task: Task;
  /** The family's current date. */
  today: string;
  onPress: () => void;
}

export function TaskRow({ task, today, onPress }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const isEnded = hasEnded(task, today);

  return (
    <Card onPress={onPress} className="pr-3.5">
      <SummaryRow
        leading={<ArtTile name={resolveArtKey(task.icon, 'task')} muted={isEnded} />}
        title={task.title}
        caption={describeSchedule(task, today)}
        starCount={task.stars}
        badges={
          <>
            <AssigneeBadges assigneeIds={task.assigneeIds} />
            <AssignmentBadge mode={task.assignmentMode} />
            {task.photoRequired && <Badge icon="camera-outline" label={t('tasks.photo')} />}
            {isEnded && <Badge icon="flag-outline" label={t('tasks.ended')} />}
          </>
        }
      />
    </Card>
  );
}
