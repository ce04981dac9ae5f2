import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveArtKey, useIsNarrowLayout, type ArtKey } from '../../../theme';
import type { StarTransaction } from '../../../types';
import { formatNumber, formatTime } from '../../../utils/format';
import { FittedText, StarCount, Text } from '../../ui';
import { TimelineRow } from '../timeline/TimelineRow';

function getTransactionArt({ kind, icon }: StarTransaction): ArtKey {
  if (kind === 'bonus') return 'glowing-star';
  if (kind === 'penalty') return 'rain';
  return resolveArtKey(icon, kind === 'task' || kind === 'reversal' ? 'task' : 'reward');
}

export function TransactionRow({ transaction }: { transaction: StarTransaction }): ReactElement {
  const { t } = useTranslation();
  const { kind, title, reason, parentName, amount, balanceAfter, time } = transaction;
  const isNarrow = useIsNarrowLayout();
  const balance = (
    <Text variant="caption">{t('feed.history.balanceAfter', { balance: formatNumber(balanceAfter) })}</Text>
  );

  return (
    <TimelineRow
      art={getTransactionArt(transaction)}
      title={<FittedText variant="label">{title ?? reason ?? ''}</FittedText>}
      details={[t(`feed.history.kind.${kind}`), parentName, formatTime(time)]}
      trailing={
        <>
          <StarCount count={amount} signed />
          {!isNarrow && balance}
        </>
      }
    >
      {isNarrow && balance}
    </TimelineRow>
  );
}
