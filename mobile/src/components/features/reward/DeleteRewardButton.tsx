import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteReward } from '../../../hooks/useRewards';
import { resolveArtKey } from '../../../theme';
import type { Reward } from '../../../types';
import { DeleteButton } from '../form';

export function DeleteRewardButton({ reward, onDeleted }: { reward: Reward; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <DeleteButton
      id={reward.id}
      label={t('rewards.editor.delete')}
      confirmation={{
        art: resolveArtKey(reward.icon, 'reward'),
        title: t('rewards.editor.deleteTitle', { title: reward.title }),
        message: t('rewards.editor.deleteMessage'),
      }}
      deletion={useDeleteReward()}
      onDeleted={onDeleted}
    />
  );
}
