import { render, screen, userEvent } from '@testing-library/react-native';

import { PinKeypad } from '.';

async function pressKey(name, props) {
  const handlers = { onChange: jest.fn(), onComplete: jest.fn() };
  await render(<PinKeypad {...handlers} {...props} />);
  await userEvent.press(screen.getByRole('button', { name }));
  return handlers;
}

it('appends the pressed digit', async () => {
  const { onChange } = await pressKey('7', { value: '0' });

  expect(onChange).toHaveBeenCalledWith('07');
});

it('does not complete before the fourth digit', async () => {
  const { onComplete } = await pressKey('3', { value: '12' });

  expect(onComplete).not.toHaveBeenCalled();
});

it('completes with the fourth digit', async () => {
  const { onComplete } = await pressKey('0', { value: '012' });

  expect(onComplete).toHaveBeenCalledWith('0120');
});

it('ignores a fifth digit', async () => {
  const { onChange } = await pressKey('5', { value: '1234' });

  expect(onChange).not.toHaveBeenCalled();
});

it('deletes the last digit', async () => {
  const { onChange } = await pressKey('Delete digit', { value: '12' });

  expect(onChange).toHaveBeenCalledWith('1');
});

it('ignores digits while disabled', async () => {
  const { onChange } = await pressKey('1', { value: '', disabled: true });

  expect(onChange).not.toHaveBeenCalled();
});
