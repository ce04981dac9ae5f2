import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ArtKey } from '../../../theme';
import { ArtTile, Text } from '../../ui';
import { groupByDayPeriod, type DayPeriod } from './dayPeriods';
import { PictureTiles, type PictureTilesProps } from './PictureTiles';

const periodArt: Record<DayPeriod, ArtKey> = { morning: 'sunrise', afternoon: 'sun', evening: 'moon' };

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
