import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChildren } from '../../../hooks/useMe';
import { resolveArtKey } from '../../../theme';
import type { Task } from '../../../types';
import { Art, ArtTile, Badge, Card, StarCount, Text } from '../../ui';
import { AssignmentBadge } from '../instance/AssignmentBadge';
import { describeSchedule, hasEnded } from './taskText';

interface TaskRowProps {
  task: Task;
  /** The family's current date. */
  today: string;
  onPress: () => void;
}

export function TaskRow({ task, today, onPress }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const assignees = useChildren().filter(({ id }) => task.assigneeIds.includes(id));
  const isEnded = hasEnded(task, today);

  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 pr-3.5">
      <ArtTile name={resolveArtKey(task.icon, 'task')} muted={isEnded} />
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text variant="rowTitle" className="min-w-0 flex-1">
            {task.title}
          </Text>
          <StarCount count={task.stars} />
        </View>
        <Text variant="caption">{describeSchedule(task, today)}</Text>
        <View className="mt-1.5 flex-row flex-wrap gap-1">
          {assignees.map(({ id, avatar, displayName }) => (
            <View key={id} className="max-w-44 flex-row items-center gap-1 rounded-full bg-input py-[3px] pl-1.5 pr-2">
              <Art name={resolveArtKey(avatar, 'avatar')} size={16} />
              <Text variant="small" numberOfLines={1} className="shrink">
                {displayName}
              </Text>
            </View>
          ))}
          {assignees.length === 0 && <Badge tone="error" icon="person-outline" label={t('tasks.unassigned')} />}
          <AssignmentBadge mode={task.assignmentMode} />
          {task.photoRequired && <Badge icon="camera-outline" label={t('tasks.photo')} />}
          {isEnded && <Badge icon="flag-outline" label={t('tasks.ended')} />}
        </View>
      </View>
    </Card>
  );
}
