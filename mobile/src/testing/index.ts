export * from './actions';
export * from './apiStub';
export * from './fakeDevice';
export * from './fixtures';
export * from './render';
