import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { i18n } from '../../../i18n';
import type { ApiErrorCode } from '../../../services/apiError';
import { dismissRefusal, useSubmissionQueueStore, type Refusal } from '../../../stores/submissionQueueStore';
import { resolveArtKey } from '../../../theme';
import type { ChildNotice } from './NoticeCard';

const reasonsByCode: Partial<Record<ApiErrorCode, 'removed' | 'closed' | 'photo'>> = {
  not_found: 'removed',
  invalid_state: 'closed',
  photo_required: 'photo',
  unsupported_image: 'photo',
  payload_too_large: 'photo',
};

function buildRefusalNotice({ instance: { id, title, icon }, code }: Refusal): ChildNotice {
  const onDismiss = (): void => void dismissRefusal(id);

  if (code === 'already_claimed') {
    return {
      id,
      tone: 'success',
      art: 'heart',
      title: i18n.t('child.shared.lateTitle'),
      message: i18n.t('child.shared.lateMessage', { title }),
      onDismiss,
    };
  }
  return {
    id,
    tone: 'warning',
    art: resolveArtKey(icon, 'task'),
    title: i18n.t('child.refusal.title', { title }),
    message: i18n.t(`child.refusal.${reasonsByCode[code] ?? 'other'}`),
    onDismiss,
  };
}

/** A notice per submission of the open profile that the server refused. Its `id` is the instance's. */
export function useRefusalNotices(): ChildNotice[] {
  const childId = useActiveProfile().id;
  const refusals = useSubmissionQueueStore((state) => state.refusals);
  return refusals.filter(({ instance }) => instance.childId === childId).map(buildRefusalNotice);
}
