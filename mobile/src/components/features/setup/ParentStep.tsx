import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui';
import { FormIntro } from '../form';
import { ParentFields, type ParentForm } from '../member/ParentForm';
import { SetupStep, type StepProgress } from './SetupStep';

interface ParentStepProps extends StepProgress {
  title: string;
  form: ParentForm;
  onSubmit: () => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function ParentStep({ title, form, onSubmit, children, ...progress }: ParentStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SetupStep {...progress} footer={<Button label={t('common.continue')} onPress={form.handleSubmit(onSubmit)} />}>
      <FormIntro title={title} message={t('auth.setup.parentMessage')} />
      <ParentFields form={form} />
      {children}
    </SetupStep>
  );
}
