import type { Page } from '@playwright/test';

interface InputCounts {
  tapCount: number;
  /** The number of `input` events, which typing in a field causes. */
  editCount: number;
}

/** Runs `action` and returns how much input `page` received meanwhile. */
export async function countInputs(page: Page, action: () => Promise<void>): Promise<InputCounts> {
  const countsHandle = await page.evaluateHandle(() => {
    const counts = { tapCount: 0, editCount: 0 };
    addEventListener('pointerup', () => (counts.tapCount += 1), true);
    addEventListener('input', () => (counts.editCount += 1), true);
    return counts;
  });
  await action();
  return countsHandle.jsonValue();
}
