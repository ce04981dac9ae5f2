import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServerMinute } from '../../../hooks/useServerMinute';
import { useReviewInstance } from '../../../hooks/useReviews';
import type { Instance, Member } from '../../../types';
import { formatDate, formatRelativeTime } from '../../../utils/format';
import { Avatar, Badge, Button, Card, useToast } from '../../ui';
import { ProofPhoto } from '../photo/ProofPhoto';
import { SummaryRow } from '../SummaryRow';
import { getReviewErrorMessage, isInstanceOutdated } from './reviewError';

interface ReviewCardProps {
  instance: Instance;
  child: Pick<Member, 'displayName' | 'avatar'>;
  /** The family's current date. */
  today: string;
  onReject: () => void;
}

function ReviewLabels({ instance, today }: Pick<ReviewCardProps, 'instance' | 'today'>): ReactElement | null {
  const { t } = useTranslation();
  const isOtherDate = instance.date !== today;
  const isFromGallery = instance.photoSource === 'gallery';
  if (!isOtherDate && !isFromGallery && !instance.sentLate) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isOtherDate && (
        <Badge icon="calendar-outline" label={t('review.forDate', { date: formatDate(instance.date) })} />
      )}
      {instance.sentLate && <Badge tone="accent" icon="time-outline" label={t('review.sentLate')} />}
      {isFromGallery && <Badge tone="pending" icon="images-outline" label={t('review.fromGallery')} />}
    </View>
  );
}

export function ReviewCard({ instance, child, today, onReject }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const now = useServerMinute();
  const { title, stars, photoUrl, submittedAt = instance.dueAt } = instance;
  const name = child.displayName;

  const approval = useReviewInstance(instance, {
    onSuccess: () => {
      haptics.playSuccess();
      showToast(t('review.approved', { name, count: stars }));
    },
    onError: (error) => showToast(getReviewErrorMessage(error), isInstanceOutdated(error) ? 'info' : 'error'),
  });

  return (
    <Card className="gap-2.5">
      <SummaryRow
        leading={<Avatar avatar={child.avatar} size={42} />}
        title={title}
        caption={t('review.submitted', { name, time: formatRelativeTime(submittedAt, now) })}
        starCount={stars}
      />
      <ReviewLabels instance={instance} today={today} />
      {photoUrl && <ProofPhoto photoUrl={photoUrl} label={t('review.photo', { name })} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="compact"
          label={t('review.reject')}
          aria-label={t('review.rejectLabel', { title, name })}
          disabled={!isOnline || approval.isPending}
          onPress={onReject}
          className="min-w-[36%] grow"
        />
        <Button
          variant="success"
          size="compact"
          icon="checkmark"
          label={t('review.approve')}
          aria-label={t('review.approveLabel', { title, name })}
          disabled={!isOnline}
          busy={approval.isPending}
          onPress={() => approval.mutate({ decision: 'approve' })}
          className="min-w-[54%] grow"
        />
      </View>
    </Card>
  );
}
