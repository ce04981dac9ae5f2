import type { PhotoFiles, PhotoPicker, PickResult } from '../src/device/types';
import { calculateUploadSize, JPEG_QUALITY } from '../src/utils/photoSize';
import { requestPermission } from './browserPermissions';

const STORAGE_PREFIX = 'tidystar.photo.';

function openFileChooser(): Promise<PickResult> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.addEventListener('change', () => resolve({ status: 'picked', uri: URL.createObjectURL(input.files![0]!) }));
    input.addEventListener('cancel', () => resolve({ status: 'canceled' }));
    input.click();
  });
}

/** A file chooser stands in for both the camera and the gallery. */
export const browserPhotoPicker: PhotoPicker = {
  pickPhoto: async (source) => (requestPermission(source) === 'granted' ? openFileChooser() : { status: 'denied' }),
  getPendingResult: async () => ({ status: 'canceled' }),
};

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps the photos in localStorage as data URLs, so that they survive a reload. */
export const browserPhotoFiles: PhotoFiles = {
  async savePhoto(uri) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const canvas = Object.assign(document.createElement('canvas'), calculateUploadSize(bitmap));
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const fileName = `${crypto.randomUUID()}.jpg`;
    localStorage.setItem(STORAGE_PREFIX + fileName, canvas.toDataURL('image/jpeg', JPEG_QUALITY));
    return fileName;
  },
  async readPhoto(fileName) {
    const dataUrl = localStorage.getItem(STORAGE_PREFIX + fileName);
    return dataUrl === null ? null : readBlob(dataUrl);
  },
  deletePhoto: async (fileName) => localStorage.removeItem(STORAGE_PREFIX + fileName),
  listPhotos: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(STORAGE_PREFIX))
      .map((key) => key.slice(STORAGE_PREFIX.length)),
};
