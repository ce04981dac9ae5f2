import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow, Switch } from '../../ui';
import type { TaskForm } from './taskForm';

export function AutoApproveRow({ form }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'autoApprove' }).field;
  const label = t('review.automatic.label');

  return (
    <ListRow
      icon="flash-outline"
      label={label}
      description={t('review.automatic.description')}
      trailing={<Switch label={label} value={value} onChange={onChange} />}
    />
  );
}
