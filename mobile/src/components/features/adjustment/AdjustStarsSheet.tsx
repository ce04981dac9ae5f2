import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDevice } from '../../../device/DeviceContext';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useChildren } from '../../../hooks/useMe';
import { createAdjustment } from '../../../services/adjustments';
import type { AdjustmentInput } from '../../../types';
import { showServerError } from '../../../utils/errors';
import { LIMITS } from '../../../utils/limits';
import { createTextRule } from '../../../utils/validation';
import { BottomSheet, Notice, SegmentedControl, Stepper, useToast } from '../../ui';
import { ConnectionBanner } from '../ConnectionBanner';
import { FormSubmit, FormTextField } from '../form';
import { ChildChips } from '../member/ChildChips';
import { describeAdjustmentResult, previewAdjustment } from './adjustmentText';

const KINDS = ['bonus', 'penalty'] as const;
const DEFAULT_AMOUNT = 5;

const adjustmentSchema = z.object({
  childId: z.string(),
  kind: z.enum(KINDS),
  amount: z.number(),
  reason: createTextRule(LIMITS.adjustmentReason),
});

interface AdjustStarsSheetProps {
  initialChildId: string;
  onClose: () => void;
}

/** Open while it is mounted. */
export function AdjustStarsSheet({ initialChildId, onClose }: AdjustStarsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const children = useChildren();
  const form = useForm<AdjustmentInput>({
    resolver: zodResolver(adjustmentSchema),
    defaultValues: { childId: initialChildId, kind: 'bonus', amount: DEFAULT_AMOUNT, reason: '' },
  });
  const [childId, kind, amount] = useWatch({ control: form.control, name: ['childId', 'kind', 'amount'] });
  const child = children.find(({ id }) => id === childId);
  const preview = child && previewAdjustment(child, kind, amount);

  const adjustment = useApiMutation({
    mutationFn: createAdjustment,
    topics: ['stars'],
    onSuccess: (result, input) => {
      const name = children.find(({ id }) => id === input.childId)?.displayName ?? '';
      haptics.playSuccess();
      onClose();
      showToast(describeAdjustmentResult(name, input.kind, result), result.capped ? 'info' : 'success');
    },
    onError: (error) => showServerError(form, error),
  });
  const submit = form.handleSubmit((input) => adjustment.mutate(input));

  async function handleClose(): Promise<void> {
    if (form.getValues('reason').trim() === '' || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      isOpen
      onClose={handleClose}
      title={t('adjustment.title')}
      footer={
        <FormSubmit
          control={form.control}
          label={preview?.actionLabel ?? t('adjustment.title')}
          disabled={!preview?.canApply}
          busy={adjustment.isPending}
          onPress={submit}
        />
      }
    >
      <ConnectionBanner message={t('parentHome.offlineForm')} />
      <ChildChips value={childId} onChange={(id) => form.setValue('childId', id)} />
      <SegmentedControl
        label={t('adjustment.kind')}
        options={KINDS.map((value) => ({ value, label: t(`adjustment.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value)}
      />
      <Stepper
        size="large"
        hasStar
        label={t('adjustment.amount')}
        {...LIMITS.adjustmentAmount}
        value={amount}
        onChange={(value) => form.setValue('amount', value)}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('adjustment.reason')}
        placeholder={t(`adjustment.reasonPlaceholders.${kind}`)}
        returnKeyType="done"
      />
      {preview?.cappedMessage && <Notice message={preview.cappedMessage} />}
    </BottomSheet>
  );
}
