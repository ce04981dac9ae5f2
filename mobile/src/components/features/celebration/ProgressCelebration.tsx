import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useNextCelebration } from '../../../hooks/useNextCelebration';
import { recordSeenCelebration } from '../../../stores/celebrationStore';
import { medalArt } from '../medal/medalArt';
import { Celebration } from './Celebration';

/** Celebrates the open child's new medals and level, one at a time. */
export function ProgressCelebration(): ReactElement | null {
  const { t } = useTranslation();
  const child = useActiveProfile();
  const celebration = useNextCelebration(child.id);
  if (!celebration) return null;

  const {
    achievementIds: [medalId],
    level = child.level,
  } = celebration;
  const title = medalId ? t(`medals.catalog.${medalId}.title`) : t('medals.level', { level });
  const praise = medalId ? t(`medals.catalog.${medalId}.praise`) : t('medals.celebration.levelPraise');

  return (
    <Celebration
      key={medalId ?? level}
      art={medalId ? medalArt[medalId] : 'rocket'}
      caption={t(medalId ? 'medals.celebration.newMedal' : 'medals.celebration.newLevel')}
      title={t('medals.celebration.title', { title })}
      message={t('medals.celebration.message', { praise, name: child.displayName })}
      onDismiss={() => recordSeenCelebration(child.id, celebration)}
    />
  );
}
