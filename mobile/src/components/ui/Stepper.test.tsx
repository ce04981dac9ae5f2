import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Stepper } from '.';

function ControlledStepper({ initialValue, min = 1, onChange = jest.fn() }) {
  const [value, setValue] = useState(initialValue);
  function handleChange(nextValue) {
    setValue(nextValue);
    onChange(nextValue);
  }
  return <Stepper label="Stars" value={value} min={min} max={100} onChange={handleChange} />;
}

const getInput = () => screen.getByLabelText('Stars');

it.each([
  ['Increase Stars', '6'],
  ['Decrease Stars', '4'],
])('changes the value by one with %s', async (name, expected) => {
  await render(<ControlledStepper initialValue={5} />);

  await userEvent.press(screen.getByRole('button', { name }));

  expect(getInput()).toHaveDisplayValue(expected);
});

it.each([
  ['Decrease Stars', 1],
  ['Increase Stars', 100],
])('disables %s at %i', async (name, value) => {
  await render(<ControlledStepper initialValue={value} />);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('accepts a typed number whose first digit is below the minimum', async () => {
  const onChange = jest.fn();
  await render(<ControlledStepper initialValue={50} min={10} onChange={onChange} />);

  await fireEvent.changeText(getInput(), '');
  await userEvent.type(getInput(), '25');

  expect(onChange).toHaveBeenLastCalledWith(25);
});

it('limits a typed number to the maximum', async () => {
  await render(<ControlledStepper initialValue={5} />);

  await fireEvent.changeText(getInput(), '500');

  expect(getInput()).toHaveDisplayValue('100');
});

it.each(['1.5', '-3', 'ten'])('keeps the value when %p is pasted', async (text) => {
  await render(<ControlledStepper initialValue={5} />);

  await fireEvent.changeText(getInput(), text);

  expect(getInput()).toHaveDisplayValue('5');
});

it('shows the minimum when the input is left empty', async () => {
  await render(<ControlledStepper initialValue={5} />);

  await userEvent.clear(getInput());

  expect(getInput()).toHaveDisplayValue('1');
});
