export * from './FormError';
export * from './FormIntro';
export * from './FormTextField';
export * from './inputProps';
