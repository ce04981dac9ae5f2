import { act } from '@testing-library/react-native';

import { renderHookWithProviders, setOnline } from '../../testing';
import { useRefreshControl } from './useRefreshControl';

it.each([true, false])('shows the spinner of an unfinished refresh only online (isOnline: %s)', async (isOnline) => {
  const { result } = await renderHookWithProviders(() => useRefreshControl(() => new Promise(() => {})));
  await setOnline(isOnline);

  await act(() => result.current.props.onRefresh());

  expect(result.current.props.refreshing).toBe(isOnline);
});
