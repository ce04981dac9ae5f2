import { act, renderHook, screen } from '@testing-library/react-native';

import { ToastProvider, useToast } from './Toast';

async function renderToastHook() {
  const { result } = await renderHook(useToast, { wrapper: ToastProvider });
  return (message) => act(() => result.current(message));
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('replaces the previous toast', async () => {
  const showToast = await renderToastHook();
  await showToast('Saved');

  await showToast('Deleted');

  expect(screen.getByRole('alert')).toHaveTextContent(/^\W*Deleted$/);
});

it('hides the toast after 4 seconds', async () => {
  const showToast = await renderToastHook();
  await showToast('Saved');

  await advanceTime(4000);

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

it('restarts the timeout for a replacing toast', async () => {
  const showToast = await renderToastHook();
  await showToast('Saved');
  await advanceTime(3000);

  await showToast('Deleted');
  await advanceTime(3000);

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});
