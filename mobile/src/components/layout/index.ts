export * from './FormScreen';
export * from './Grid';
export * from './Screen';
export * from './ScreenHeader';
export * from './TabBar';
export * from './useRefreshControl';
