import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { invalidateTopics } from '../../services/queryClient';
import { setParentInviteCode } from '../../stores/parentInviteStore';
import {
  apiStub,
  buildChild,
  buildDevice,
  buildMe,
  buildParent,
  enterPin,
  fillField,
  pressButton,
} from '../../testing';
import { renderApp } from '../../testing/renderApp';

const JOIN_ROUTE = 'POST /families/join';
const WITHOUT_FAMILY = buildMe({ family: null, members: [] });
const WAITING = { ...WITHOUT_FAMILY, joinRequest: { id: 'request-1', familyName: 'The Parkers' } };

async function submitInviteCode(text) {
  await renderApp({ profile: 'signedOut' });
  await pressButton('Join family with code');
  await fillField('Invite code', text);
  await pressButton('Join family');
}

function refetchMe(me) {
  apiStub.respond('GET /me', me);
  return act(() => invalidateTopics(['family']));
}

describe("a child's device", () => {
  it.each(['k7m4qx', ' K7M-4QX ', 'k7m 4qx', 'Join The Parkers on Tidystar with the code K7M4QX'])(
    'reads the invite code from %p',
    async (text) => {
      await submitInviteCode(text);

      await waitFor(() => expect(apiStub.getRequests(JOIN_ROUTE)).toMatchObject([{ body: { code: 'K7M4QX' } }]));
    },
  );

  it('does not send a code that is too short', async () => {
    await submitInviteCode('K7M');

    expect(await screen.findByText('The code has 6 letters and numbers.')).toBeOnTheScreen();
    expect(apiStub.getRequests(JOIN_ROUTE)).toEqual([]);
  });

  it('keeps a refused code for correction', async () => {
    apiStub.refuse(JOIN_ROUTE, 404, 'invalid_invite_code');

    await submitInviteCode('K7M4QX');

    expect(await screen.findByText(/That code doesn't work/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
  });

  it('is limited to the chosen children', async () => {
    const members = [buildParent(), buildChild(), buildChild({ id: 'leo', displayName: 'Leo' })];
    await renderApp({ profile: 'none', me: buildMe({ members, device: buildDevice({ needsChildChoice: true }) }) });

    await userEvent.press(screen.getByRole('checkbox', { name: 'Leo' }));
    await pressButton('Continue');

    expect(apiStub.getRequests('PUT /me/children')).toMatchObject([{ body: { allowedChildIds: ['leo'] } }]);
  });
});

describe('a parent who entered the code before signing up', () => {
  async function fillProfile() {
    await fillField('Your name', 'Dad');
    await pressButton('Continue');
    await enterPin('13571357');
  }

  async function submitProfile() {
    setParentInviteCode('K7M4QX');
    await renderApp({ profile: 'none', me: WITHOUT_FAMILY });
    await fillProfile();
  }

  it('asks to join without entering the code again', async () => {
    await submitProfile();

    const body = { code: 'K7M4QX', parent: { displayName: 'Dad', avatar: 'bear', pin: '1357' } };
    await waitFor(() => expect(apiStub.getRequests(JOIN_ROUTE)).toMatchObject([{ body }]));
  });

  it('is asked for a code after a declined request', async () => {
    apiStub.respond(JOIN_ROUTE, () => {
      apiStub.respond('GET /me', WAITING);
      return WAITING.joinRequest;
    });
    await submitProfile();
    await screen.findByText('Almost there');
    await refetchMe(WITHOUT_FAMILY);

    await pressButton('Start again');
    await fillProfile();

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('');
  });

  it('is shown the code when it is refused', async () => {
    apiStub.refuse(JOIN_ROUTE, 404, 'invalid_invite_code');

    await submitProfile();

    expect(await screen.findByText(/That code doesn't work/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
  });

  it('does not resend the refused code after correcting it and choosing the PIN again', async () => {
    apiStub.refuse(JOIN_ROUTE, 404, 'invalid_invite_code');
    await submitProfile();
    await screen.findByText(/That code doesn't work/);
    await fillField('Invite code', 'K7M4QY');
    await pressButton('Back');

    await enterPin('24682468');

    await screen.findByLabelText('Invite code');
    expect(apiStub.getRequests(JOIN_ROUTE)).toHaveLength(1);
  });
});

describe('a waiting parent', () => {
  it('reaches the Profile Picker once approved', async () => {
    await renderApp({ profile: 'none', me: WAITING });

    await refetchMe(buildMe());

    expect(await screen.findByText("Who's here?")).toBeOnTheScreen();
  });

  it('is told of a declined request', async () => {
    await renderApp({ profile: 'none', me: WAITING });

    await refetchMe(WITHOUT_FAMILY);

    expect(await screen.findByText(/request to join The Parkers wasn't approved/)).toBeOnTheScreen();
  });

  it('returns to Family Setup after withdrawing', async () => {
    await renderApp({ profile: 'none', me: WAITING });
    apiStub.respond('DELETE /join-requests/request-1', () => apiStub.respond('GET /me', WITHOUT_FAMILY));

    await pressButton('Withdraw request');
    await pressButton('Withdraw');

    expect(await screen.findByText('Name your family')).toBeOnTheScreen();
  });
});
