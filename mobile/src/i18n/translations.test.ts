import { resources } from '.';
import appConfig from '../../app.json';

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
// Interpolations such as {{count, number}}, and the tags that <Trans> replaces.
const PLACEHOLDER_PATTERN = /{{.*?}}|<.*?>/g;

function flattenTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getTexts(language) {
  return new Map(flattenTexts(resources[language].translation));
}

function listPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))].sort().join(' ');
}

const languages = Object.keys(resources);
const english = getTexts('en');

describe.each(languages.filter((language) => language !== 'en'))('%s compared with English', (language) => {
  const texts = getTexts(language);

  it('has no missing key', () => {
    expect([...english.keys()].filter((key) => !texts.get(key))).toEqual([]);
  });

  it('has no extra key', () => {
    expect([...texts.keys()].filter((key) => !english.has(key))).toEqual([]);
  });

  it('has the same placeholders in each text', () => {
    const sharedKeys = [...texts.keys()].filter((key) => english.has(key));
    const expected = sharedKeys.map((key) => `${key}: ${listPlaceholders(english.get(key))}`);
    const actual = sharedKeys.map((key) => `${key}: ${listPlaceholders(texts.get(key))}`);

    expect(actual).toEqual(expected);
  });
});

describe.each(languages)('%s', (language) => {
  it('has both forms of each plural', () => {
    const texts = getTexts(language);
    const expectedKeys = [...texts.keys()]
      .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
      .flatMap((key) => ['_one', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX_PATTERN, suffix)));

    expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([]);
  });

  it('has the plural rule that i18next applies on Hermes', () => {
    const counts = Array.from({ length: 1001 }, (_, count) => count);
    const rules = new Intl.PluralRules(language);
    const expected = counts.map((count) => (count === 1 ? 'one' : 'other'));

    expect(counts.map((count) => rules.select(count))).toEqual(expected);
  });

  it("has iOS's permission texts", () => {
    expect(appConfig.expo.locales[language].ios).toEqual({
      NSCameraUsageDescription: expect.stringContaining('Tidystar'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Tidystar'),
    });
  });
});

it('declares each language to the operating system', () => {
  const [, options] = appConfig.expo.plugins.find(([name]) => name === 'expo-localization');

  expect(options.supportedLocales).toEqual(languages);
});
