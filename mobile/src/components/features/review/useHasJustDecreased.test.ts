import { act, renderHook } from '@testing-library/react-native';

import { useHasJustDecreased } from './useHasJustDecreased';

async function renderCountChange(firstCount, secondCount) {
  const { result, rerender } = await renderHook(useHasJustDecreased, { initialProps: firstCount });
  await rerender(secondCount);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('is false after an increase', async () => {
  expect((await renderCountChange(1, 2)).current).toBe(false);
});

it('is true right after a decrease', async () => {
  expect((await renderCountChange(2, 1)).current).toBe(true);
});

it('is false 500 ms after a decrease', async () => {
  const result = await renderCountChange(2, 1);

  await act(() => jest.advanceTimersByTime(500));

  expect(result.current).toBe(false);
});
