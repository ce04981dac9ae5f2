import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { FormIntro, FormSubmit } from '../../components/features/form';
import { ResetEmailField, useResetEmailForm } from '../../components/features/password/ResetEmailForm';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { Card } from '../../components/ui';
import type { AuthScreenProps } from '../../navigation/types';

export function ForgotPasswordScreen({ navigation, route }: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const form = useResetEmailForm(route.params.email, (email) => navigation.navigate('ResetPassword', { email }));

  return (
    <FormScreen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={<FormSubmit {...form} label={t('reset.send')} />}
    >
      <ConnectionBanner message={t('auth.needsConnection')} />
      <FormIntro art="key" title={t('reset.title')} message={t('reset.message')} />
      <Card className="p-4">
        <ResetEmailField form={form} />
      </Card>
    </FormScreen>
  );
}
