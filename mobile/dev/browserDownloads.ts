import type { Download } from '../src/device/types';

/** Saves the file where a phone opens the share sheet. */
export async function saveDownload({ url, token, fileName }: Download): Promise<void> {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
  if (!response.ok) throw new Error(`The download of ${fileName} failed with status ${response.status}`);

  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
