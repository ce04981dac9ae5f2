import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssignmentMode } from '../../../types';
import { Badge, type IconName } from '../../ui';

export const assignmentIcons: Record<AssignmentMode, IconName> = {
  everyone: 'people-outline',
  take_turns: 'swap-horizontal',
  first_to_finish: 'flash-outline',
};

/** Renders nothing for a task that everyone does. */
export function AssignmentBadge({ mode = 'everyone' }: { mode?: AssignmentMode }): ReactElement | null {
  const { t } = useTranslation();
  if (mode === 'everyone') return null;
  return <Badge tone="accent" icon={assignmentIcons[mode]} label={t(`tasks.assignment.${mode}.label`)} />;
}
