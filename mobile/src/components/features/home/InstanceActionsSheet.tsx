import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../hooks/useIsOnline';
import type { RequestOptions } from '../../../services/client';
import { markInstanceDone, reviewInstance, undoReview } from '../../../services/reviews';
import type { Instance } from '../../../types';
import type { DayEntry } from '../../../utils/childDay';
import { BottomSheet, Button, Text } from '../../ui';
import { ConnectionBanner } from '../ConnectionBanner';
import { InstanceRow } from '../instance/InstanceRow';
import { ProofPhoto } from '../photo/ProofPhoto';
import { ExcuseAction } from './ExcuseAction';
import { InstanceAction } from './InstanceAction';

interface InstanceActionsSheetProps extends DayEntry {
  childName: string;
  /** The family's current date. */
  today: string;
  onReject: () => void;
  onClose: () => void;
}

/** What a parent can do with one instance. Open while it is mounted. */
export function InstanceActionsSheet({
  instance,
  status,
  childName: name,
  today,
  onReject,
  onClose,
}: InstanceActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, state, photoUrl, claimedBy, submittedAt, reviewedAt, reviewDate } = instance;
  const values = { name, count: instance.stars };
  const isUndoable = (state === 'approved' || (state === 'rejected' && !claimedBy)) && reviewDate === today;

  function sendApproval(options: RequestOptions): Promise<Instance> {
    if (state !== 'pending') return markInstanceDone(id, options);
    return reviewInstance(id, { decision: 'approve', expectedSubmittedAt: submittedAt }, options);
  }

  return (
    <BottomSheet isOpen onClose={onClose} title={name}>
      <InstanceRow instance={instance} status={status} today={today}>
        {photoUrl && <ProofPhoto photoUrl={photoUrl} label={t('review.photo', { name })} />}
      </InstanceRow>
      <ConnectionBanner message={t('review.offline')} />
      {state !== 'approved' && !claimedBy && (
        <InstanceAction
          variant="success"
          icon="checkmark"
          label={t(state === 'pending' ? 'review.approve' : 'review.markDone')}
          hint={t('review.markDoneHint', values)}
          successMessage={t('review.approved', values)}
          sendRequest={sendApproval}
          onClose={onClose}
        />
      )}
      {state === 'pending' && (
        <Button variant="secondary" label={t('review.reject')} disabled={!isOnline} onPress={onReject} />
      )}
      {isUndoable && (
        <InstanceAction
          variant="secondary"
          icon="arrow-undo"
          label={t(`undo.${state}.action`)}
          hint={t(`undo.${state}.hint`, values)}
          successMessage={t(`undo.${state}.done`)}
          insufficientBalanceMessage={t('undo.spent', values)}
          sendRequest={(options) => undoReview(id, { expectedReviewedAt: reviewedAt }, options)}
          onClose={onClose}
        />
      )}
      <ExcuseAction instance={instance} today={today} onClose={onClose} />
      {state === 'approved' && !isUndoable && (
        <Text variant="caption" className="text-center">
          {t('undo.expired')}
        </Text>
      )}
    </BottomSheet>
  );
}
