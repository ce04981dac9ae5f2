// Approximate advance widths of Nunito Black, in ems. The first match applies.
const CHARACTER_WIDTHS = [
  { pattern: /[ iíjlI.,:!']/, width: 0.3 },
  { pattern: /[frt-]/, width: 0.43 },
  { pattern: /[csz]/, width: 0.5 },
  { pattern: /[mw]/i, width: 0.95 },
  { pattern: /[A-ZÄÖÜ]/, width: 0.73 },
];
const DEFAULT_CHARACTER_WIDTH = 0.61;

function estimateWidth(text: string): number {
  const widths = [...text].map(
    (character) => CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ?? DEFAULT_CHARACTER_WIDTH,
  );
  return widths.reduce((sum, width) => sum + width, 0);
}

/** Splits after each space and hyphen, where a line may break. */
function splitWords(text: string): string[] {
  return text.match(/[^\s-]+[\s-]*/g) ?? [];
}

function countLines(words: string[], lineWidth: number): number {
  let lineCount = 1;
  let line = '';
  for (const word of words) {
    line += word;
    if (estimateWidth(line.trimEnd()) > lineWidth) {
      lineCount += 1;
      line = word;
    }
  }
  return lineCount;
}

interface TextBounds {
  width: number;
  maxLineCount?: number;
  minFontSize: number;
  maxFontSize: number;
}

interface TextFit {
  fontSize: number;
  /** A word is wider than `width` even at `minFontSize`. */
  hasOverflowingWord: boolean;
}

/** Finds the largest font size at which `text` fits `maxLineCount` lines without a break inside a word. */
export function fitText(text: string, bounds: TextBounds): TextFit {
  const { width, maxLineCount = Infinity, minFontSize, maxFontSize } = bounds;
  const words = splitWords(text);
  const wordWidths = words.map((word) => estimateWidth(word.trimEnd()));
  const fittingWordWidths = wordWidths.filter((wordWidth) => wordWidth * minFontSize <= width);
  const hasOverflowingWord = fittingWordWidths.length < wordWidths.length;
  // Shrinking shows more of a truncated text, but it does not help a word that is broken at any size.
  if (hasOverflowingWord && maxLineCount !== Infinity) return { fontSize: minFontSize, hasOverflowingWord };

  const fitsAt = (fontSize: number): boolean =>
    fittingWordWidths.every((wordWidth) => wordWidth * fontSize <= width) &&
    countLines(words, width / fontSize) <= maxLineCount;

  let fontSize = maxFontSize;
  while (fontSize > minFontSize && !fitsAt(fontSize)) fontSize = Math.max(fontSize - 1, minFontSize);
  return { fontSize, hasOverflowingWord };
}
