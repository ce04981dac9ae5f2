import { i18n } from '../i18n';
import { describeTimezone, formatTimezone, searchTimezones } from './timezones';

afterEach(() => i18n.changeLanguage('en-US'));

it.each([
  ['new york', 'America/New_York'],
  ['  Berlin ', 'Europe/Berlin'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['japan', 'Asia/Tokyo'],
  ['Paris, France', 'Europe/Paris'],
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['calcutta', 'Asia/Kolkata'],
])('finds %p', (query, expectedName) => {
  expect(searchTimezones(query, []).map(({ name }) => name)).toContain(expectedName);
});

it('finds nothing for an unknown city', () => {
  expect(searchTimezones('atlantis', [])).toEqual([]);
});

it('lists a preferred zone first, also by a former name', () => {
  expect(searchTimezones('', ['Asia/Calcutta'])[0].name).toBe('Asia/Kolkata');
});

it('formats a zone as its city', () => {
  expect(formatTimezone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});

it.each([
  ['de-AT', 'Österreich', 'Europe/Vienna'],
  ['es-MX', 'estados unidos', 'America/Chicago'],
  ['es-ES', 'Spain', 'Europe/Madrid'],
])('finds in %s the country %p', async (languageTag, query, expectedName) => {
  await i18n.changeLanguage(languageTag);

  expect(searchTimezones(query, []).map(({ name }) => name)).toContain(expectedName);
});

it.each([
  ['en-US', 'Germany · Central European Time'],
  ['de-DE', 'Deutschland'],
  ['es-ES', 'Alemania'],
])('describes Berlin in %s as %p', async (languageTag, expected) => {
  await i18n.changeLanguage(languageTag);
  const [berlin] = searchTimezones('', ['Europe/Berlin']);

  expect(describeTimezone(berlin)).toBe(expected);
});
