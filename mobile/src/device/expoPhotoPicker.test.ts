import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const URI = 'file:///cache/picked.heic';

it('reports a refused camera permission as denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

it('reports a gallery that cannot open as denied', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to resolve activity'));

  expect(await expoPhotoPicker.pickPhoto('gallery')).toEqual({ status: 'denied' });
});

it.each([
  [
    { canceled: false, assets: [{ uri: URI }] },
    { status: 'picked', uri: URI },
  ],
  [{ canceled: true, assets: null }, { status: 'canceled' }],
  [{ code: 'ERR_FAILED_TO_WRITE_FILE' }, { status: 'canceled' }],
  [null, { status: 'canceled' }],
])('converts the pending result %j to %j', async (pendingResult, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await expoPhotoPicker.getPendingResult()).toEqual(expected);
});
