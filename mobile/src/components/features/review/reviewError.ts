import { i18n } from '../../../i18n';
import { hasErrorCode } from '../../../services/apiError';
import { getErrorMessage } from '../../../utils/errors';

/** True if another parent has reviewed the submission, which the child may have replaced since. */
export function isAlreadyReviewed(error: Error): boolean {
  return hasErrorCode(error, 'invalid_state');
}

export function getReviewErrorMessage(error: Error): string {
  if (isAlreadyReviewed(error)) return i18n.t('review.alreadyReviewed');
  if (hasErrorCode(error, 'network')) return i18n.t('review.needsConnection');
  return getErrorMessage(error);
}
