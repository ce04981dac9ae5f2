import { art } from './art';
import { auth } from './auth';
import { child } from './child';
import { common } from './common';
import { errors } from './errors';
import { shell } from './shell';
import { ui } from './ui';

export const en = {
  art,
  auth,
  child,
  common,
  errors,
  shell,
  ui,
} as const;
