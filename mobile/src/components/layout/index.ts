export * from './FormScreen';
export * from './Screen';
export * from './ScreenHeader';
export * from './TabBar';
export * from './useRefreshControl';
