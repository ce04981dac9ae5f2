import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Achievement } from '../../../types';
import { BottomSheet, ProgressBar, Text } from '../../ui';
import { medalArt } from './medalArt';
import { getMedalCompletion } from './medalCompletion';
import { MedalDisc } from './MedalDisc';
import { MedalStatus } from './MedalStatus';

export function MedalSheet({ medal, onClose }: { medal: Achievement; onClose: () => void }): ReactElement {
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
        <ProgressBar label={title} value={getMedalCompletion(medal)} max={1} className="mt-2 self-stretch" />
        <MedalStatus medal={medal} />
      </View>
    </BottomSheet>
  );
}
