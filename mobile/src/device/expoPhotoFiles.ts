import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { calculateUploadSize, JPEG_QUALITY } from '../utils/photoSize';
import type { PhotoFiles } from './types';

/** The operating system may purge the cache directory, where the picker and the manipulator write. */
function openPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'queued-photos');
  directory.create({ idempotent: true });
  return directory;
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** Re-encoding also converts HEIC and removes the GPS tags. */
async function shrinkPhoto(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize(calculateUploadSize(original)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return new File(saved.uri);
}

/** The picker's copy has the full size and the GPS tags. A file outside the app's cache is not the app's to delete. */
function deletePickedCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
}

export const expoPhotoFiles: PhotoFiles = {
  async savePhoto(uri) {
    const fileName = `${randomUUID()}.jpg`;
    const file = await shrinkPhoto(uri);
    await file.move(new File(openPhotoDirectory(), fileName));
    deletePickedCopy(uri);
    return fileName;
  },
  async readPhoto(fileName) {
    const file = new File(openPhotoDirectory(), fileName);
    // React Native's FormData streams a file that is described by these three fields.
    return file.exists ? ({ uri: file.uri, name: fileName, type: 'image/jpeg' } as unknown as Blob) : null;
  },
  deletePhoto: async (fileName) => deleteIfExists(new File(openPhotoDirectory(), fileName)),
  listPhotos: async () =>
    openPhotoDirectory()
      .list()
      .map(({ name }) => name),
};
