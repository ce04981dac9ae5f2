import { adjustment } from './adjustment';
import { art } from './art';
import { auth } from './auth';
import { checklist } from './checklist';
import { child } from './child';
import { common } from './common';
import { dataExport } from './dataExport';
import { daysOff } from './daysOff';
import { errors } from './errors';
import { feed } from './feed';
import { ideas } from './ideas';
import { join } from './join';
import { live } from './live';
import { medals } from './medals';
import { parentHome } from './parentHome';
import { pictureMode } from './pictureMode';
import { reset } from './reset';
import { review } from './review';
import { rewardChildren } from './rewardChildren';
import { rewards } from './rewards';
import { settings } from './settings';
import { shell } from './shell';
import { shop } from './shop';
import { stats } from './stats';
import { tasks } from './tasks';
import { ui } from './ui';
import { undo } from './undo';

export const de = {
  adjustment,
  art,
  auth,
  checklist,
  child,
  common,
  dataExport,
  daysOff,
  errors,
  feed,
  ideas,
  join,
  live,
  medals,
  parentHome,
  pictureMode,
  reset,
  review,
  rewardChildren,
  rewards,
  settings,
  shell,
  shop,
  stats,
  tasks,
  ui,
  undo,
};
