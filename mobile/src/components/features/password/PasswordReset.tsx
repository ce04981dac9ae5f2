import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { replaceSessionIfRevoked } from '../../../services/auth';
import { TextButton } from '../../ui';
import { FormSubmit } from '../form';
import { PromptHeading } from './PromptHeading';
import { ResetCodeFields, useResetCodeForm } from './ResetCodeForm';
import { ResetEmailField, useResetEmailForm } from './ResetEmailForm';

function CodeStep({ email, onReset }: { email: string; onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useResetCodeForm(email, (tokens) => replaceSessionIfRevoked(tokens).then(onReset));
  return (
    <>
      <PromptHeading title={t('reset.codeTitle')} message={t('reset.codeMessage', { email })} />
      <ResetCodeFields form={form} />
      <FormSubmit {...form} label={t('common.save')} />
    </>
  );
}

/** Resets a password on a device that is signed in, and keeps the device's unsent submissions. */
export function PasswordReset({ onReset, onCancel }: { onReset: () => void; onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const emailForm = useResetEmailForm('', setRecipientEmail);

  if (recipientEmail !== null) {
    return (
      <View className="gap-3">
        <CodeStep email={recipientEmail} onReset={onReset} />
        <TextButton label={t('reset.resend')} onPress={() => setRecipientEmail(null)} />
      </View>
    );
  }
  return (
    <View className="gap-3">
      <PromptHeading title={t('reset.title')} message={t('reset.message')} />
      <ResetEmailField form={emailForm} />
      <FormSubmit {...emailForm} label={t('reset.send')} />
      <TextButton label={t('common.back')} onPress={onCancel} />
    </View>
  );
}
