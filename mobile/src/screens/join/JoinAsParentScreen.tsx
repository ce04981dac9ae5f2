import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIntro, FormSubmit } from '../../components/features/form';
import { InviteCodeField, useInviteCodeForm } from '../../components/features/join/InviteCodeForm';
import { useParentForm } from '../../components/features/member/ParentForm';
import { ParentStep } from '../../components/features/setup/ParentStep';
import { SetupStep } from '../../components/features/setup/SetupStep';
import { TextButton } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { updateCachedMe } from '../../hooks/useMe';
import type { JoinAsParentStepParams, SetupScreenProps } from '../../navigation/types';
import { useStackScreenOptions } from '../../navigation/useStackScreenOptions';
import { requestToJoin } from '../../services/membership';
import { useParentInviteStore } from '../../stores/parentInviteStore';
import { showServerError } from '../../utils/errors';
import { SetupPinEntry } from '../auth/SetupPinEntry';

const STEP_COUNT = 3;

const Stack = createNativeStackNavigator<JoinAsParentStepParams>();

/** The code comes last, because only the request can tell whether it is right. */
export function JoinAsParentScreen({ navigation }: SetupScreenProps<'JoinAsParent'>): ReactElement {
  const { t } = useTranslation();
  const screenOptions = useStackScreenOptions();
  const [pin, setPin] = useState('');
  const parentForm = useParentForm();
  const codeForm = useInviteCodeForm(useParentInviteStore(({ inviteCode }) => inviteCode ?? ''));
  const request = useApiMutation({
    mutationFn: requestToJoin,
    topics: ['family'],
    onSuccess: (joinRequest) => updateCachedMe({ joinRequest }),
    onError: (error) => showServerError(codeForm, error, { fieldByCode: { invalid_invite_code: 'code' } }),
  });

  const submitCode = codeForm.handleSubmit(({ code }) => {
    const { displayName, avatar } = parentForm.getValues();
    request.mutate({ code, parent: { displayName: displayName.trim(), avatar, pin } });
  });

  function openStep(screen: keyof JoinAsParentStepParams): void {
    navigation.navigate('JoinAsParent', { screen });
  }

  function submitPin(chosenPin: string): void {
    setPin(chosenPin);
    openStep('Code');
  }

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Parent">
        {() => (
          <ParentStep
            step={1}
            stepCount={STEP_COUNT}
            title={t('join.parent.title')}
            form={parentForm}
            onSubmit={() => openStep('Pin')}
          >
            <TextButton label={t('join.parent.createInstead')} onPress={() => navigation.replace('FamilySetup')} />
          </ParentStep>
        )}
      </Stack.Screen>
      <Stack.Screen name="Pin">
        {() => (
          <SetupStep step={2} stepCount={STEP_COUNT}>
            <SetupPinEntry onComplete={submitPin} />
          </SetupStep>
        )}
      </Stack.Screen>
      <Stack.Screen name="Code">
        {() => (
          <SetupStep
            step={3}
            stepCount={STEP_COUNT}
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
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
