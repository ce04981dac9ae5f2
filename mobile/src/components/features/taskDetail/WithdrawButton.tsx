import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFamily } from '../../../hooks/useActiveProfile';
import { enqueueWithdrawal } from '../../../stores/submissionQueueStore';
import type { Instance } from '../../../types';
import { TextButton, useConfirm } from '../../ui';

/** Takes back a queued or pending submission. It goes through the queue, so it never waits for the network. */
export function WithdrawButton({ instance }: { instance: Instance }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const familyId = useFamily().id;

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      art: 'hourglass',
      title: t('undo.withdraw.title'),
      message: t(instance.photoRequired ? 'undo.withdraw.photoMessage' : 'undo.withdraw.message'),
      confirmLabel: t('undo.withdraw.confirm'),
    });
    if (isConfirmed) await enqueueWithdrawal(familyId, instance);
  }

  return <TextButton icon="arrow-undo" label={t('undo.withdraw.action')} onPress={confirmWithdrawal} />;
}
