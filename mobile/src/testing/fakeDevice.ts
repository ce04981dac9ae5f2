import type { DeviceServices } from '../device/types';

/** Device services whose functions are Jest mocks. */
export function createFakeDevice(): jest.MockedObjectDeep<DeviceServices> {
  return jest.mocked<DeviceServices>({
    secureStorage: {
      readSessionToken: jest.fn(async () => null),
      writeSessionToken: jest.fn(async () => {}),
      deleteSessionToken: jest.fn(async () => {}),
    },
    connectivity: { subscribe: jest.fn(() => () => {}), refresh: jest.fn() },
    haptics: { playTap: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    sharing: { shareText: jest.fn(async () => {}), copyText: jest.fn(async () => {}) },
    getDeviceName: jest.fn(() => 'Test phone'),
    getTimezone: jest.fn(() => 'America/New_York'),
  });
}
