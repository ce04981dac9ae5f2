import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PickResult } from './types';

function toPickResult(result: ImagePicker.ImagePickerResult): PickResult {
  const uri = result.assets?.[0]?.uri;
  return uri ? { status: 'picked', uri } : { status: 'canceled' };
}

async function takePhoto(): Promise<PickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? toPickResult(await ImagePicker.launchCameraAsync()) : { status: 'denied' };
}

/** The system's gallery picker needs no permission. */
async function pickFromGallery(): Promise<PickResult> {
  return toPickResult(await ImagePicker.launchImageLibraryAsync());
}

export const expoPhotoPicker: PhotoPicker = {
  // A picker that cannot open, such as under parental controls, throws.
  pickPhoto: (source) => (source === 'camera' ? takePhoto() : pickFromGallery()).catch(() => ({ status: 'denied' })),
  async getPendingResult() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'canceled' in result ? toPickResult(result) : { status: 'canceled' };
  },
};
