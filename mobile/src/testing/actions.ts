import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) await fireEvent.press(await screen.findByRole('button', { name: digit }));
}
