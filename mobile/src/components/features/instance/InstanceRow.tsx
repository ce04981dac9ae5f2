import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { resolveArtKey } from '../../../theme';
import type { Instance } from '../../../types';
import { formatRelativeDate, formatTime } from '../../../utils/format';
import { isSubmittable, type InstanceStatus } from '../../../utils/instanceStatus';
import { ArtTile, Badge, Card, StarCount, Text } from '../../ui';
import { AssignmentBadge } from './AssignmentBadge';
import { StatusBadge } from './StatusBadge';

interface InstanceRowProps {
  instance: Instance;
  status: InstanceStatus;
  /** The family's current date. An instance of another date then shows its own. */
  today?: string;
  /** Must be stable for the row to skip re-rendering. */
  onPress?: (instance: Instance) => void;
  /** Shown below the row, inside its card. */
  children?: ReactNode;
}

export const InstanceRow = memo(function InstanceRow({
  instance,
  status,
  today = instance.date,
  onPress,
  children,
}: InstanceRowProps): ReactElement {
  return (
    <Card onPress={onPress && (() => onPress(instance))} className="gap-2.5 py-[11px]">
      <View className="flex-row items-center gap-3 pr-0.5">
        <ArtTile name={resolveArtKey(instance.icon, 'task')} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-start gap-2">
            <Text variant="rowTitle" className="min-w-0 flex-1">
              {instance.title}
            </Text>
            <StarCount count={instance.stars} />
          </View>
          <View className="flex-row items-start gap-2">
            <View className="flex-1 flex-row flex-wrap gap-x-1.5 gap-y-1">
              <StatusBadge status={status} />
              {isSubmittable(status) && <AssignmentBadge mode={instance.assignmentMode} />}
              {instance.date !== today && (
                <Badge icon="calendar-outline" label={formatRelativeDate(instance.date, today)} />
              )}
              {status === 'open' && instance.reminderTime && (
                <Badge icon="notifications-outline" label={formatTime(instance.reminderTime)} />
              )}
            </View>
            <Text variant="caption" className="pt-0.5">
              {formatTime(instance.dueTime)}
            </Text>
          </View>
        </View>
      </View>
      {children}
    </Card>
  );
});
