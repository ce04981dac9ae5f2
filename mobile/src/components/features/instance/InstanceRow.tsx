import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { resolveArtKey, useIsNarrowLayout } from '../../../theme';
import type { Instance } from '../../../types';
import { formatRelativeDate, formatTime } from '../../../utils/format';
import { isSubmittable, type InstanceStatus } from '../../../utils/instanceStatus';
import { ArtTile, Badge, Card, FittedText, StarCount, Text } from '../../ui';
import { AssignmentBadge } from './AssignmentBadge';
import { StatusBadge } from './StatusBadge';

interface InstanceDetailsProps {
  instance: Instance;
  status: InstanceStatus;
  /** The family's current date. An instance of another date then shows its own. */
  today?: string;
}

function InstanceBadges({ instance, status, today = instance.date }: InstanceDetailsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-1.5 gap-y-1">
      <StatusBadge status={status} />
      {isSubmittable(status) && <AssignmentBadge mode={instance.assignmentMode} />}
      {instance.date !== today && <Badge icon="calendar-outline" label={formatRelativeDate(instance.date, today)} />}
      {status === 'open' && instance.reminderTime && (
        <Badge icon="notifications-outline" label={formatTime(instance.reminderTime)} />
      )}
    </View>
  );
}

function RegularLayout(props: InstanceDetailsProps): ReactElement {
  const { icon, title, stars, dueTime } = props.instance;

  return (
    <View className="flex-row items-center gap-3 pr-0.5">
      <ArtTile name={resolveArtKey(icon, 'task')} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-start gap-2">
          <FittedText variant="rowTitle" className="min-w-0 flex-1">
            {title}
          </FittedText>
          <StarCount count={stars} />
        </View>
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <InstanceBadges {...props} />
          </View>
          <Text variant="caption" className="shrink-0 pt-0.5">
            {formatTime(dueTime)}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** Moves the stars and the badges below the title, so that a long word fits its line. */
function NarrowLayout(props: InstanceDetailsProps): ReactElement {
  const { icon, title, stars, dueTime } = props.instance;

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2.5">
        <ArtTile name={resolveArtKey(icon, 'task')} size={44} />
        <FittedText variant="rowTitle" className="min-w-0 flex-1">
          {title}
        </FittedText>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="max-w-full grow">
          <InstanceBadges {...props} />
        </View>
        <View className="ml-auto flex-row items-center gap-2">
          <Text variant="caption">{formatTime(dueTime)}</Text>
          <StarCount count={stars} size="small" />
        </View>
      </View>
    </View>
  );
}

interface InstanceRowProps extends InstanceDetailsProps {
  /** Must be stable for the row to skip re-rendering. */
  onPress?: (instance: Instance) => void;
  /** Shown below the row, inside its card. */
  children?: ReactNode;
}

export const InstanceRow = memo(function InstanceRow({ onPress, children, ...props }: InstanceRowProps): ReactElement {
  const Layout = useIsNarrowLayout() ? NarrowLayout : RegularLayout;

  return (
    <Card onPress={onPress && (() => onPress(props.instance))} className="gap-2.5 py-[11px]">
      <Layout {...props} />
      {children}
    </Card>
  );
});
