import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoFileSharing } from './expoFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { createDownloadTask: jest.fn() }),
}));

const DOWNLOAD = { url: 'https://api.test/export', token: 'token', fileName: 'stars.csv', mimeType: 'text/csv' };

function arrangeFiles({ exists = false, downloadAsync = async () => {} } = {}) {
  const directory = { exists, create: () => (directory.exists = true), delete: () => (directory.exists = false) };
  Directory.mockImplementation(() => directory);
  File.mockImplementation((_directory, fileName) => ({ uri: `file:///cache/exports/${fileName}` }));
  File.createDownloadTask.mockReturnValue({ downloadAsync });
  shareAsync.mockReset();
  return directory;
}

it('keeps the file exactly as long as the share sheet is open', async () => {
  const directory = arrangeFiles();
  shareAsync.mockImplementation(async () => directory.exists);

  await createExpoFileSharing()(DOWNLOAD);

  await expect(shareAsync.mock.results[0].value).resolves.toBe(true);
  expect(directory.exists).toBe(false);
});

it('deletes a broken download without sharing it', async () => {
  const directory = arrangeFiles({ downloadAsync: () => Promise.reject(new Error('unexpected end of stream')) });

  await expect(createExpoFileSharing()(DOWNLOAD)).rejects.toThrow('unexpected end of stream');

  expect(shareAsync).not.toHaveBeenCalled();
  expect(directory.exists).toBe(false);
});

it('deletes the file of an earlier run at start', () => {
  const directory = arrangeFiles({ exists: true });

  createExpoFileSharing();

  expect(directory.exists).toBe(false);
});
