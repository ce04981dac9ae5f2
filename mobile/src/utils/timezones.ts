import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { getName, registerLocale } from 'i18n-iso-countries';
import germanCountries from 'i18n-iso-countries/langs/de.json';
import spanishCountries from 'i18n-iso-countries/langs/es.json';

import { i18n } from '../i18n';

// tzdb is in English, and Hermes has no Intl.DisplayNames.
[germanCountries, spanishCountries].forEach(registerLocale);

/** Returns undefined in English, for which tzdb has the name. */
function translateCountry({ countryCode }: RawTimeZone): string | undefined {
  const language = i18n.resolvedLanguage ?? 'en';
  return language === 'en' ? undefined : getName(countryCode, language, { select: 'alias' });
}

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
    [alternativeName, countryName, translateCountry(zone), abbreviation, dstAbbreviation, ...mainCities, ...group].join(
      ' ',
    ),
  );
}

/** Returns "New York" for "America/New_York". */
export function formatTimezone(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns "Germany · Central European Time" in English. Other languages get the country alone: "Deutschland". */
export function describeTimezone(zone: RawTimeZone): string {
  return translateCountry(zone) ?? `${zone.countryName} · ${zone.alternativeName}`;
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
