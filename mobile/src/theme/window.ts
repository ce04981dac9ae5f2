import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 720;

/** Whether the window is too short for both the controls and full-size decoration. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
