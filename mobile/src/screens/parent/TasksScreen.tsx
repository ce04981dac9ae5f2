import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { ProfileButton } from '../../components/features/ProfileButton';
import { Screen, ScreenHeader } from '../../components/layout';

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('shell.tabs.tasks')} right={<ProfileButton />} />}>
      <ConnectionBanner />
    </Screen>
  );
}
