import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useMembers } from '../../../hooks/useMe';
import { resolveArtKey, useHasLargeText, type ArtKey } from '../../../theme';
import type { DayEntry } from '../../../utils/childDay';
import { formatDate } from '../../../utils/format';
import type { InstanceStatus } from '../../../utils/instanceStatus';
import { ArtTile, Card, FittedText, Text } from '../../ui';

type ShownStatus = Exclude<InstanceStatus, 'open'>;

/** `art` is replaced by the reviewer's avatar where `isReview`. */
const appearances: Record<ShownStatus, { frame?: string; caption?: string; art: ArtKey; isReview?: true }> = {
  overdue: { caption: 'text-star', art: 'bell' },
  queued: { art: 'cloud' },
  pending: { frame: 'bg-pending-soft', caption: 'text-pending', art: 'hourglass' },
  approved: { frame: 'bg-success-soft', caption: 'text-success', art: 'party', isReview: true },
  rejected: { frame: 'border-error-border bg-error-soft', caption: 'text-error', art: 'target', isReview: true },
  finallyRejected: { art: 'cloud', isReview: true },
  missed: { art: 'sun' },
  excused: { art: 'beach', isReview: true },
  claimed: { art: 'heart' },
  unclaimed: { art: 'sun' },
};

interface TaskStatusCardProps extends DayEntry {
  status: ShownStatus;
  /** The family's current date. */
  today: string;
}

export function TaskStatusCard({ instance, status, today }: TaskStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const members = useMembers();
  const reviewer = members.find(({ id }) => id === instance.reviewedBy);
  const sibling = members.find(({ id }) => id === instance.claimedBy)?.displayName ?? t('child.shared.aSibling');
  const appearance = appearances[status];
  const values = { name: reviewer?.displayName ?? t('child.task.aParent'), count: instance.stars, sibling };
  const note = appearance.isReview ? instance.reviewNote : undefined;
  const caption = status === 'rejected' ? t('child.task.rejected.caption', values) : t(`child.status.${status}`);

  function getMessage(): string {
    if (status === 'approved' && !instance.reviewedBy) return t('review.automatic.childMessage');
    if (status !== 'rejected') return t(`child.task.${status}.message`, values);
    return instance.lastSubmitDate === today
      ? t('child.task.rejected.untilToday')
      : t('child.task.rejected.untilDate', { date: formatDate(instance.lastSubmitDate) });
  }

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(caption);
  }, [caption]);

  return (
    <Card className={cn('p-3.5', hasLargeText ? 'gap-1' : 'flex-row items-center gap-3', appearance.frame)}>
      <ArtTile
        name={appearance.isReview && reviewer ? resolveArtKey(reviewer.avatar, 'avatar') : appearance.art}
        size={44}
        shape="circle"
      />
      <View accessible role="status" className={cn(!hasLargeText && 'flex-1')}>
        <Text variant="captionStrong" className={appearance.caption}>
          {caption}
        </Text>
        <FittedText variant="rowTitle">{note || t(`child.task.${status}.title`, values)}</FittedText>
        <Text variant="caption">{getMessage()}</Text>
      </View>
    </Card>
  );
}
