import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from './types';

// An Android app may still read the file after the share sheet has closed.
const DELETION_DELAY_MS = 5 * 60_000;

const uniformTypeIdentifiers = { 'application/json': 'public.json', 'text/csv': 'public.comma-separated-values-text' };

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export function createExpoFileSharing(): Sharing['shareDownload'] {
  const directory = new Directory(Paths.cache, 'exports');
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;
  // A file remains when the system ends the app before the timer fires.
  deleteDirectory(directory);

  return async function shareDownload({ url, token, fileName, mimeType }) {
    const file = new File(directory, fileName);
    clearTimeout(deletionTimer);
    deleteDirectory(directory);
    directory.create();
    try {
      // Rejects on an error status and on an incomplete body. File.downloadFileAsync times out after 10 s on Android.
      const options = { headers: { Authorization: `Bearer ${token}` }, sessionType: 'foreground' } as const;
      await File.createDownloadTask(url, file, options).downloadAsync();
      await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifiers[mimeType] });
      deletionTimer = setTimeout(() => deleteDirectory(directory), DELETION_DELAY_MS);
    } catch (error) {
      deleteDirectory(directory);
      throw error;
    }
  };
}
