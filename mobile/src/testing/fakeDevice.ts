import type { DeviceServices, PickResult } from '../device/types';

/** Device services whose functions are Jest mocks. */
export function createFakeDevice(): jest.MockedObjectDeep<DeviceServices> {
  const photoFileNames = new Set<string>();
  let savedPhotoCount = 0;

  return jest.mocked<DeviceServices>({
    secureStorage: {
      readSessionToken: jest.fn(async () => null),
      writeSessionToken: jest.fn(async () => {}),
      deleteSessionToken: jest.fn(async () => {}),
      readTokensToRevoke: jest.fn(async () => []),
      writeTokensToRevoke: jest.fn(async () => {}),
    },
    connectivity: { subscribe: jest.fn(() => () => {}), refresh: jest.fn() },
    haptics: { playTap: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    speech: { speak: jest.fn(), stop: jest.fn() },
    sharing: {
      shareDownload: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
    },
    DateTimePicker: jest.fn(() => null),
    photoPicker: {
      pickPhoto: jest.fn(async (): Promise<PickResult> => ({ status: 'picked', uri: 'file:///cache/picked.heic' })),
      getPendingResult: jest.fn(async (): Promise<PickResult> => ({ status: 'canceled' })),
    },
    photoFiles: {
      savePhoto: jest.fn(async () => {
        savedPhotoCount += 1;
        const fileName = `photo-${savedPhotoCount}.jpg`;
        photoFileNames.add(fileName);
        return fileName;
      }),
      readPhoto: jest.fn(async (fileName) => (photoFileNames.has(fileName) ? new Blob([fileName]) : null)),
      deletePhoto: jest.fn(async (fileName) => void photoFileNames.delete(fileName)),
      listPhotos: jest.fn(async () => [...photoFileNames]),
    },
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      replaceReminders: jest.fn(async () => {}),
      getPushToken: jest.fn(async () => ({ token: 'push-token', platform: 'ios' as const })),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    crashReporter: { reportError: jest.fn() },
    openSettings: jest.fn(),
    setRecentsPreviewHidden: jest.fn(),
    getDeviceName: jest.fn(() => 'Test phone'),
    getTimezone: jest.fn(() => 'America/New_York'),
  });
}
