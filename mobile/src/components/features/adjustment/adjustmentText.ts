import { i18n } from '../../../i18n';
import type { AdjustmentKind, AdjustmentResult, Member } from '../../../types';

interface AdjustmentPreview {
  actionLabel: string;
  canApply: boolean;
  /** Present when a penalty exceeds the balance. */
  cappedMessage?: string;
}

/** Predicts the outcome from the last known balance. The server applies the cap. */
export function previewAdjustment(child: Member, kind: AdjustmentKind, amount: number): AdjustmentPreview {
  const { displayName: name, starBalance } = child;
  if (kind === 'bonus') {
    return { actionLabel: i18n.t('adjustment.give', { count: amount }), canApply: true };
  }
  if (amount <= starBalance) {
    return { actionLabel: i18n.t('adjustment.take', { count: amount }), canApply: true };
  }
  return {
    actionLabel: i18n.t('adjustment.take', { count: starBalance }),
    canApply: starBalance > 0,
    cappedMessage: i18n.t('adjustment.cappedPreview', { name, count: starBalance }),
  };
}

export function describeAdjustmentResult(name: string, kind: AdjustmentKind, result: AdjustmentResult): string {
  const values = { name, count: result.appliedAmount };
  if (kind === 'bonus') return i18n.t('adjustment.given', values);
  return i18n.t(result.capped ? 'adjustment.cappedResult' : 'adjustment.taken', values);
}
