import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

const TONES = ['primary', 'success', 'warning', 'danger', 'best', 'neutral'];
const TEXT_PAIRS = [
  ['onAction', 'action'],
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...['text', 'textMuted', ...TONES].flatMap((color) =>
    ['background', 'card', 'fill'].map((background) => [color, background]),
  ),
];

/** WCAG's relative luminance of a `#rrggbb` color. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text color of the %s theme has a contrast of at least 4.5', (_scheme, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    (names) => calculateContrast(names.map((name) => colors[name])) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
