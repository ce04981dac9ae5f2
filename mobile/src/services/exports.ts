import { getLocales } from 'expo-localization';

import type { Download } from '../device/types';
import { serializeLocalDate } from '../utils/localDate';
import { buildApiUrl, getBearerToken } from './client';

export type ExportKind = 'stars' | 'data';

export function buildExportDownload(kind: ExportKind, familyId: string): Download {
  const url = buildApiUrl(`/families/${familyId}/export/${kind}`);
  const token = getBearerToken() ?? '';
  const date = serializeLocalDate(new Date());
  if (kind === 'data') {
    return { url, token, fileName: `tidystar-family-${date}.json`, mimeType: 'application/json' };
  }
  // Where the decimal separator is a comma, Excel splits a CSV file at semicolons.
  const delimiter = getLocales()[0].decimalSeparator === ',' ? 'semicolon' : 'comma';
  return { url: `${url}?delimiter=${delimiter}`, token, fileName: `tidystar-stars-${date}.csv`, mimeType: 'text/csv' };
}
