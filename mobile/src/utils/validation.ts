import { z } from 'zod';

import { i18n } from '../i18n';
import { EMAIL_PATTERN, LIMITS } from './limits';

interface Range {
  min: number;
  max: number;
}

const requiredError = { error: (): string => i18n.t('errors.field.required') };

function countCodePoints(text: string): number {
  return [...text].length;
}

/** Trimmed text whose length counts code points, as on the server. Without `min` it may be empty. */
export function createTextRule({ min = 0, max }: { min?: number; max: number }): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) >= min, requiredError)
    .refine((text) => countCodePoints(text) <= max, { error: () => i18n.t('errors.maxLength', { max }) });
}

function isIntegerInRange(text: string, { min, max }: Range): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}

/** Converts the text of a number field to an integer. */
export function createIntegerRule(range: Range): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine((text) => isIntegerInRange(text, range), { error: () => i18n.t('errors.range', { ...range }) })
    .transform(Number);
}

export const nameRule = createTextRule(LIMITS.name);

export const emailRule = createTextRule(LIMITS.email).regex(EMAIL_PATTERN, { error: () => i18n.t('errors.email') });

export const passwordRule = z.string().min(1, requiredError);

/** The upper limit counts bytes, because bcrypt does. */
export const newPasswordRule = z
  .string()
  .refine((password) => countCodePoints(password) >= LIMITS.newPassword.min, {
    error: () => i18n.t('errors.minLength', { min: LIMITS.newPassword.min }),
  })
  .refine((password) => new TextEncoder().encode(password).length <= LIMITS.newPassword.max, {
    error: () => i18n.t('errors.field.too_long'),
  });

function getBirthYearRange(): Range {
  return { min: LIMITS.birthYear.min, max: new Date().getFullYear() };
}

/** Converts an empty field to undefined. */
export const birthYearRule = z
  .string()
  .trim()
  .refine((text) => text === '' || isIntegerInRange(text, getBirthYearRange()), {
    error: () => i18n.t('errors.birthYear', { ...getBirthYearRange() }),
  })
  .transform((text) => (text === '' ? undefined : Number(text)));
