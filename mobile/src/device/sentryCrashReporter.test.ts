import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';
const FRAME = { filename: 'app:///main.jsbundle', function: 'submitInstance', lineno: 1, colno: 4242 };
const EVENT = {
  release: 'app.tidystar@1.0.0',
  message: 'Mia',
  transaction: 'Mia',
  user: { email: 'parent@example.com' },
  request: { headers: { Authorization: 'Bearer secret-token' } },
  breadcrumbs: [{ message: 'Missed back teeth' }],
  extra: { note: 'Missed back teeth' },
  tags: { child: 'Mia' },
  contexts: { device: { name: "Mia's iPad", model: 'iPad13,1' }, state: { token: 'secret-token' } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: 'Cannot read file:///documents/proof.jpg for Mia',
        mechanism: { type: 'onerror', handled: false, data: { url: '/photos/proof.jpg' } },
        stacktrace: { frames: [{ ...FRAME, vars: { token: 'secret-token' } }] },
      },
    ],
  },
};

function getSentryOptions() {
  createSentryCrashReporter(DSN);
  return Sentry.init.mock.calls[0][0];
}

beforeEach(() => jest.clearAllMocks());

it.each([undefined, ''])('does not use Sentry when the DSN is %p', (dsn) => {
  createSentryCrashReporter(dsn).reportError(new Error('render failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it('reports an error when there is a DSN', () => {
  const error = new Error('render failed');

  createSentryCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it('collects no breadcrumbs and no personal data', () => {
  expect(getSentryOptions()).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

it.each(['Mia', 'parent@example.com', 'Missed back teeth', 'proof.jpg', 'secret-token'])(
  'removes %p from an event',
  (privateText) => {
    expect(JSON.stringify(getSentryOptions().beforeSend(EVENT))).not.toContain(privateText);
  },
);

it('keeps what locates the crash', () => {
  expect(getSentryOptions().beforeSend(EVENT)).toMatchObject({
    release: EVENT.release,
    contexts: { device: { model: 'iPad13,1' } },
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: [FRAME] } }] },
  });
});
