import type { Page } from '@playwright/test';

const ANIMATION_ID = 'font-scale';

/** The part of a React fiber that is read here. React Native Web does not forward these props to the DOM. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Sets the `fontScale` that `useWindowDimensions` reports after the next resize. See mobile/dev/browserFontScale.ts. */
export async function setReportedFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((value) => (document.documentElement.dataset.fontScale = value), String(fontScale));
}

/** Scales every rendered Text and TextInput by `fontScale`, up to its `maxFontSizeMultiplier`, as a phone does. */
export async function scaleRenderedText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    ({ fontScale, id }) => {
      function getTextScale(element: Element): number {
        const hostFiber: Fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
        for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
          const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
          if (allowFontScaling === false) return 1;
          if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
        }
        return fontScale;
      }

      // All sizes are read before any is changed, because a nested Text inherits its size.
      const elements = document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea');
      const scaledTexts = [...elements].map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = getTextScale(element);
        const style = {
          fontSize: `${parseFloat(fontSize) * scale}px`,
          lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
        };
        return { element, style };
      });
      // A filling animation overrides the style without changing the attributes that React manages.
      for (const { element, style } of scaledTexts) element.animate(style, { id, fill: 'forwards' });
    },
    { fontScale, id: ANIMATION_ID },
  );
}

/** Reverts `scaleRenderedText`. */
export async function restoreRenderedText(page: Page): Promise<void> {
  await page.evaluate((id) => {
    for (const animation of document.getAnimations()) if (animation.id === id) animation.cancel();
  }, ANIMATION_ID);
}
