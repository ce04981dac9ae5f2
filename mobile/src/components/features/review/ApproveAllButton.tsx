import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device/DeviceContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useApproveSubmissions } from '../../../hooks/useReviews';
import type { ChildToday, Instance } from '../../../types';
import { LIMITS } from '../../../utils/limits';
import { TextButton, useConfirm, useToast } from '../../ui';
import { getReviewErrorMessage } from './reviewError';

interface ApproveAllButtonProps {
  /** The loaded part of the Review Queue. */
  instances: Instance[];
  summaries: ChildToday[];
}

/** Approves what was listed when it was pressed, and so nothing that arrives while its dialog is open. */
export function ApproveAllButton({ instances, summaries }: ApproveAllButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const batch = instances.slice(0, LIMITS.batchApproval.max);

  const approval = useApproveSubmissions({
    onSuccess: (approvedCount, totalCount) => {
      if (approvedCount > 0) haptics.playSuccess();
      if (approvedCount === totalCount) showToast(t('review.approveAll.approved', { count: approvedCount }));
      else showToast(t('review.approveAll.partlyApproved', { approvedCount, totalCount }), 'info');
    },
    onError: (error) => showToast(getReviewErrorMessage(error), 'error'),
  });

  function formatPayout({ id, displayName: name }: ChildToday): string[] {
    const count = batch.reduce((sum, { childId, stars }) => (childId === id ? sum + stars : sum), 0);
    return count > 0 ? [t('review.approveAll.payout', { name, count })] : [];
  }

  async function confirmApproval(): Promise<void> {
    const isConfirmed = await confirm({
      art: 'check',
      title: t('review.approveAll.title', { count: batch.length }),
      message: summaries.flatMap(formatPayout).join('\n'),
      confirmLabel: t('review.approveAll.confirm'),
    });
    if (isConfirmed) approval.mutate(batch);
  }

  // Hidden but mounted, because unmounting would dismiss an open dialog when the queue gets shorter.
  if (batch.length < 2) return null;
  return (
    <TextButton
      label={t('review.approveAll.action', { count: batch.length })}
      disabled={!isOnline}
      busy={approval.isPending}
      onPress={confirmApproval}
    />
  );
}
