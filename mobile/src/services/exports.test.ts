import * as Localization from 'expo-localization';

import { buildExportDownload } from './exports';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['.', 'comma'],
  [',', 'semicolon'],
])('with the decimal separator "%s" requests the delimiter %s', (decimalSeparator, delimiter) => {
  jest.spyOn(Localization, 'getLocales').mockReturnValue([{ decimalSeparator }]);

  expect(buildExportDownload('stars', 'family-1').url).toContain(
    `/families/family-1/export/stars?delimiter=${delimiter}`,
  );
});
