import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssignmentMode } from '../../../types';
import { Notice } from '../../ui';
import { assignmentIcons } from '../instance/AssignmentBadge';

/** Explains a shared task to the child. Renders nothing for a task that everyone does. */
export function AssignmentNotice({ mode = 'everyone' }: { mode?: AssignmentMode }): ReactElement | null {
  const { t } = useTranslation();
  if (mode === 'everyone') return null;
  return <Notice icon={assignmentIcons[mode]} message={t(`child.shared.${mode}`)} />;
}
