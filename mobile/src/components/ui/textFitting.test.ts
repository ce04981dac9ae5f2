import { fitText } from './textFitting';

const BOUNDS = { width: 200, maxLineCount: 2, minFontSize: 15, maxFontSize: 28 };

it.each(['Hi, Mia!', ''])('keeps the largest size for %p', (text) => {
  expect(fitText(text, BOUNDS)).toEqual({ fontSize: 28, hasOverflowingWord: false });
});

it('shrinks until a long word fits one line', () => {
  expect(fitText('Benachrichtigungen', BOUNDS)).toEqual({ fontSize: 20, hasOverflowingWord: false });
});

it('breaks a line after a hyphen instead of shrinking', () => {
  expect(fitText('Maximiliane-Charlotte', BOUNDS).fontSize).toBe(28);
});

it('shrinks until the words fit maxLineCount', () => {
  expect(fitText('one one one one one one one one', BOUNDS).fontSize).toBe(24);
});

it('does not shrink short words without maxLineCount', () => {
  expect(fitText('one one one one one one one one', { ...BOUNDS, maxLineCount: undefined }).fontSize).toBe(28);
});

it('reports a word that overflows at minFontSize', () => {
  expect(fitText('Meerschweinchenkäfigreinigung', BOUNDS)).toEqual({ fontSize: 15, hasOverflowingWord: true });
});

it('does not shrink for an overflowing word without maxLineCount', () => {
  expect(fitText('Meerschweinchenkäfigreinigung', { ...BOUNDS, maxLineCount: undefined }).fontSize).toBe(28);
});
