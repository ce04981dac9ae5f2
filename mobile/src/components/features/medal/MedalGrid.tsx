import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColumnCount } from '../../../hooks/useColumnCount';
import type { Achievement } from '../../../types';
import { BottomSheet, Card, ProgressBar, Text } from '../../ui';
import { medalArt } from './medalArt';
import { MedalDisc } from './MedalDisc';

const MIN_CELL_WIDTH = 100;

/** Earned medals count as complete even when a broken streak has since lowered their progress. */
function getCompletion({ earnedAt, progress, threshold }: Achievement): number {
  return earnedAt ? 1 : progress / threshold;
}

function MedalStatus({ medal }: { medal: Achievement }): ReactElement {
  const { t } = useTranslation();

  return (
    <Text variant="caption" className={cn('text-center text-[12px]', medal.earnedAt && 'text-success')}>
      {medal.earnedAt ? t('medals.earned') : t('medals.progress', { current: medal.progress, total: medal.threshold })}
    </Text>
  );
}

function MedalSheet({ medal, onClose }: { medal: Achievement; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = t(`medals.catalog.${medal.id}.title`);

  return (
    <BottomSheet isOpen isTitleHidden title={title} onClose={onClose}>
      <View className="items-center gap-2 pb-3">
        <MedalDisc art={medalArt[medal.id]} size={132} isLocked={!medal.earnedAt} />
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center text-muted">
          {t(`medals.catalog.${medal.id}.${medal.earnedAt ? 'praise' : 'hint'}`)}
        </Text>
        <ProgressBar label={title} value={getCompletion(medal)} max={1} className="mt-2 self-stretch" />
        <MedalStatus medal={medal} />
      </View>
    </BottomSheet>
  );
}

/** Lists the earned medals, then the locked ones, nearest first. */
export function MedalGrid({ medals }: { medals: Achievement[] }): ReactElement {
  const { t } = useTranslation();
  const columnCount = useColumnCount(MIN_CELL_WIDTH, 3);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedMedal = medals.find(({ id }) => id === selectedId);
  const sortedMedals = [...medals].sort((first, second) => getCompletion(second) - getCompletion(first));

  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {sortedMedals.map((medal) => (
        <View key={medal.id} className="p-[5px]" style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}>
          <Card onPress={() => setSelectedId(medal.id)} className="grow items-center px-1 pb-2.5">
            <MedalDisc art={medalArt[medal.id]} size={72} isLocked={!medal.earnedAt} />
            <Text variant="captionStrong" className="mt-1.5 text-center text-[14px] leading-[20px] text-foreground">
              {t(`medals.catalog.${medal.id}.title`)}
            </Text>
            <MedalStatus medal={medal} />
          </Card>
        </View>
      ))}
      {selectedMedal && <MedalSheet medal={selectedMedal} onClose={() => setSelectedId(undefined)} />}
    </View>
  );
}
