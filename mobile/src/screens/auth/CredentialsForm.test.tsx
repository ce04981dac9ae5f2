import { fireEvent, screen } from '@testing-library/react-native';

import { useSessionStore } from '../../stores/sessionStore';
import { apiStub, buildMe, fillField, PARENT_TOKEN, pressButton, SESSION_TOKEN } from '../../testing';
import { renderApp } from '../../testing/renderApp';

const TOKENS = { sessionToken: SESSION_TOKEN, parentToken: PARENT_TOKEN };

async function submitCredentials(openLabel, submitLabel, password) {
  await renderApp({ profile: 'signedOut' });
  await pressButton(openLabel);
  await fillField('E-mail', ' mom@example.com ');
  await fillField('Password', password);
  await pressButton(submitLabel);
}

const signUp = (password = 'correct horse') => submitCredentials('Create a family', 'Create account', password);
const signIn = () => submitCredentials('Sign in', 'Sign in', 'correct horse');

describe('sign-up', () => {
  beforeEach(() => {
    apiStub.respond('POST /auth/signup', TOKENS);
    apiStub.respond('GET /me', buildMe({ family: null, members: [] }));
  });

  it('leads to Family Setup', async () => {
    await signUp();

    expect(await screen.findByText('Name your family')).toBeOnTheScreen();
  });

  it('sends the trimmed e-mail address, the password and the device name', async () => {
    await signUp();

    await screen.findByText('Name your family');
    const expected = { email: 'mom@example.com', password: 'correct horse', deviceName: 'Test phone' };
    expect(apiStub.getRequests('POST /auth/signup')[0].body).toEqual(expected);
  });

  it('ignores the return key while the form is being sent', async () => {
    let sendResponse;
    apiStub.respond('POST /auth/signup', () => new Promise((resolve) => (sendResponse = resolve)));
    await signUp();

    await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    sendResponse(TOKENS);

    await screen.findByText('Name your family');
    expect(apiStub.getRequests('POST /auth/signup')).toHaveLength(1);
  });

  it('rejects a short password without a request', async () => {
    await signUp('short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(apiStub.getRequests('POST /auth/signup')).toEqual([]);
  });

  it('reports an e-mail address that is taken', async () => {
    apiStub.refuse('POST /auth/signup', 409, 'email_taken');

    await signUp();

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('leads to the Profile Picker without parent access', async () => {
    apiStub.respond('POST /auth/login', TOKENS);
    apiStub.respond('GET /me', buildMe());

    await signIn();

    expect(await screen.findByText("Who's here?")).toBeOnTheScreen();
    expect(useSessionStore.getState().parentToken).toBeNull();
  });

  it.each(['Try again', 'Sign out'])('offers "%s" when the family fails to load', async (name) => {
    apiStub.respond('POST /auth/login', TOKENS);
    apiStub.refuse('GET /me', 503, 'service_unavailable');

    await signIn();

    await screen.findByText("That didn't load");
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('does not refetch the family when its error state mounts', async () => {
    apiStub.respond('POST /auth/login', TOKENS);
    apiStub.refuse('GET /me', 503, 'service_unavailable');
    await signIn();
    await screen.findByText("That didn't load");
    const expected = apiStub.getRequests('GET /me').length;

    await screen.findByRole('button', { name: 'Sign out' });

    expect(apiStub.getRequests('GET /me')).toHaveLength(expected);
  });

  it('keeps the form and its input after wrong credentials', async () => {
    apiStub.refuse('POST /auth/login', 401, 'invalid_credentials');

    await signIn();

    expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  it('offers a retry when the server is unreachable', async () => {
    apiStub.fail('POST /auth/login', 'network');
    await signIn();
    await screen.findByText(/We can't reach Tidystar/);

    apiStub.respond('POST /auth/login', TOKENS);
    apiStub.respond('GET /me', buildMe());
    await pressButton('Try again');

    expect(await screen.findByText("Who's here?")).toBeOnTheScreen();
  });
});
