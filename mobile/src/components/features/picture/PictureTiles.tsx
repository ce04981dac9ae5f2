import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColumnCount } from '../../../hooks/useColumnCount';
import { getArt, resolveArtKey, useThemeColors, type ArtKey } from '../../../theme';
import type { Instance } from '../../../types';
import type { DayEntry } from '../../../utils/childDay';
import { isSubmittable, isSubmitted } from '../../../utils/instanceStatus';
import { Art, ArtTile, Card, Icon, StarCount, Text } from '../../ui';
import { StatusBadge } from '../instance/StatusBadge';
import { groupByDayPeriod, type DayPeriod } from './dayPeriods';
import { ReadAloudButton } from './ReadAloud';

const MIN_TILE_WIDTH = 150;
const periodArt: Record<DayPeriod, ArtKey> = { morning: 'sunrise', afternoon: 'sun', evening: 'moon' };

interface PictureTilesProps {
  entries: DayEntry[];
  onOpenInstance: (instance: Instance) => void;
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
          {isDone && (
            <View className="absolute bottom-1.5 left-1.5 h-11 w-11 items-center justify-center rounded-full bg-success-fill">
              <Icon name="checkmark-sharp" size={30} color="on-fill" />
            </View>
          )}
          {status === 'rejected' && (
            <View className="absolute bottom-1.5 left-1.5 h-11 w-11 items-center justify-center rounded-full bg-error-fill">
              <Icon name="refresh" size={28} color="on-fill" />
            </View>
          )}
        </View>
        <View className="grow flex-row items-start gap-1 px-1">
          <Text variant="label" numberOfLines={3} className="flex-1">
            {instance.title}
          </Text>
          <StarCount count={instance.stars} size="small" />
        </View>
        <StatusBadge status={status} className="ml-0.5" />
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <ReadAloudButton text={instance.title} className="absolute right-1 top-1" />
    </View>
  );
}

export function PictureTiles({ entries, onOpenInstance }: PictureTilesProps): ReactElement {
  const columnCount = useColumnCount(MIN_TILE_WIDTH, 3);

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {entries.map((entry) => (
        <View key={entry.instance.id} className="p-1.5" style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
          <PictureTile {...entry} onPress={() => onOpenInstance(entry.instance)} />
        </View>
      ))}
    </View>
  );
}

export function DayPeriodSections({ entries, onOpenInstance }: PictureTilesProps): ReactElement[] {
  const { t } = useTranslation();

  return groupByDayPeriod(entries).map((group) => (
    <View key={group.period} className="gap-2.5 pt-1">
      <View className="flex-row items-center gap-2.5">
        <ArtTile name={periodArt[group.period]} size={44} shape="circle" />
        <Text role="heading" variant="heading" className="flex-1">
          {t(`pictureMode.periods.${group.period}`)}
        </Text>
      </View>
      <PictureTiles entries={group.entries} onOpenInstance={onOpenInstance} />
    </View>
  ));
}
