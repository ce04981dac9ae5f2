import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIntro, FormSubmit } from '../../components/features/form';
import { InviteCodeField, useInviteCodeForm } from '../../components/features/join/InviteCodeForm';
import { useParentForm } from '../../components/features/member/ParentForm';
import { SetupPinEntry } from '../../components/features/pin/SetupPinEntry';
import { ParentStep } from '../../components/features/setup/ParentStep';
import { SetupStep } from '../../components/features/setup/SetupStep';
import { TextButton } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { updateCachedMe } from '../../hooks/useMe';
import type { JoinAsParentStepParams, SetupScreenProps } from '../../navigation/types';
import { useStackScreenOptions } from '../../navigation/useStackScreenOptions';
import { requestToJoin } from '../../services/membership';
import { setParentInviteCode, useParentInviteStore } from '../../stores/parentInviteStore';
import { showServerError } from '../../utils/errors';

// Differs from the default of the parent who created the family.
const DEFAULT_AVATAR = 'bear';

const Stack = createNativeStackNavigator<JoinAsParentStepParams>();

/**
 * The code comes last, because only the request can tell whether it is right.
 * If it was entered before the sign-up, its step opens only when the request fails.
 */
export function JoinAsParentScreen({ navigation }: SetupScreenProps<'JoinAsParent'>): ReactElement {
  const { t } = useTranslation();
  const screenOptions = useStackScreenOptions();
  const [pin, setPin] = useState('');
  const knownCode = useParentInviteStore(({ inviteCode }) => inviteCode);
  const parentForm = useParentForm({ displayName: '', avatar: DEFAULT_AVATAR });
  const codeForm = useInviteCodeForm(knownCode ?? '');
  const request = useApiMutation({
    mutationFn: requestToJoin,
    topics: ['family'],
    onSuccess: (joinRequest) => {
      // After a declined or withdrawn request, the next one asks for a code.
      setParentInviteCode('');
      updateCachedMe({ joinRequest });
    },
    onError: (error) => {
      showServerError(codeForm, error, { fieldByCode: { invalid_invite_code: 'code' } });
      openStep('Code');
    },
  });
  const stepCount = knownCode ? 2 : 3;

  function openStep(screen: keyof JoinAsParentStepParams): void {
    navigation.navigate('JoinAsParent', { screen });
  }

  function sendRequest(code: string, chosenPin: string): void {
    const { displayName, avatar } = parentForm.getValues();
    request.mutate({ code, parent: { displayName: displayName.trim(), avatar, pin: chosenPin } });
  }

  function submitPin(chosenPin: string): void {
    setPin(chosenPin);
    if (knownCode && !request.isError) sendRequest(knownCode, chosenPin);
    else openStep('Code');
  }

  const submitCode = codeForm.handleSubmit(({ code }) => sendRequest(code, pin));

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Parent">
        {() => (
          <ParentStep
            step={1}
            stepCount={stepCount}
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
          <SetupStep step={2} stepCount={stepCount}>
            <SetupPinEntry isBusy={request.isPending} onComplete={submitPin} />
          </SetupStep>
        )}
      </Stack.Screen>
      <Stack.Screen name="Code">
        {() => (
          <SetupStep
            step={stepCount}
            stepCount={stepCount}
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
