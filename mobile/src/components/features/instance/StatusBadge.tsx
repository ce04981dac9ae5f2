import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InstanceStatus } from '../../../utils/instanceStatus';
import { Badge, type BadgeTone, type IconName } from '../../ui';

const appearances: Record<InstanceStatus, { tone: BadgeTone; icon: IconName }> = {
  open: { tone: 'neutral', icon: 'ellipse-outline' },
  overdue: { tone: 'warning', icon: 'alarm-outline' },
  queued: { tone: 'neutral', icon: 'cloud-offline-outline' },
  pending: { tone: 'pending', icon: 'hourglass-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'error', icon: 'refresh' },
  finallyRejected: { tone: 'neutral', icon: 'close-circle-outline' },
  missed: { tone: 'neutral', icon: 'moon-outline' },
  excused: { tone: 'neutral', icon: 'umbrella-outline' },
  claimed: { tone: 'neutral', icon: 'people-outline' },
  unclaimed: { tone: 'neutral', icon: 'moon-outline' },
};

export function StatusBadge({ status, className }: { status: InstanceStatus; className?: string }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`child.status.${status}`)} className={className} {...appearances[status]} />;
}
