import { i18n } from '../../../i18n';
import { hasErrorCode } from '../../../services/apiError';
import { getErrorMessage } from '../../../utils/errors';

/** True if the instance has been reviewed, withdrawn, resubmitted or deleted since it was fetched. */
export function isInstanceOutdated(error: Error): boolean {
  return hasErrorCode(error, 'invalid_state', 'not_found');
}

export function getReviewErrorMessage(error: Error): string {
  if (isInstanceOutdated(error)) return i18n.t('review.outdated');
  if (hasErrorCode(error, 'network')) return i18n.t('review.needsConnection');
  return getErrorMessage(error);
}
