import {DARK_PALETTE, LIGHT_PALETTE} from './colors';

const WCAG_AA_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_themeName, {colors, tones}) => {
  const surfacePairs = ['text', 'textSecondary', 'link'].flatMap(name => [
    [`${name} on the page`, colors[name], colors.page],
    [`${name} on a card`, colors[name], colors.card],
  ]);
  const tonePairs = Object.entries(tones).flatMap(([name, tone]) => [
    [`${name} on its tint`, tone.foreground, tone.background],
    [`white on the ${name} fill`, colors.onPrimary, tone.fill],
  ]);

  it.each([...surfacePairs, ...tonePairs])(
    'meets WCAG AA for %s',
    (_pairName, foreground, background) => {
      expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(
        WCAG_AA_CONTRAST,
      );
    },
  );
});
