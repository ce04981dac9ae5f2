import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimezoneList } from '../../components/features/settings/TimezoneList';
import { Screen, ScreenHeader } from '../../components/layout';
import { Notice } from '../../components/ui';
import { useHardwareBack } from '../../hooks/useHardwareBack';

interface SetupTimezoneProps {
  refusedTimezone: string;
  onSelect: (timezone: string) => void;
  onBack: () => void;
}

/** Asks for a time zone after the server has refused the phone's, which need not be an IANA name. */
export function SetupTimezone({ refusedTimezone, onSelect, onBack }: SetupTimezoneProps): ReactElement {
  const { t } = useTranslation();
  useHardwareBack(onBack);

  return (
    <Screen scrollable={false} header={<ScreenHeader title={t('settings.timezone.title')} onBack={onBack} />}>
      <Notice icon="globe-outline" message={t('auth.setup.timezoneRefused')} />
      <TimezoneList value={refusedTimezone} onSelect={onSelect} />
    </Screen>
  );
}
