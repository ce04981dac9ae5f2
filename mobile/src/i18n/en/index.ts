import { adjustment } from './adjustment';
import { art } from './art';
import { auth } from './auth';
import { child } from './child';
import { common } from './common';
import { errors } from './errors';
import { join } from './join';
import { live } from './live';
import { parentHome } from './parentHome';
import { reset } from './reset';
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
  join,
  live,
  parentHome,
  reset,
  review,
  shell,
  ui,
} as const;
