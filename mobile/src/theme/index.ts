export * from './art';
export * from './colors';
export * from './fonts';
export * from './navigationTheme';
export * from './window';
