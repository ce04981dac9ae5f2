import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScreen } from '../../layout';
import { IconButton, ProgressBar } from '../../ui';
import { ConnectionBanner } from '../ConnectionBanner';
import { SignOutButton } from '../SignOutButton';

export interface StepProgress {
  /** Starts at 1. */
  step: number;
  stepCount: number;
}

interface SetupStepProps extends StepProgress {
  footer?: ReactNode;
  children: ReactNode;
}

/** One screen of a form with several. The first step offers signing out instead of going back. */
export function SetupStep({ step, stepCount, footer, children }: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirstStep = step === 1;

  const header = (
    <View className="min-h-[68px] flex-row items-center gap-4 pb-3 pt-1.5">
      {!isFirstStep && <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />}
      <View className="flex-1">
        <ProgressBar label={t('auth.setup.progress', { step, stepCount })} value={step} max={stepCount} />
      </View>
      {isFirstStep && <SignOutButton />}
    </View>
  );

  return (
    <FormScreen header={header} footer={footer}>
      {step === stepCount && <ConnectionBanner message={t('auth.needsConnection')} />}
      {children}
    </FormScreen>
  );
}
