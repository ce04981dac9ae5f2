import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getArt, resolveArtKey, useThemeColors } from '../../../theme';
import type { Instance } from '../../../types';
import type { DayEntry } from '../../../utils/childDay';
import { isSubmittable, isSubmitted } from '../../../utils/instanceStatus';
import { Grid } from '../../layout';
import { Art, Card, FittedText, Icon, StarCount, type IconName } from '../../ui';
import { StatusBadge } from '../instance/StatusBadge';
import { ReadAloudButton } from './ReadAloudButton';

const MIN_TILE_WIDTH = 150;

function StatusMark({ icon, className }: { icon: IconName; className: string }): ReactElement {
  return (
    <View className={cn('absolute bottom-1.5 left-1.5 h-11 w-11 items-center justify-center rounded-full', className)}>
      <Icon name={icon} size={28} color="on-fill" />
    </View>
  );
}

function PictureTile({ instance, status, onPress }: DayEntry & { onPress: () => void }): ReactElement {
  const artKey = resolveArtKey(instance.icon, 'task');
  const isDone = isSubmitted(status);
  // Only a task that still needs the child has a colored tile.
  const isToDo = isSubmittable(status);
  const backgroundColor = useThemeColors()[isToDo ? getArt(artKey).tint : 'input'];

  return (
    <View className="grow">
      <Card onPress={onPress} className="grow gap-1.5 p-2 pb-2.5">
        <View className="h-32 items-center justify-center rounded-tile" style={{ backgroundColor }}>
          <Art name={artKey} size={92} muted={!isToDo && !isDone} />
          {isDone && <StatusMark icon="checkmark-sharp" className="bg-success-fill" />}
          {status === 'rejected' && <StatusMark icon="refresh" className="bg-error-fill" />}
        </View>
        <View className="grow px-1">
          <FittedText variant="label" numberOfLines={3}>
            {instance.title}
          </FittedText>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-1 px-0.5">
          <StatusBadge status={status} />
          <StarCount count={instance.stars} size="small" />
        </View>
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <ReadAloudButton text={instance.title} className="absolute right-1 top-1" />
    </View>
  );
}

export interface PictureTilesProps {
  entries: DayEntry[];
  onOpenInstance: (instance: Instance) => void;
}

export function PictureTiles({ entries, onOpenInstance }: PictureTilesProps): ReactElement {
  return (
    <Grid minCellWidth={MIN_TILE_WIDTH} maxColumnCount={3}>
      {entries.map((entry) => (
        <PictureTile key={entry.instance.id} {...entry} onPress={() => onOpenInstance(entry.instance)} />
      ))}
    </Grid>
  );
}
