import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../ui';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onSubmitEditing,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const queryClient = useQueryClient();

  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      // Like a busy button, the keyboard's return key must not send a form again.
      onSubmitEditing={(event) => queryClient.isMutating() === 0 && onSubmitEditing?.(event)}
      error={fieldState.error?.message}
    />
  );
}
