import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { excuseInstance, revokeExcuse } from '../../../services/daysOff';
import type { Instance } from '../../../types';
import { getErrorMessage } from '../../../utils/errors';
import { isOptional } from '../../../utils/instanceStatus';
import { Button, Notice, useToast } from '../../ui';
import { isInstanceOutdated } from '../review/reviewError';

interface ExcuseButtonProps {
  instance: Instance;
  /** The family's current date. */
  today: string;
  onDone: () => void;
}

/** Excuses `instance` or takes its excuse back. Renders nothing where neither would change a streak. */
export function ExcuseButton({ instance, today, onDone }: ExcuseButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id, title, state, date, excuse } = instance;
  const change = useApiMutation({
    mutationFn: excuse ? revokeExcuse : excuseInstance,
    topics: ['tasks', 'instances', 'stars'],
    onSuccess: (changed) => {
      showToast(t(changed.excuse ? 'daysOff.excused' : 'daysOff.revoked', { title }));
      onDone();
    },
    onError: (error) => {
      if (!isInstanceOutdated(error)) return showToast(getErrorMessage(error), 'error');
      showToast(t('undo.changed'), 'info');
      onDone();
    },
  });

  if (state === 'pending' || state === 'approved' || (!excuse && isOptional(instance))) return null;
  if (excuse && excuse !== 'single' && date >= today) {
    return <Notice tone="neutral" icon="umbrella-outline" message={t('daysOff.covered')} />;
  }
  return (
    <Button
      variant="secondary"
      icon={excuse ? 'arrow-undo' : 'umbrella-outline'}
      label={t(excuse ? 'daysOff.revoke' : 'daysOff.excuse')}
      busy={change.isPending}
      onPress={() => change.mutate(id)}
    />
  );
}
