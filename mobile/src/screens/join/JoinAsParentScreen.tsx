import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIntro, FormSubmit } from '../../components/features/form';
import { InviteCodeField, useInviteCodeForm } from '../../components/features/join/InviteCodeForm';
import { ParentFields, useParentForm } from '../../components/features/member/ParentForm';
import { Button, TextButton } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { updateCachedMe } from '../../hooks/useMe';
import type { SetupScreenProps } from '../../navigation/types';
import { requestToJoin } from '../../services/membership';
import { useParentInviteStore } from '../../stores/parentInviteStore';
import { showServerError } from '../../utils/errors';
import { SetupPinEntry } from '../auth/SetupPinEntry';
import { SetupStep } from '../auth/SetupStep';

const STEPS = ['parent', 'pin', 'code'] as const;

/** The code comes last, because only the request can tell whether it is right. */
export function JoinAsParentScreen({ navigation }: SetupScreenProps<'JoinAsParent'>): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<(typeof STEPS)[number]>('parent');
  const [pin, setPin] = useState('');
  const parentForm = useParentForm();
  const codeForm = useInviteCodeForm(useParentInviteStore(({ inviteCode }) => inviteCode ?? ''));
  const request = useApiMutation({
    mutationFn: requestToJoin,
    topics: ['family'],
    onSuccess: (joinRequest) => updateCachedMe({ joinRequest }),
    onError: (error) => showServerError(codeForm, error, { fieldByCode: { invalid_invite_code: 'code' } }),
  });

  const submitParent = parentForm.handleSubmit(() => setStep('pin'));
  const submitCode = codeForm.handleSubmit(({ code }) => {
    const { displayName, avatar } = parentForm.getValues();
    request.mutate({ code, parent: { displayName: displayName.trim(), avatar, pin } });
  });

  function submitPin(chosenPin: string): void {
    setPin(chosenPin);
    setStep('code');
  }

  const stepIndex = STEPS.indexOf(step);
  const stepProps = { stepIndex, stepCount: STEPS.length, onBack: () => setStep(STEPS[stepIndex - 1] ?? step) };

  switch (step) {
    case 'parent':
      return (
        <SetupStep key={step} {...stepProps} footer={<Button label={t('common.continue')} onPress={submitParent} />}>
          <FormIntro title={t('join.parent.title')} message={t('auth.setup.parentMessage')} />
          <ParentFields form={parentForm} />
          <TextButton label={t('join.parent.createInstead')} onPress={() => navigation.replace('FamilySetup')} />
        </SetupStep>
      );
    case 'pin':
      return (
        <SetupStep key={step} {...stepProps}>
          <SetupPinEntry onComplete={submitPin} />
        </SetupStep>
      );
    case 'code':
      return (
        <SetupStep
          key={step}
          {...stepProps}
          footer={
            <FormSubmit
              control={codeForm.control}
              label={t('join.parent.submit')}
              busy={request.isPending}
              onPress={submitCode}
            />
          }
        >
          <FormIntro art="key" title={t('join.title')} message={t('join.parent.codeMessage')} />
          <InviteCodeField form={codeForm} onSubmit={submitCode} />
        </SetupStep>
      );
  }
}
