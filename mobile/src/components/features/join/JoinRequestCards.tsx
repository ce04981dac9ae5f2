import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { approveJoinRequest, deleteJoinRequest, fetchJoinRequests } from '../../../services/membership';
import type { JoinRequest } from '../../../types';
import { getErrorMessage } from '../../../utils/errors';
import { Avatar, Button, ButtonRow, Card, FittedText, Text, useConfirm, useToast } from '../../ui';

function JoinRequestCard({ request }: { request: JoinRequest }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { displayName: name, email } = request;
  const approval = useApiMutation({
    mutationFn: approveJoinRequest,
    topics: ['family'],
    onSuccess: () => showToast(t('join.request.approved', { name })),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const rejection = useApiMutation({
    mutationFn: deleteJoinRequest,
    topics: ['family'],
    onSuccess: () => showToast(t('join.request.declined'), 'info'),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  async function confirmApproval(): Promise<void> {
    const isConfirmed = await confirm({
      art: 'key',
      title: t('join.request.confirmTitle', { name }),
      message: t('join.request.confirmMessage', { email }),
      confirmLabel: t('join.request.confirm'),
    });
    if (isConfirmed) approval.mutate(request.id);
  }

  return (
    <Card className="gap-3 border-info-border bg-info-soft">
      <View className="flex-row items-center gap-3">
        <Avatar avatar={request.avatar} />
        <View className="flex-1">
          <FittedText variant="rowTitle">{t('join.request.title', { name })}</FittedText>
          <Text variant="caption">{email}</Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          size="compact"
          variant="secondary"
          label={t('join.request.decline')}
          aria-label={t('join.request.declineLabel', { name })}
          busy={rejection.isPending}
          onPress={() => rejection.mutate(request.id)}
        />
        <Button
          size="compact"
          variant="success"
          icon="checkmark"
          label={t('join.request.approve')}
          aria-label={t('join.request.approveLabel', { name })}
          busy={approval.isPending}
          onPress={confirmApproval}
        />
      </ButtonRow>
    </Card>
  );
}

/** One card for each parent who waits for approval, and nothing otherwise. */
export function JoinRequestCards(): ReactElement[] {
  const { data: requests = [] } = useApiQuery({
    queryKey: ['joinRequests'],
    topics: ['family'],
    queryFn: fetchJoinRequests,
  });
  return requests.map((request) => <JoinRequestCard key={request.id} request={request} />);
}
