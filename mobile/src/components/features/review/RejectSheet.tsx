import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useFamilyTime } from '../../../hooks/useFamilyTime';
import { useReviewInstance } from '../../../hooks/useReviews';
import type { Instance } from '../../../types';
import { showServerError } from '../../../utils/errors';
import { isOptional } from '../../../utils/instanceStatus';
import { LIMITS } from '../../../utils/limits';
import { createTextRule } from '../../../utils/validation';
import { BottomSheet, Button, Notice, Text, useToast } from '../../ui';
import { ConnectionBanner } from '../ConnectionBanner';
import { FormError, FormTextField } from '../form';
import { getReviewErrorMessage, isInstanceOutdated } from './reviewError';

// From then on, a child may have no time left to try again before the day closes.
const EVENING_START = '18:00';

const rejectionSchema = z.object({ note: createTextRule(LIMITS.reviewNote) });

interface RejectSheetProps {
  instance: Instance;
  childName: string;
  onClose: () => void;
}

/** Open while it is mounted. */
export function RejectSheet({ instance, childName: name, onClose }: RejectSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const familyTime = useFamilyTime();
  const offersExcuse = familyTime !== undefined && familyTime >= EVENING_START && !isOptional(instance);
  const confirmDiscard = useConfirmDiscard();
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { note: '' } });

  const rejection = useReviewInstance(instance, {
    onSuccess: ({ excuse }) => {
      onClose();
      showToast(excuse ? t('daysOff.excused', { title: instance.title }) : t('review.rejected', { name }), 'info');
    },
    onError: (error) => {
      if (!isInstanceOutdated(error)) return showServerError(form, error);
      onClose();
      showToast(getReviewErrorMessage(error), 'info');
    },
  });

  function renderDecision(decision: 'reject' | 'excuse', label: string): ReactElement {
    const isChosen = rejection.variables?.decision === decision;
    return (
      <Button
        label={label}
        variant={decision === 'reject' ? 'primary' : 'secondary'}
        busy={rejection.isPending && isChosen}
        disabled={rejection.isPending && !isChosen}
        onPress={form.handleSubmit(({ note }) => rejection.mutate({ decision, note: note || undefined }))}
      />
    );
  }

  async function handleClose(): Promise<void> {
    if (form.getValues('note').trim() === '' || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      isOpen
      onClose={handleClose}
      title={t('review.rejectTitle')}
      footer={
        <>
          <FormError control={form.control} />
          {renderDecision('reject', t('review.sendBack'))}
        </>
      }
    >
      <ConnectionBanner message={t('review.offline')} />
      <Text className="text-muted">{t('review.rejectMessage', { name, title: instance.title })}</Text>
      <FormTextField
        control={form.control}
        name="note"
        label={t('review.note')}
        placeholder={t('review.notePlaceholder')}
        characterLimit={LIMITS.reviewNote.max}
        multiline
      />
      {offersExcuse && (
        <>
          <Notice icon="moon" message={t('daysOff.eveningHint', { name })} />
          {renderDecision('excuse', t('daysOff.excuseInstead'))}
        </>
      )}
    </BottomSheet>
  );
}
