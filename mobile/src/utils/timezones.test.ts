import { formatTimezone, searchTimezones } from './timezones';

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
