import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '../../services/queryClient';
import { lockParentAccess } from '../../services/session';
import { apiStub, buildFamily, buildMe, enterPin, fillField, PARENT_TOKEN, pressButton } from '../../testing';
import { renderApp } from '../../testing/renderApp';

beforeEach(() => renderApp({ profile: 'none', me: buildMe({ family: null, members: [] }) }));

async function advanceToPinStep() {
  await fillField('Family name', ' The Parkers ');
  await pressButton('Continue');
  await fillField('Your name', 'Mom');
  await pressButton('Continue');
}

async function submitFamily() {
  await advanceToPinStep();
  await enterPin('24682468');
  await fillField("Child's name", 'Mia');
  await fillField('Birth year (optional)', '2019');
  await pressButton('Create family');
}

function stubFamilyCreation() {
  const family = buildFamily({ inviteCode: 'K7M4QX' });
  apiStub.respond('POST /families', { family, members: buildMe().members });
  apiStub.respond('GET /me', ({ token }) => buildMe(token === PARENT_TOKEN ? { family } : {}));
}

it("sends every step's input and the phone's time zone", async () => {
  stubFamilyCreation();

  await submitFamily();

  await screen.findByText("You're all set!");
  expect(apiStub.getRequests('POST /families')[0].body).toEqual({
    name: 'The Parkers',
    timezone: 'America/New_York',
    parent: { displayName: 'Mom', avatar: 'owl', pin: '2468' },
    child: { displayName: 'Mia', avatar: 'fox', birthYear: 2019 },
  });
});

it('shows the invite code', async () => {
  stubFamilyCreation();

  await submitFamily();

  expect(await screen.findByText('K7M4QX')).toBeOnTheScreen();
});

it("keeps the invite code out of the child side's cache", async () => {
  stubFamilyCreation();

  await submitFamily();

  await screen.findByText('K7M4QX');
  expect(JSON.stringify(queryClient.getQueriesData({ queryKey: ['session'] }))).not.toContain('K7M4QX');
});

it('restarts the PIN step when the two entries differ', async () => {
  await advanceToPinStep();

  await enterPin('24681111');

  expect(screen.getByText("Those didn't match. Let's start again.")).toBeOnTheScreen();
});

it('keeps the input of an earlier step on going back', async () => {
  await advanceToPinStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mom');
});

it('continues to the next step again after going back', async () => {
  await advanceToPinStep();
  await pressButton('Back');

  await pressButton('Continue');

  expect(await screen.findByText('Choose a 4-digit PIN')).toBeOnTheScreen();
});

it("shows the server's field error", async () => {
  const errors = [{ field: 'child.birthYear', code: 'too_large' }];
  apiStub.refuse('POST /families', 400, 'validation_failed', { errors });

  await submitFamily();

  expect(await screen.findByText('This is too high.')).toBeOnTheScreen();
});

it('keeps unsaved input behind the password prompt', async () => {
  apiStub.respond('POST /auth/password-check', { parentToken: PARENT_TOKEN });
  await fillField('Family name', 'The Parkers');

  await act(lockParentAccess);
  await fillField('Password', 'correct horse');
  await pressButton('Continue');

  expect(await screen.findByLabelText('Family name')).toHaveDisplayValue('The Parkers');
});

it("asks for a time zone when the server refuses the phone's", async () => {
  apiStub.refuse('POST /families', 400, 'validation_failed', { errors: [{ field: 'timezone', code: 'invalid' }] });
  await submitFamily();

  await fillField('Search for a city or country', 'Berlin');
  await fireEvent.press(await screen.findByRole('radio', { name: /Berlin/ }));
  stubFamilyCreation();
  await pressButton('Create family');

  await screen.findByText("You're all set!");
  const expected = { timezone: 'Europe/Berlin', child: { displayName: 'Mia' } };
  expect(apiStub.getRequests('POST /families')[1].body).toMatchObject(expected);
});
