import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { SignOutButton } from '../../components/features/SignOutButton';
import { Screen, ScreenHeader } from '../../components/layout';
import { Button, EmptyState, Notice, useConfirm } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { updateCachedMe, useMe } from '../../hooks/useMe';
import { deleteJoinRequest } from '../../services/membership';
import type { OwnJoinRequest } from '../../types';
import { getErrorMessage } from '../../utils/errors';

// An account without a family receives no live events.
const POLL_INTERVAL_MS = 4000;

interface JoinRequestScreenProps {
  request: OwnJoinRequest;
  onDismiss: () => void;
}

/** Waits for a parent's answer. An approval changes the flow; a request that disappears otherwise was declined. */
export function JoinRequestScreen({ request, onDismiss }: JoinRequestScreenProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const meQuery = useMe({ refetchInterval: POLL_INTERVAL_MS });
  const withdrawal = useApiMutation({
    mutationFn: deleteJoinRequest,
    topics: ['family'],
    onSuccess: () => {
      updateCachedMe({ joinRequest: undefined });
      onDismiss();
    },
  });
  const { familyName } = request;
  const header = <ScreenHeader right={<SignOutButton />} />;

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('join.waiting.withdrawTitle'),
      message: t('join.waiting.withdrawMessage'),
      confirmLabel: t('join.waiting.withdrawConfirm'),
      cancelLabel: t('join.waiting.keepWaiting'),
      destructive: true,
    });
    if (isConfirmed) withdrawal.mutate(request.id);
  }

  if (!meQuery.data?.joinRequest && !withdrawal.isPending) {
    return (
      <Screen header={header} footer={<Button label={t('join.declined.restart')} onPress={onDismiss} />}>
        <EmptyState art="cloud" title={t('join.declined.title')} message={t('join.declined.message', { familyName })} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      onRefresh={meQuery.refetch}
      footer={
        <>
          {withdrawal.isError && <Notice tone="error" message={getErrorMessage(withdrawal.error)} />}
          <Button
            variant="secondary"
            label={t('join.waiting.withdraw')}
            busy={withdrawal.isPending}
            onPress={confirmWithdrawal}
          />
        </>
      }
    >
      <ConnectionBanner />
      <EmptyState art="hourglass" title={t('join.waiting.title')} message={t('join.waiting.message', { familyName })} />
    </Screen>
  );
}
