import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { ListRow, Switch, type IconName } from '../../ui';

interface FormSwitchRowProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
  icon: IconName;
  label: string;
  description?: string;
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...row
}: FormSwitchRowProps<Values>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;

  return <ListRow {...row} trailing={<Switch label={row.label} value={value} onChange={onChange} />} />;
}
