import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { resolveArtKey } from '../../../theme';
import type { Purchase, PurchaseState } from '../../../types';
import { formatTime } from '../../../utils/format';
import { Badge, FittedText, StarCount, type BadgeTone, type IconName } from '../../ui';
import { TimelineRow } from '../timeline/TimelineRow';

const stateBadges: Record<PurchaseState, { tone: BadgeTone; icon: IconName }> = {
  bought: { tone: 'pending', icon: 'hourglass-outline' },
  delivered: { tone: 'success', icon: 'checkmark-circle' },
  refunded: { tone: 'neutral', icon: 'arrow-undo-outline' },
};

interface PurchaseRowProps {
  purchase: Purchase;
  childName?: string;
  /** The text of the state badge. Without it there is no badge. */
  stateLabel?: string;
  /** A TextButton beside the state badge. */
  action?: ReactNode;
}

export function PurchaseRow({ purchase, childName, stateLabel, action }: PurchaseRowProps): ReactElement {
  return (
    <TimelineRow
      art={resolveArtKey(purchase.icon, 'reward')}
      title={<FittedText variant="label">{purchase.title}</FittedText>}
      details={[childName, formatTime(purchase.time)]}
      trailing={<StarCount count={purchase.cost} />}
    >
      {stateLabel && (
        <View className="mt-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Badge label={stateLabel} className="self-center" {...stateBadges[purchase.state]} />
          {action}
        </View>
      )}
    </TimelineRow>
  );
}
