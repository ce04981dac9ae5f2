import { art } from './art';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { shell } from './shell';
import { ui } from './ui';

export const en = {
  art,
  auth,
  common,
  errors,
  shell,
  ui,
} as const;
