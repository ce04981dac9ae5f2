import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { clearPinLockout } from '../../../hooks/usePinLockout';
import { useSessionStore } from '../../../stores/sessionStore';
import { enqueueSubmission, useSubmissionQueueStore } from '../../../stores/submissionQueueStore';
import {
  apiStub,
  buildInstance,
  buildParent,
  enterPin,
  fillField,
  pressButton,
  renderWithProviders,
  SESSION_TOKEN,
  setOnline,
} from '../../../testing';
import { PinSheet } from './PinSheet';

const PIN_ROUTE = 'POST /members/mom/pin-check';
const mom = buildParent();

async function renderSheet(parents = [mom]) {
  const onVerified = jest.fn();
  await renderWithProviders(<PinSheet isOpen parents={parents} onClose={jest.fn()} onVerified={onVerified} />);
  return onVerified;
}

async function enterPassword() {
  apiStub.respond('POST /auth/password-check', { parentToken: 'from-password' });
  await fillField('Password', 'correct horse');
  await pressButton('Continue');
}

afterEach(() => act(() => clearPinLockout(mom.id)));

it('returns the parent token without storing it', async () => {
  const onVerified = await renderSheet();
  apiStub.respond(PIN_ROUTE, { parentToken: 'from-pin' });

  await enterPin('2468');

  await waitFor(() => expect(onVerified).toHaveBeenCalledWith('from-pin', mom));
  expect(useSessionStore.getState().parentToken).toBeNull();
});

it('reports a wrong PIN', async () => {
  await renderSheet();
  apiStub.refuse(PIN_ROUTE, 403, 'wrong_pin');

  await enterPin('0000');

  expect(await screen.findByText('Wrong PIN. Try again.')).toBeOnTheScreen();
});

it('empties the dots after a wrong PIN', async () => {
  await renderSheet();
  apiStub.refuse(PIN_ROUTE, 403, 'wrong_pin');

  await enterPin('0000');

  await screen.findByText('Wrong PIN. Try again.');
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

describe('a forgotten password', () => {
  async function resetPassword() {
    apiStub.respond('POST /auth/password-reset');
    apiStub.respond('POST /auth/password-reset/confirm', { sessionToken: 'from-reset', parentToken: 'parent' });
    await pressButton('Forgot PIN?');
    await pressButton('Forgot password?');
    await fillField('E-mail', 'mom@example.com');
    await pressButton('Send code');
    await fillField('Code from the e-mail', '12345678');
    await fillField('New password', 'correct horse');
    await pressButton('Save');
  }

  it("keeps a session that is not the account's", async () => {
    await renderSheet();

    await resetPassword();

    await screen.findByLabelText('Password');
    expect(useSessionStore.getState().sessionToken).toBe(SESSION_TOKEN);
  });

  it('revokes the new session when it is not needed', async () => {
    await renderSheet();

    await resetPassword();

    await waitFor(() => expect(apiStub.getRequests('POST /auth/logout')).toMatchObject([{ token: 'from-reset' }]));
  });

  it('keeps unsent submissions when the reset replaces the session', async () => {
    await renderSheet();
    await enqueueSubmission({ familyId: 'family-1', instance: buildInstance(), completedAt: '2027-01-12T14:00:00Z' });
    apiStub.refuse('GET /me', 401, 'session_expired');

    await resetPassword();

    await waitFor(() => expect(apiStub.getRequests('GET /me')).toMatchObject([{}, { token: 'from-reset' }]));
    expect(useSubmissionQueueStore.getState().submissions).toHaveLength(1);
  });
});

it('explains that the PIN needs a connection', async () => {
  await renderSheet();

  await setOnline(false);

  expect(screen.getByText('The parent side needs a connection.')).toBeOnTheScreen();
});

it('replaces the error of a wrong PIN with the offline message', async () => {
  await renderSheet();
  apiStub.refuse(PIN_ROUTE, 403, 'wrong_pin');
  await enterPin('0000');
  await screen.findByText('Wrong PIN. Try again.');

  await setOnline(false);

  expect(screen.getByText('The parent side needs a connection.')).toBeOnTheScreen();
});

it('asks for the PIN of the selected parent', async () => {
  await renderSheet([mom, buildParent({ id: 'dad', displayName: 'Dad' })]);

  await userEvent.press(screen.getByRole('radio', { name: 'Dad' }));

  expect(screen.getByText("Enter Dad's PIN")).toBeOnTheScreen();
});
