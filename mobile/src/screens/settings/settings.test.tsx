import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../stores/sessionStore';
import { enqueueSubmission } from '../../stores/submissionQueueStore';
import {
  apiStub,
  buildChild,
  buildDevice,
  buildInstance,
  buildMe,
  buildPage,
  buildParent,
  fillField,
  pressButton,
} from '../../testing';
import { renderApp } from '../../testing/renderApp';

const DAD = buildParent({ id: 'dad', displayName: 'Dad', isOwner: false });
const AS_OWNER = buildMe({ members: [buildParent(), DAD, buildChild()] });
const AS_CO_PARENT = buildMe({ members: [DAD, buildParent(), buildChild()] });

async function openSettings(me = buildMe()) {
  await renderApp({ profile: 'parent', me });
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
}

async function openChild() {
  await openSettings();
  await pressButton('Members');
  await pressButton(/^Mia, Level/);
}

it('saves the PIN requirement for buying', async () => {
  await openChild();

  await userEvent.press(screen.getByRole('switch', { name: 'Ask for a PIN to buy' }));
  await pressButton('Save');

  await waitFor(() =>
    expect(apiStub.getRequests('PUT /members/mia')).toMatchObject([{ body: { purchasePinRequired: true } }]),
  );
});

it('creates a child with picture mode', async () => {
  await openSettings();
  await pressButton('Members');
  await pressButton('Add a child');
  await fillField("Child's name", 'Leo');

  await userEvent.press(screen.getByRole('switch', { name: 'Picture mode' }));
  await pressButton('Save child');

  await waitFor(() => expect(apiStub.getRequests('POST /members')).toMatchObject([{ body: { pictureMode: true } }]));
});

it('preselects an avatar that no member has for a new child', async () => {
  await openSettings();
  await pressButton('Members');

  await pressButton('Add a child');

  expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName('Panda');
});

it.each([
  ['Mi', true],
  [' mia ', false],
])('after typing %p, deleting the child is disabled: %p', async (typedName, isDisabled) => {
  await openChild();
  await pressButton('Delete this child');

  await fillField('Type Mia to confirm', typedName);

  expect(await screen.findByRole('button', { name: 'Delete for good', disabled: isDisabled })).toBeOnTheScreen();
});

it('lets the owner remove another parent', async () => {
  await openSettings(AS_OWNER);
  await pressButton('Members');

  await pressButton('Remove Dad');
  await pressButton('Remove parent');

  await waitFor(() => expect(apiStub.getRequests('DELETE /members/dad')).toHaveLength(1));
});

it('does not offer a co-parent to remove the owner', async () => {
  await openSettings(AS_CO_PARENT);

  await pressButton('Members');

  expect(await screen.findByText('Family owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove Mom' })).not.toBeOnTheScreen();
});

it('does not offer a co-parent to delete the family', async () => {
  await openSettings(AS_CO_PARENT);

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete family' })).not.toBeOnTheScreen();
});

it.each([
  ['the only parent', buildMe(), 'Delete your account and your family?'],
  ['one of two parents', AS_OWNER, 'Delete your account?'],
])('tells %s what is deleted with the account', async (_description, me, expectedHeadline) => {
  await openSettings(me);

  await pressButton('Delete account');

  expect(await screen.findByText(expectedHeadline)).toBeOnTheScreen();
});

it('warns of unsent tasks before signing out', async () => {
  await openSettings();
  const submission = { familyId: 'family-1', instance: buildInstance(), completedAt: '2027-01-12T12:00:00Z' };
  await act(() => enqueueSubmission(submission));

  await pressButton('Sign out');

  expect(await screen.findByText(/1 finished task hasn't been sent yet/)).toBeOnTheScreen();
  expect(useSessionStore.getState().sessionToken).not.toBeNull();
});

it('restores the e-mail switch when saving fails', async () => {
  apiStub.respond('GET /account', { email: 'mom@example.com', reviewEmails: true });
  apiStub.refuse('PUT /account/notifications', 503, 'service_unavailable');
  await openSettings();
  await pressButton('Notifications');

  await userEvent.press(await screen.findByRole('switch', { name: 'E-mail me about reviews' }));

  expect(await screen.findByText(/taking a short break/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'E-mail me about reviews', checked: true })).toBeOnTheScreen();
});

it('does not offer to revoke the current device', async () => {
  apiStub.respond('GET /devices', buildPage([buildDevice()]));
  await openSettings();
  await pressButton('Devices');

  await pressButton(/Test phone/);

  expect(await screen.findByLabelText('Device name')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign out this device' })).not.toBeOnTheScreen();
});

it('shows a wrong current password at its field', async () => {
  apiStub.refuse('PUT /account/password', 403, 'wrong_password');
  await openSettings();
  await pressButton('Change password');

  await fillField('Current password', 'wrong horse');
  await fillField('New password', 'battery staple');
  await pressButton('Save');

  expect(await screen.findByHintText("That password isn't right.")).toHaveAccessibleName('Current password');
});
