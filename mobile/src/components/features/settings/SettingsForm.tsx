import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, ScreenHeader } from '../../layout';
import { ConnectionBanner } from '../ConnectionBanner';

interface SettingsFormProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that is opened from Settings and saves to the server. */
export function SettingsForm({ title, footer, children }: SettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FormScreen header={<ScreenHeader title={title} onBack={navigation.goBack} />} footer={footer}>
      <ConnectionBanner message={t('settings.offline')} />
      {children}
    </FormScreen>
  );
}
