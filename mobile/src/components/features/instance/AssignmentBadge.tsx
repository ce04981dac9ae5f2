import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../../hooks/useActiveProfile';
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
  const isChild = useActiveProfile().role === 'child';
  if (mode === 'everyone') return null;

  const label = isChild && mode === 'take_turns' ? t('child.shared.yourTurn') : t(`tasks.assignment.${mode}.label`);
  return <Badge tone="accent" icon={assignmentIcons[mode]} label={label} />;
}
