export { DateRow } from './DateRow';
export * from './FormError';
export * from './FormIntro';
export * from './FormSubmit';
export * from './FormTextField';
export * from './inputProps';
