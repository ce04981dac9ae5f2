import { adjustment } from './adjustment';
import { art } from './art';
import { auth } from './auth';
import { child } from './child';
import { common } from './common';
import { errors } from './errors';
import { parentHome } from './parentHome';
import { review } from './review';
import { shell } from './shell';
import { ui } from './ui';

export const en = {
  adjustment,
  art,
  auth,
  child,
  common,
  errors,
  parentHome,
  review,
  shell,
  ui,
} as const;
