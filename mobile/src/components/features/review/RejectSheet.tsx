import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useReviewInstance } from '../../../hooks/useReviews';
import type { Instance } from '../../../types';
import { showServerError } from '../../../utils/errors';
import { LIMITS } from '../../../utils/limits';
import { createTextRule } from '../../../utils/validation';
import { BottomSheet, Button, Text, useToast } from '../../ui';
import { FormError, FormTextField } from '../form';
import { getReviewErrorMessage, isAlreadyReviewed } from './reviewError';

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
  const confirmDiscard = useConfirmDiscard();
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { note: '' } });

  const rejection = useReviewInstance(instance, {
    onSuccess: () => {
      onClose();
      showToast(t('review.rejected', { name }), 'info');
    },
    onError: (error) => {
      if (!isAlreadyReviewed(error)) return showServerError(form, error);
      onClose();
      showToast(getReviewErrorMessage(error), 'info');
    },
  });
  const submit = form.handleSubmit(({ note }) => rejection.mutate({ decision: 'reject', note: note || undefined }));

  async function handleClose(): Promise<void> {
    if (form.getValues('note').trim() === '' || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      isOpen
      onClose={handleClose}
      title={t('review.rejectTitle')}
      footer={<Button label={t('review.sendBack')} busy={rejection.isPending} onPress={submit} />}
    >
      <Text className="text-muted">{t('review.rejectMessage', { name, title: instance.title })}</Text>
      <FormTextField
        control={form.control}
        name="note"
        label={t('review.note')}
        placeholder={t('review.notePlaceholder')}
        characterLimit={LIMITS.reviewNote.max}
        multiline
      />
      <FormError control={form.control} />
    </BottomSheet>
  );
}
