import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren } from '../../../hooks/useMe';
import { resolveArtKey } from '../../../theme';
import type { Reward } from '../../../types';
import { formatList } from '../../../utils/format';
import { ArtTile, Badge, Card } from '../../ui';
import { SummaryRow } from '../SummaryRow';
import { formatStock } from './formatStock';

export function RewardRow({ reward, onPress }: { reward: Reward; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { icon, title, cost, stock, handover, childIds } = reward;
  const children = useChildren().filter(({ id }) => childIds?.includes(id));
  const names = formatList(children.map(({ displayName }) => displayName));

  return (
    <Card onPress={onPress} className="mb-2.5 pr-3.5">
      <SummaryRow
        leading={<ArtTile name={resolveArtKey(icon, 'reward')} muted={stock === 0} />}
        title={title}
        starCount={cost}
        badges={
          <>
            <Badge
              label={stock === null ? t('rewards.noStockLimit') : formatStock(stock)}
              tone={stock === 0 ? 'error' : 'neutral'}
            />
            {handover && <Badge icon="hand-left-outline" label={t('rewards.needsHandover')} />}
            {childIds && <Badge tone="pending" icon="person-outline" label={t('rewardChildren.only', { names })} />}
          </>
        }
      />
    </Card>
  );
}
