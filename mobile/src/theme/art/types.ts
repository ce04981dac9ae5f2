import type { ColorToken } from '../colors';

export interface ArtEntry {
  /** Metro asset ID. */
  source: number;
  tint: Extract<ColorToken, `tint-${string}`>;
}
