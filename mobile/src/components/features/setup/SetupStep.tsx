import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignOutButton } from '../../components/features/SignOutButton';
import { FormScreen } from '../../components/layout';
import { IconButton, ProgressBar } from '../../components/ui';
import { useHardwareBack } from '../../hooks/useHardwareBack';

interface SetupStepProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** One step of a form with several. The first step offers signing out instead of going back. */
export function SetupStep({ stepIndex, stepCount, onBack, footer, children }: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const isFirstStep = stepIndex === 0;
  const step = stepIndex + 1;
  useHardwareBack(onBack, !isFirstStep);

  const header = (
    <View className="min-h-[68px] flex-row items-center gap-4 pb-3 pt-1.5">
      {!isFirstStep && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <View className="flex-1">
        <ProgressBar label={t('auth.setup.progress', { step, stepCount })} value={step} max={stepCount} />
      </View>
      {isFirstStep && <SignOutButton />}
    </View>
  );

  return (
    <FormScreen header={header} footer={footer}>
      {children}
    </FormScreen>
  );
}
