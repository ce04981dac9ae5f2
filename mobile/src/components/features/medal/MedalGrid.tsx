import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Achievement } from '../../../types';
import { Grid } from '../../layout';
import { Card, Skeleton, SkeletonGroup, Text } from '../../ui';
import { medalArt } from './medalArt';
import { getMedalCompletion } from './medalCompletion';
import { MedalDisc } from './MedalDisc';
import { MedalSheet } from './MedalSheet';
import { MedalStatus } from './MedalStatus';

const MIN_CELL_WIDTH = 95;
const MAX_COLUMN_COUNT = 3;

export function MedalSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Grid minCellWidth={MIN_CELL_WIDTH} maxColumnCount={MAX_COLUMN_COUNT}>
        {Object.keys(medalArt).map((id) => (
          <Card key={id} className="items-center gap-2">
            <Skeleton className="h-[72px] w-[72px] rounded-full" />
            <Skeleton className="h-3.5 w-4/5" />
            <Skeleton className="h-3 w-1/2" />
          </Card>
        ))}
      </Grid>
    </SkeletonGroup>
  );
}

/** Lists the earned medals, then the locked ones, nearest first. */
export function MedalGrid({ medals }: { medals: Achievement[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedMedal = medals.find(({ id }) => id === selectedId);
  const sortedMedals = [...medals].sort((first, second) => getMedalCompletion(second) - getMedalCompletion(first));

  return (
    <>
      <Grid minCellWidth={MIN_CELL_WIDTH} maxColumnCount={MAX_COLUMN_COUNT}>
        {sortedMedals.map((medal) => (
          <Card key={medal.id} onPress={() => setSelectedId(medal.id)} className="grow items-center px-1 pb-2.5">
            <MedalDisc art={medalArt[medal.id]} size={72} isLocked={!medal.earnedAt} />
            <Text
              variant="captionStrong"
              className="mt-1.5 grow text-center text-[14px] leading-[20px] text-foreground"
            >
              {t(`medals.catalog.${medal.id}.title`)}
            </Text>
            <MedalStatus medal={medal} />
          </Card>
        ))}
      </Grid>
      {selectedMedal && <MedalSheet medal={selectedMedal} onClose={() => setSelectedId(undefined)} />}
    </>
  );
}
