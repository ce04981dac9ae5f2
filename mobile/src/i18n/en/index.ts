import { art } from './art';
import { common } from './common';
import { ui } from './ui';

export const en = {
  art,
  common,
  ui,
} as const;
