import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { i18n } from '../i18n';
import { ApiError, type ApiErrorCode } from '../services/apiError';

/** Returns the text that a user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('errors.unknown');
  // A newer server can send a code that this version has no text for.
  return error instanceof ApiError ? i18n.t(`errors.api.${error.code}`, { defaultValue }) : defaultValue;
}

interface ServerErrorOptions<Values> {
  /** The field that an error code refers to, such as `{ email_taken: 'email' }`. */
  fieldByCode?: Partial<Record<ApiErrorCode, Path<Values>>>;
  /** The path of the form's values in the request body, such as `child.`. */
  pathPrefix?: string;
}

/** Sets each field error on its form field, and any other error on `root.server`, which `FormError` shows. */
export function showServerError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  { fieldByCode = {}, pathPrefix = '' }: ServerErrorOptions<Values> = {},
): void {
  const codeField = error instanceof ApiError ? fieldByCode[error.code] : undefined;
  if (codeField) {
    form.setError(codeField, { message: getErrorMessage(error) }, { shouldFocus: true });
    return;
  }

  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  const fieldNames = Object.keys(form.getValues()) as Path<Values>[];
  let shownCount = 0;
  for (const { field, code } of fieldErrors) {
    // A nested path, such as `assigneeIds.0`, belongs to its top-level field.
    const fieldName = fieldNames.find((name) => `${field}.`.startsWith(`${pathPrefix}${name}.`));
    if (fieldName) {
      form.setError(fieldName, { message: i18n.t(`errors.field.${code}`) }, { shouldFocus: shownCount === 0 });
      shownCount += 1;
    }
  }
  if (shownCount === 0 || shownCount < fieldErrors.length) {
    form.setError('root.server', { message: getErrorMessage(error) });
  }
}
