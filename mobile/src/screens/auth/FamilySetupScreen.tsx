import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormIntro, FormSubmit, FormTextField } from '../../components/features/form';
import { ChildFields, useChildForm } from '../../components/features/member/ChildForm';
import { ParentFields, useParentForm } from '../../components/features/member/ParentForm';
import { Button, Card, Notice, TextButton } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useCreateFamily } from '../../hooks/useCreateFamily';
import type { SetupScreenProps } from '../../navigation/types';
import { hasFieldError } from '../../services/apiError';
import { showServerError } from '../../utils/errors';
import { formatTimezone } from '../../utils/timezones';
import { nameRule } from '../../utils/validation';
import { SetupPinEntry } from './SetupPinEntry';
import { SetupStep } from './SetupStep';
import { SetupTimezone } from './SetupTimezone';

const STEPS = ['family', 'parent', 'pin', 'child'] as const;

const familySchema = z.object({ name: nameRule });

export function FamilySetupScreen({ navigation }: SetupScreenProps<'FamilySetup'>): ReactElement {
  const { t } = useTranslation();
  const [timezone, setTimezone] = useState(useDevice().getTimezone);
  const [step, setStep] = useState<(typeof STEPS)[number]>('family');
  const [pin, setPin] = useState('');
  const familyForm = useForm({ resolver: zodResolver(familySchema), defaultValues: { name: '' } });
  const parentForm = useParentForm();
  const childForm = useChildForm();
  const familyCreation = useCreateFamily();

  const submitFamily = familyForm.handleSubmit(() => setStep('parent'));
  const submitParent = parentForm.handleSubmit(() => setStep('pin'));
  const submitChild = childForm.handleSubmit((child) => {
    const { displayName, avatar } = parentForm.getValues();
    const parent = { displayName: displayName.trim(), avatar, pin };
    familyCreation.mutate(
      { name: familyForm.getValues('name').trim(), timezone, parent, child },
      { onError: (error) => showServerError(childForm, error, { pathPrefix: 'child.' }) },
    );
  });

  function submitPin(chosenPin: string): void {
    setPin(chosenPin);
    setStep('child');
  }

  function selectTimezone(selectedTimezone: string): void {
    setTimezone(selectedTimezone);
    childForm.clearErrors();
    familyCreation.reset();
  }

  if (hasFieldError(familyCreation.error, 'timezone')) {
    return <SetupTimezone refusedTimezone={timezone} onSelect={selectTimezone} onBack={familyCreation.reset} />;
  }

  const stepIndex = STEPS.indexOf(step);
  const stepProps = { stepIndex, stepCount: STEPS.length, onBack: () => setStep(STEPS[stepIndex - 1] ?? step) };

  switch (step) {
    case 'family':
      return (
        <SetupStep key={step} {...stepProps} footer={<Button label={t('common.continue')} onPress={submitFamily} />}>
          <FormIntro art="house" title={t('auth.setup.familyTitle')} message={t('auth.setup.familyMessage')} />
          <Card className="p-4">
            <FormTextField
              control={familyForm.control}
              name="name"
              label={t('auth.setup.familyName')}
              placeholder={t('auth.setup.familyNamePlaceholder')}
              autoCapitalize="words"
              returnKeyType="next"
              onSubmitEditing={() => submitFamily()}
            />
          </Card>
          <Notice
            tone="neutral"
            icon="globe-outline"
            message={t('auth.setup.timezone', { timezone: formatTimezone(timezone) })}
          />
          <TextButton label={t('join.parent.link')} onPress={() => navigation.replace('JoinAsParent')} />
        </SetupStep>
      );
    case 'parent':
      return (
        <SetupStep key={step} {...stepProps} footer={<Button label={t('common.continue')} onPress={submitParent} />}>
          <FormIntro title={t('auth.setup.parentTitle')} message={t('auth.setup.parentMessage')} />
          <ParentFields form={parentForm} />
        </SetupStep>
      );
    case 'pin':
      return (
        <SetupStep key={step} {...stepProps}>
          <SetupPinEntry onComplete={submitPin} />
        </SetupStep>
      );
    case 'child':
      return (
        <SetupStep
          key={step}
          {...stepProps}
          footer={
            <FormSubmit
              control={childForm.control}
              label={t('auth.setup.submit')}
              busy={familyCreation.isPending}
              onPress={submitChild}
            />
          }
        >
          <FormIntro title={t('auth.setup.childTitle')} message={t('auth.setup.childMessage')} />
          <ChildFields form={childForm} />
        </SetupStep>
      );
  }
}
