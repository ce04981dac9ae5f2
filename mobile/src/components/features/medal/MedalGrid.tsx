import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Achievement } from '../../../types';
import { Grid } from '../../layout';
import { Card, FittedText } from '../../ui';
import { medalArt } from './medalArt';
import { getMedalCompletion } from './medalCompletion';
import { MedalDisc } from './MedalDisc';
import { MedalSheet } from './MedalSheet';
import { MedalStatus } from './MedalStatus';

const MIN_CELL_WIDTH = 95;

/** Lists the earned medals, then the locked ones, nearest first. */
export function MedalGrid({ medals }: { medals: Achievement[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedMedal = medals.find(({ id }) => id === selectedId);
  const sortedMedals = [...medals].sort((first, second) => getMedalCompletion(second) - getMedalCompletion(first));

  return (
    <>
      <Grid minCellWidth={MIN_CELL_WIDTH} maxColumnCount={3}>
        {sortedMedals.map((medal) => (
          <Card key={medal.id} onPress={() => setSelectedId(medal.id)} className="grow items-center px-1 pb-2.5">
            <MedalDisc art={medalArt[medal.id]} size={72} isLocked={!medal.earnedAt} />
            <FittedText variant="label" className="mt-1.5 grow text-center">
              {t(`medals.catalog.${medal.id}.title`)}
            </FittedText>
            <MedalStatus medal={medal} />
          </Card>
        ))}
      </Grid>
      {selectedMedal && <MedalSheet medal={selectedMedal} onClose={() => setSelectedId(undefined)} />}
    </>
  );
}
