import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Notice } from '../../ui';

interface FormErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** Shows the error that `showServerError` could not assign to a field, until the next submit. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: FormErrorProps<Values, Output>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.server?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}
