import palette from './palette.json';

const MIN_CONTRAST_RATIO = 4.5;

function parseChannels(hex) {
  return [1, 3, 5, 7].map((offset) => parseInt(hex.slice(offset, offset + 2) || 'ff', 16) / 255);
}

/** Returns the WCAG relative luminance of `color` drawn over the opaque `backdrop`. */
function calculateLuminance(color, backdrop) {
  const channels = parseChannels(color);
  const backdropChannels = parseChannels(backdrop);
  const alpha = channels[3];
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = channels[index] * alpha + backdropChannels[index] * (1 - alpha);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrastRatio(text, surface, backdrop) {
  const luminances = [text, surface].map((color) => calculateLuminance(color, backdrop) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const surfacesByText = {
  foreground: ['background', 'card', 'raised', 'input', 'primary-soft', 'info-soft', 'error-soft', 'success-soft'],
  muted: ['background', 'card', 'input', 'primary-soft', 'error-soft'],
  accent: ['background', 'card', 'primary-soft', 'info-soft', 'error-soft'],
  star: ['background', 'card'],
  success: ['background', 'card', 'success-soft'],
  error: ['background', 'card', 'input', 'error-soft'],
  pending: ['background', 'card', 'pending-soft'],
  'on-primary': ['primary'],
  'on-gold': ['gold'],
  'on-fill': ['success-fill', 'error-fill', 'hero-middle'],
  'on-hero': ['hero-start', 'hero-middle', 'hero-end'],
  'on-hero-muted': ['hero-start', 'hero-middle', 'hero-end'],
};
const pairs = Object.entries(surfacesByText).flatMap(([text, surfaces]) => surfaces.map((surface) => [text, surface]));

describe.each(Object.entries(palette))('%s palette', (_scheme, colors) => {
  it.each(pairs)('has readable %s text on %s', (text, surface) => {
    const actual = calculateContrastRatio(colors[text], colors[surface], colors.background);

    expect(actual).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it('defines the same tokens in both schemes', () => {
  expect(Object.keys(palette.dark)).toEqual(Object.keys(palette.light));
});
