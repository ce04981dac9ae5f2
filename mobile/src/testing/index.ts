export * from './actions';
export * from './apiStub';
export * from './fakeDevice';
export * from './FakeWebSocket';
export * from './fixtures';
export * from './render';
export * from './rewardFixtures';
