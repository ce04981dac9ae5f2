import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[_/]/g, ' ')
    .toLowerCase();
}

function buildSearchText(zone: RawTimeZone): string {
  const { alternativeName, countryName, abbreviation, dstAbbreviation, mainCities, group } = zone;
  return normalizeText(
    [alternativeName, countryName, abbreviation, dstAbbreviation, ...mainCities, ...group].join(' '),
  );
}

/** Returns "New York" for "America/New_York". */
export function formatTimezone(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/**
 * Returns the zones in which each word of `query` starts a word of a city, the country or the zone's name.
 * The zones that contain one of `preferredTimezones` come first, and the others by city.
 */
export function searchTimezones(query: string, preferredTimezones: string[]): RawTimeZone[] {
  const words = normalizeText(query).split(/[\s,]+/);
  const matches = rawTimeZones
    .filter((zone) => {
      const searchText = ` ${buildSearchText(zone)}`;
      return words.every((word) => searchText.includes(` ${word}`));
    })
    .sort((first, second) => (formatTimezone(first.name) < formatTimezone(second.name) ? -1 : 1));
  const isPreferred = (zone: RawTimeZone): boolean => preferredTimezones.some((name) => zone.group.includes(name));
  return [...matches.filter(isPreferred), ...matches.filter((zone) => !isPreferred(zone))];
}
