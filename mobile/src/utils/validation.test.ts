import { birthYearRule, createIntegerRule, emailRule, nameRule, newPasswordRule } from './validation';

const starsRule = createIntegerRule({ min: 1, max: 100 });

it.each([
  ['trims a name', nameRule, '  Mia ', 'Mia'],
  ['counts an emoji as one character', nameRule, '🦊'.repeat(60), '🦊'.repeat(60)],
  ['trims an e-mail address', emailRule, 'mom@example.com ', 'mom@example.com'],
  ['keeps the spaces of a password', newPasswordRule, ' 123456 ', ' 123456 '],
  ['converts digits to an integer', starsRule, ' 100 ', 100],
  ['omits an empty birth year', birthYearRule, '', undefined],
  ['converts a birth year', birthYearRule, '2019', 2019],
])('%s', (_name, rule, input, expected) => {
  expect(rule.parse(input)).toBe(expected);
});

it.each([
  ['a blank name', nameRule, '   ', 'Please fill this in.'],
  ['a name of 61 characters', nameRule, 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ['an address without a domain', emailRule, 'mom@', 'Enter an e-mail like name@example.com.'],
  ['a password of 7 characters', newPasswordRule, '1234567', 'Use at least 8 characters.'],
  ['a password above 72 bytes', newPasswordRule, 'é'.repeat(37), 'This is too long.'],
  ['a fraction', starsRule, '1.5', 'Enter a whole number from 1 to 100.'],
  ['a number above the range', starsRule, '101', 'Enter a whole number from 1 to 100.'],
  ['a future birth year', birthYearRule, '2099', `Enter a year from 1990 to ${new Date().getFullYear()}.`],
])('rejects %s', (_name, rule, input, expected) => {
  expect(rule.safeParse(input).error.issues[0].message).toBe(expected);
});
