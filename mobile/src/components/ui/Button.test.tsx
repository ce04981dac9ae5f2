import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '.';

async function pressButton(props) {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onPress;
}

it('calls onPress when pressed', async () => {
  expect(await pressButton({})).toHaveBeenCalledTimes(1);
});

it.each(['busy', 'disabled'])('ignores presses while %s', async (prop) => {
  expect(await pressButton({ [prop]: true })).not.toHaveBeenCalled();
});

it('exposes the busy state to screen readers', async () => {
  await render(<Button label="Save" busy onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
