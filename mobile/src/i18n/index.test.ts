import { i18n, selectLanguageTag } from '.';

function buildLocales(languageTags) {
  return languageTags.map((languageTag) => ({ languageTag, languageCode: languageTag.split('-')[0] }));
}

it.each([
  [['de-AT', 'en-US'], 'de-AT'],
  [['ca-ES', 'es-ES', 'en-US'], 'es-ES'],
  [['fr-FR', 'ja-JP'], 'en'],
])('selects from the language list %j the tag %s', (languageTags, expected) => {
  expect(selectLanguageTag(buildLocales(languageTags))).toBe(expected);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  beforeEach(() => {
    jest.replaceProperty(globalThis, 'Intl', Object.create(Intl, { PluralRules: { value: undefined } }));
    i18n.services.pluralResolver.clearCache();
  });

  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['en-US', 1, 'Take 1 star'],
    ['en-US', 2, 'Take 2 stars'],
    ['es-MX', 0, 'No hay estrellas que quitar'],
    ['es-MX', 1, 'Quitar 1 estrella'],
    ['es-MX', 21, 'Quitar 21 estrellas'],
    ['de-DE-u-mu-celsius', 1, '1 Stern abziehen'],
    ['de-DE', 2, '2 Sterne abziehen'],
  ])('selects the plural form in %s for the count %i', async (languageTag, count, expected) => {
    await i18n.changeLanguage(languageTag);

    expect(i18n.t('adjustment.take', { count })).toBe(expected);
  });
});

it.each([
  ['es-MX', '12,500 estrellas ganadas'],
  ['es-ES', '12.500 estrellas ganadas'],
])('groups the digits of an interpolated number as %s does', async (languageTag, expected) => {
  await i18n.changeLanguage(languageTag);

  expect(i18n.t('medals.starsEarned', { count: 12_500 })).toBe(expected);
});
