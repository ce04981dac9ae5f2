import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BottomSheet, Button, TextField, useConfirm, useToast } from '.';
import { OverlayHost } from './OverlayHost';

function SheetActions({ onResult }) {
  const confirm = useConfirm();
  const showToast = useToast();
  return (
    <>
      <Button label="Remove" onPress={() => confirm({ title: 'Remove?', confirmLabel: 'Yes' }).then(onResult)} />
      <Button label="Save" onPress={() => showToast('Saved')} />
    </>
  );
}

function ScreenWithSheet({ onResult }) {
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Note">
        <TextField label="Reason" value={note} onChangeText={setNote} />
        <SheetActions onResult={onResult} />
      </BottomSheet>
    </>
  );
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function openSheet(onResult = jest.fn()) {
  await render(
    <GestureHandlerRootView>
      <OverlayHost>
        <ScreenWithSheet onResult={onResult} />
      </OverlayHost>
    </GestureHandlerRootView>,
  );
  await pressButton('Open');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('hides the screen from screen readers while a sheet is open', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('exposes the screen again when the sheet closes', async () => {
  await openSheet();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

it('keeps text typed in a sheet', async () => {
  await openSheet();

  await userEvent.type(screen.getByLabelText('Reason'), 'Late');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Late');
});

it.each([
  ['Yes', true],
  ['Cancel', false],
])('resolves a confirmation opened from a sheet when %s is pressed', async (name, expected) => {
  const onResult = jest.fn();
  await openSheet(onResult);

  await pressButton('Remove');
  await pressButton(name);

  expect(onResult).toHaveBeenCalledWith(expected);
});

it('shows a toast requested from a sheet', async () => {
  await openSheet();

  await pressButton('Save');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('cancels a confirmation when its caller unmounts', async () => {
  const onResult = jest.fn();
  await render(<SheetActions onResult={onResult} />, { wrapper: OverlayHost });
  await pressButton('Remove');

  await screen.rerender(<Button label="Sign in" onPress={jest.fn()} />);

  expect(onResult).toHaveBeenCalledWith(false);
});
