import { useWindowDimensions } from 'react-native';

const MAX_CONTENT_WIDTH = 640;

/** How many cells of `minCellWidth` points fit the screen, up to `maxCount`. Larger text needs wider cells. */
export function useColumnCount(minCellWidth: number, maxCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (minCellWidth * Math.max(fontScale, 1)));
  return Math.min(Math.max(fittingCount, 1), maxCount);
}
