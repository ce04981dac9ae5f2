import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIntro, FormSubmit } from '../../components/features/form';
import { ChildFields, useChildForm } from '../../components/features/member/ChildForm';
import { useParentForm } from '../../components/features/member/ParentForm';
import { SetupPinEntry } from '../../components/features/pin/SetupPinEntry';
import { FamilyNameStep } from '../../components/features/setup/FamilyNameStep';
import { ParentStep } from '../../components/features/setup/ParentStep';
import { SetupStep } from '../../components/features/setup/SetupStep';
import { TimezoneStep } from '../../components/features/setup/TimezoneStep';
import { useDevice } from '../../device/DeviceContext';
import { useCreateFamily } from '../../hooks/useCreateFamily';
import type { FamilySetupStepParams, SetupScreenProps } from '../../navigation/types';
import { useStackScreenOptions } from '../../navigation/useStackScreenOptions';
import { hasFieldError } from '../../services/apiError';
import { showServerError } from '../../utils/errors';

const STEP_COUNT = 4;

const Stack = createNativeStackNavigator<FamilySetupStepParams>();

/** Each step is a route, for the back gesture. The input is held here, so that going back keeps it. */
export function FamilySetupScreen({ navigation }: SetupScreenProps<'FamilySetup'>): ReactElement {
  const { t } = useTranslation();
  const screenOptions = useStackScreenOptions();
  const [timezone, setTimezone] = useState(useDevice().getTimezone);
  const [name, setName] = useState('');
  const [pin, setPin] = useState('');
  const parentForm = useParentForm();
  const childForm = useChildForm();
  const familyCreation = useCreateFamily();

  function openStep(screen: keyof FamilySetupStepParams): void {
    navigation.navigate('FamilySetup', { screen });
  }

  function submitName(enteredName: string): void {
    setName(enteredName);
    openStep('Parent');
  }

  function submitPin(chosenPin: string): void {
    setPin(chosenPin);
    openStep('Child');
  }

  function handleCreationError(error: Error): void {
    if (hasFieldError(error, 'timezone')) openStep('Timezone');
    else showServerError(childForm, error, { pathPrefix: 'child.' });
  }

  const submitChild = childForm.handleSubmit((child) => {
    const { displayName, avatar } = parentForm.getValues();
    const parent = { displayName: displayName.trim(), avatar, pin };
    familyCreation.mutate({ name, timezone, parent, child }, { onError: handleCreationError });
  });

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Name">
        {() => (
          <FamilyNameStep
            step={1}
            stepCount={STEP_COUNT}
            timezone={timezone}
            onSubmit={submitName}
            onJoinInstead={() => navigation.replace('JoinAsParent')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="Parent">
        {() => (
          <ParentStep
            step={2}
            stepCount={STEP_COUNT}
            title={t('auth.setup.parentTitle')}
            form={parentForm}
            onSubmit={() => openStep('Pin')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="Pin">
        {() => (
          <SetupStep step={3} stepCount={STEP_COUNT}>
            <SetupPinEntry onComplete={submitPin} />
          </SetupStep>
        )}
      </Stack.Screen>
      <Stack.Screen name="Child">
        {() => (
          <SetupStep
            step={4}
            stepCount={STEP_COUNT}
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
        )}
      </Stack.Screen>
      <Stack.Screen name="Timezone">
        {({ navigation: stepNavigation }) => (
          <TimezoneStep
            refusedTimezone={timezone}
            onSelect={(selectedTimezone) => {
              setTimezone(selectedTimezone);
              stepNavigation.goBack();
            }}
          />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
