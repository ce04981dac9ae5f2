import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/features/QueryView';
import { ReminderSettings } from '../../components/features/reminder/ReminderSettings';
import { SettingsForm } from '../../components/features/settings/SettingsForm';
import { SettingsSwitchRow } from '../../components/features/settings/SettingsSwitchRow';
import { ListGroup, SectionHeader, SkeletonList, useToast } from '../../components/ui';
import { ACCOUNT_QUERY_KEY, useAccount } from '../../hooks/useAccount';
import { useApiMutation } from '../../hooks/useApiMutation';
import { updateNotificationSettings } from '../../services/account';
import { queryClient } from '../../services/queryClient';
import type { Account } from '../../types';
import { getErrorMessage } from '../../utils/errors';

function ReviewEmailSetting({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const update = useApiMutation({
    mutationFn: updateNotificationSettings,
    onSuccess: (savedAccount) => queryClient.setQueryData(['parent', ...ACCOUNT_QUERY_KEY], savedAccount),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return (
    <ListGroup>
      <SettingsSwitchRow
        art="envelope"
        label={t('settings.notifications.reviewEmails')}
        description={t('settings.notifications.reviewEmailsHint', { email: account.email })}
        value={update.isPending ? update.variables.reviewEmails : account.reviewEmails}
        disabled={update.isPending}
        onChange={(reviewEmails) => update.mutate({ reviewEmails })}
      />
    </ListGroup>
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const accountQuery = useAccount();

  return (
    <SettingsForm title={t('settings.notifications.title')}>
      <SectionHeader size="small" title={t('settings.notifications.forYou')} />
      <QueryView query={accountQuery} size="compact" skeleton={<SkeletonList rowCount={1} />}>
        {(account) => <ReviewEmailSetting account={account} />}
      </QueryView>
      <ReminderSettings />
    </SettingsForm>
  );
}
