import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { Button } from '../components/ui';
import { pressButton, renderWithProviders } from '../testing';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function ListScreen({ navigation }) {
  return <Button label="Edit" onPress={() => navigation.navigate('Editor')} />;
}

function DirtyEditorScreen({ navigation }) {
  const goBackAfterSave = useDiscardGuard(true);
  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={goBackAfterSave} />
    </>
  );
}

beforeEach(async () => {
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="List" component={ListScreen} />
      <Stack.Screen name="Editor" component={DirtyEditorScreen} />
    </Stack.Navigator>,
  );
  await pressButton('Edit');
});

it('stays on the screen when the user keeps editing', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('Save')).toBeOnTheScreen();
});

it('leaves the screen when the user discards', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('Edit')).toBeOnTheScreen();
});

it('leaves without asking after a save', async () => {
  await pressButton('Save');

  expect(await screen.findByText('Edit')).toBeOnTheScreen();
});
