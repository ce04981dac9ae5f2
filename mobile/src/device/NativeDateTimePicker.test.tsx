import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../testing';
import { AndroidPickerDialog, IosPickerSheet } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_TIME = new Date(2001, 0, 10, 18, 0);
const PICKED_TIME = new Date(2001, 0, 10, 17, 30);

async function renderPicker(Picker) {
  const onSelect = jest.fn();
  await renderWithProviders(
    <Picker mode="time" title="Due time" value={INITIAL_TIME} onSelect={onSelect} onCancel={jest.fn()} />,
  );
  return onSelect;
}

it('reports the iOS wheel only when Done is pressed', async () => {
  const onSelect = await renderPicker(IosPickerSheet);

  const [wheel] = screen.container.queryAll(({ type }) => type === 'DateTimePicker');
  await fireEvent(wheel, 'valueChange', {}, PICKED_TIME);
  await pressButton('Done');

  expect(onSelect.mock.calls).toEqual([[PICKED_TIME]]);
});

it("reports the value of Android's dialog", async () => {
  const onSelect = await renderPicker(AndroidPickerDialog);

  await act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_TIME));

  expect(onSelect.mock.calls).toEqual([[PICKED_TIME]]);
});
