import type { Locator } from '@playwright/test';

/** Returns the center of one of `columnCount` day columns, relative to `chart`. */
export async function getColumnCenter(
  chart: Locator,
  columnIndex: number,
  columnCount: number,
): Promise<{ x: number; y: number }> {
  const box = await chart.boundingBox();
  if (!box) throw new Error('the chart is not visible');
  return { x: ((columnIndex + 0.5) * box.width) / columnCount, y: box.height / 2 };
}
