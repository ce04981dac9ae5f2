import type { ReactElement } from 'react';
import type { Control, FieldValues } from 'react-hook-form';

import { Button, type ButtonProps } from '../../ui';
import { FormError } from './FormError';

interface FormSubmitProps<Values extends FieldValues, Output> extends ButtonProps {
  control: Control<Values, unknown, Output>;
}

/** A form's footer: the error that belongs to no field, above the submit button. */
export function FormSubmit<Values extends FieldValues, Output>({
  control,
  ...buttonProps
}: FormSubmitProps<Values, Output>): ReactElement {
  return (
    <>
      <FormError control={control} />
      <Button {...buttonProps} />
    </>
  );
}
