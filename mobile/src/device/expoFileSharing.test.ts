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

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the file for the receiving app when the share sheet closes', async () => {
  const directory = arrangeFiles();

  await createExpoFileSharing()(DOWNLOAD);

  expect(directory.exists).toBe(true);
});

it('deletes the file five minutes after the share sheet has closed', async () => {
  const directory = arrangeFiles();
  await createExpoFileSharing()(DOWNLOAD);

  jest.advanceTimersByTime(5 * 60_000);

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
