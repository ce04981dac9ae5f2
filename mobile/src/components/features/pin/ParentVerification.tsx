import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactWindow } from '../../../theme';
import type { Member } from '../../../types';
import { Avatar, TextButton } from '../../ui';
import { PasswordCheck } from './PasswordCheck';
import { PinCheck } from './PinCheck';
import { PinReset } from './PinReset';

type Step = { name: 'pin' | 'pinDisabled' | 'forgotPin' } | { name: 'newPin'; parentToken: string };

interface ParentVerificationProps {
  parent: Member;
  onVerified: (parentToken: string) => void;
}

/** Obtains a parent token with the PIN, or with the password when the PIN is forgotten or disabled. */
export function ParentVerification({ parent, onVerified }: ParentVerificationProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  const [step, setStep] = useState<Step>({ name: 'pin' });

  return (
    <View className="gap-2">
      {!isCompact && (
        <View className="items-center">
          <Avatar avatar={parent.avatar} size={64} />
        </View>
      )}
      {step.name === 'pin' && (
        <>
          <PinCheck parent={parent} onVerified={onVerified} onPinDisabled={() => setStep({ name: 'pinDisabled' })} />
          <TextButton label={t('auth.pin.forgot')} onPress={() => setStep({ name: 'forgotPin' })} />
        </>
      )}
      {step.name === 'pinDisabled' && (
        <PasswordCheck parent={parent} message={t('errors.api.pin_disabled')} onVerified={onVerified} />
      )}
      {step.name === 'forgotPin' && (
        <>
          <PasswordCheck
            parent={parent}
            message={t('auth.pin.forgotMessage')}
            onVerified={(parentToken) => setStep({ name: 'newPin', parentToken })}
          />
          <TextButton label={t('auth.pin.usePin')} color="muted" onPress={() => setStep({ name: 'pin' })} />
        </>
      )}
      {step.name === 'newPin' && (
        <PinReset parentId={parent.id} parentToken={step.parentToken} onReset={() => onVerified(step.parentToken)} />
      )}
    </View>
  );
}
