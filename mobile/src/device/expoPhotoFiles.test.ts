import { expoPhotoFiles } from './expoPhotoFiles';

const mockFileUris = new Set();

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.exists = mockFileUris.has(this.uri);
    }
    create() {}
    delete() {
      mockFileUris.delete(this.uri);
    }
    move(destination) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: { uri: 'file:///cache' }, document: 'file:///documents' } };
});

jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 4032,
    height: 3024,
    saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }),
    release() {},
  };
  const context = { renderAsync: async () => image, resize: () => context, release() {} };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

afterEach(() => mockFileUris.clear());

it("replaces the picker's copy with a file in the document directory", async () => {
  mockFileUris.add('file:///cache/picked.heic');

  const fileName = await expoPhotoFiles.savePhoto('file:///cache/picked.heic');

  expect([...mockFileUris]).toEqual([`file:///documents/queued-photos/${fileName}`]);
});

it("keeps a picked file that is outside the app's cache", async () => {
  mockFileUris.add('file:///gallery/picked.heic');

  await expoPhotoFiles.savePhoto('file:///gallery/picked.heic');

  expect(mockFileUris).toContain('file:///gallery/picked.heic');
});

it('reads a missing photo as null', async () => {
  expect(await expoPhotoFiles.readPhoto('missing.jpg')).toBeNull();
});
