import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../layout';
import { Notice } from '../../ui';
import { TimezoneList } from '../settings/TimezoneList';

interface TimezoneStepProps {
  refusedTimezone: string;
  onSelect: (timezone: string) => void;
}

/** Asks for a time zone after the server has refused the phone's, which need not be an IANA name. */
export function TimezoneStep({ refusedTimezone, onSelect }: TimezoneStepProps): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();

  return (
    <Screen scrollable={false} header={<ScreenHeader title={t('settings.timezone.title')} onBack={goBack} />}>
      <Notice icon="globe-outline" message={t('auth.setup.timezoneRefused')} />
      <TimezoneList value={refusedTimezone} onSelect={onSelect} />
    </Screen>
  );
}
