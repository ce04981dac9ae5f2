import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** For buttons, chips, badges and inputs, which have little room to wrap. */
export const MAX_CONTROL_FONT_SCALE = 1.6;
/** For headers and footers, which do not scroll and would leave no room for the content or the keyboard. */
export const MAX_BAR_FONT_SCALE = 1.3;

const LARGE_FONT_SCALE = 1.3;
const COMPACT_WINDOW_HEIGHT = 720;
const NARROW_WINDOW_WIDTH = 360;

/** Returns the system's text size as a factor, limited to `maxFontScale`. */
export function useFontScale(maxFontScale = MAX_FONT_SCALE): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}

export function useHasLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}

/** Whether a row has too little width for its text, because the window is narrow or the text is large. */
export function useIsNarrowLayout(): boolean {
  const isNarrowWindow = useIsNarrowWindow();
  return useHasLargeText() || isNarrowWindow;
}

/** Whether the window is too short for both the controls and full-size decoration. */
export function useIsCompactWindow(): boolean {
  const { height } = useWindowDimensions();
  return useHasLargeText() || height < COMPACT_WINDOW_HEIGHT;
}
