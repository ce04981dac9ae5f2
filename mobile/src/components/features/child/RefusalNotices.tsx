import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../../hooks/useActiveProfile';
import type { ApiErrorCode } from '../../../services/apiError';
import { dismissRefusal, useSubmissionQueueStore, type Refusal } from '../../../stores/submissionQueueStore';
import { Notice, TextButton } from '../../ui';

const reasonsByCode: Partial<Record<ApiErrorCode, 'removed' | 'closed' | 'photo'>> = {
  not_found: 'removed',
  invalid_state: 'closed',
  photo_required: 'photo',
  unsupported_image: 'photo',
  payload_too_large: 'photo',
};

function RefusalNotice({ instance: { id, title }, code }: Refusal): ReactElement {
  const { t } = useTranslation();
  const action = <TextButton label={t('child.refusal.dismiss')} onPress={() => dismissRefusal(id)} />;

  if (code === 'already_claimed') {
    return (
      <Notice
        tone="success"
        icon="heart"
        title={t('child.shared.lateTitle')}
        message={t('child.shared.lateMessage', { title })}
        action={action}
      />
    );
  }
  return (
    <Notice
      title={t('child.refusal.title', { title })}
      message={t(`child.refusal.${reasonsByCode[code] ?? 'other'}`)}
      action={action}
    />
  );
}

/** The open profile's submissions that the server refused, or only that of `instanceId`. */
export function RefusalNotices({ instanceId }: { instanceId?: string }): ReactElement[] {
  const childId = useActiveProfile().id;
  const refusals = useSubmissionQueueStore((state) => state.refusals);

  return refusals
    .filter(({ instance }) => instance.childId === childId && (!instanceId || instance.id === instanceId))
    .map((refusal) => <RefusalNotice key={refusal.instance.id} {...refusal} />);
}
