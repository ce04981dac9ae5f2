import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { excuseInstance, revokeExcuse } from '../../../services/daysOff';
import type { Instance } from '../../../types';
import { isOptional } from '../../../utils/instanceStatus';
import { Notice } from '../../ui';
import { InstanceAction } from './InstanceAction';

interface ExcuseActionProps {
  instance: Instance;
  /** The family's current date. */
  today: string;
  onClose: () => void;
}

/** Excuses `instance` or revokes its excuse. Renders nothing where neither would change a streak. */
export function ExcuseAction({ instance, today, onClose }: ExcuseActionProps): ReactElement | null {
  const { t } = useTranslation();
  const { id, title, state, date, excuse } = instance;

  if (state === 'pending' || state === 'approved' || (!excuse && isOptional(instance))) return null;
  if (excuse && excuse !== 'single' && date >= today) {
    return <Notice tone="neutral" icon="umbrella-outline" message={t('daysOff.covered')} />;
  }
  return (
    <InstanceAction
      variant="secondary"
      icon={excuse ? 'arrow-undo' : 'umbrella-outline'}
      label={t(excuse ? 'daysOff.revoke' : 'daysOff.excuse')}
      hint={t(excuse ? 'daysOff.revokeHint' : 'daysOff.excuseHint')}
      successMessage={t(excuse ? 'daysOff.revoked' : 'daysOff.excused', { title })}
      sendRequest={(options) => (excuse ? revokeExcuse(id, options) : excuseInstance(id, options))}
      onClose={onClose}
    />
  );
}
