import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { clearPinLockout } from '../../../hooks/usePinLockout';
import { useSessionStore } from '../../../stores/sessionStore';
import {
  apiStub,
  buildDevice,
  buildMe,
  buildParent,
  enterPin,
  fillField,
  pressButton,
  renderWithProviders,
  setOnline,
} from '../../../testing';
import { PinSheet } from './PinSheet';

const PIN_ROUTE = 'POST /members/mom/pin-check';
const mom = buildParent();

async function renderSheet(parents = [mom], me = buildMe()) {
  const onVerified = jest.fn();
  await renderWithProviders(<PinSheet isOpen parents={parents} onClose={jest.fn()} onVerified={onVerified} />, { me });
  return onVerified;
}

async function enterPassword() {
  apiStub.respond('POST /auth/password-check', { parentToken: 'from-password' });
  await fillField('Password', 'correct horse');
  await pressButton('Continue');
}

afterEach(() => act(() => clearPinLockout(mom.id)));

it('hands over the parent token without storing it', async () => {
  const onVerified = await renderSheet();
  apiStub.respond(PIN_ROUTE, { parentToken: 'from-pin' });

  await enterPin('2468');

  await waitFor(() => expect(onVerified).toHaveBeenCalledWith('from-pin', mom));
  expect(useSessionStore.getState().parentToken).toBeNull();
});

it('reports a wrong PIN and empties the dots', async () => {
  await renderSheet();
  apiStub.refuse(PIN_ROUTE, 403, 'wrong_pin');

  await enterPin('0000');

  expect(await screen.findByText('Wrong PIN. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
});

it('disables the keypad during a lockout', async () => {
  await renderSheet();
  apiStub.refuse(PIN_ROUTE, 429, 'pin_locked', { retryAfterSeconds: 60 });

  await enterPin('0000');

  expect(await screen.findByText(/Try again in (60|5\d) s/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

it('enables the keypad after retryAfterSeconds', async () => {
  await renderSheet();
  apiStub.refuse(PIN_ROUTE, 429, 'pin_locked', { retryAfterSeconds: 2 });

  await enterPin('0000');
  await screen.findByText(/Try again in/);

  await waitFor(() => expect(screen.getByRole('button', { name: '1' })).toBeEnabled());
});

it('accepts the password when the PIN is disabled on this device', async () => {
  const onVerified = await renderSheet();
  apiStub.refuse(PIN_ROUTE, 403, 'pin_disabled');

  await enterPin('0000');
  await enterPassword();

  await waitFor(() => expect(onVerified).toHaveBeenCalledWith('from-password', mom));
});

it('sets a new PIN after the password', async () => {
  const onVerified = await renderSheet();
  apiStub.respond('PUT /account/pin');

  await pressButton('Forgot PIN?');
  await enterPassword();
  await enterPin('13571357');

  await waitFor(() => expect(onVerified).toHaveBeenCalled());
  expect(apiStub.getRequests('PUT /account/pin')).toMatchObject([{ body: { pin: '1357' }, token: 'from-password' }]);
});

it('reports a wrong password', async () => {
  await renderSheet();
  apiStub.refuse('POST /auth/password-check', 403, 'wrong_password');

  await pressButton('Forgot PIN?');
  await fillField('Password', 'wrong');
  await pressButton('Continue');

  expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
});

it.each([
  { joinedByCode: false, expectedCount: 1 },
  { joinedByCode: true, expectedCount: 0 },
])(
  'offers $expectedCount sign-out buttons for a forgotten password when joinedByCode is $joinedByCode',
  async ({ joinedByCode, expectedCount }) => {
    await renderSheet([mom], buildMe({ device: buildDevice({ joinedByCode }) }));

    await pressButton('Forgot PIN?');
    await pressButton('Forgot password?');

    expect(screen.queryAllByRole('button', { name: 'Sign out' })).toHaveLength(expectedCount);
  },
);

it('explains that the PIN needs a connection', async () => {
  await renderSheet();

  await setOnline(false);

  expect(screen.getByText('The parent side needs a connection.')).toBeOnTheScreen();
});

it('asks for the PIN of the selected parent', async () => {
  await renderSheet([mom, buildParent({ id: 'dad', displayName: 'Dad' })]);

  await userEvent.press(screen.getByRole('radio', { name: 'Dad' }));

  expect(screen.getByText("Enter Dad's PIN")).toBeOnTheScreen();
});
