import { Dimensions } from 'react-native';

/**
 * React Native Web always reports a `fontScale` of 1. From the next resize on, this reports the root element's
 * `data-font-scale` instead, which the screenshot scenes set. Call it before any other listener is added.
 */
export function reportEmulatedFontScale(): void {
  Dimensions.addEventListener('change', ({ window }: { window: { fontScale: number } }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
