import { getChapterColor, HEADER_GRADIENT, THEME_COLORS } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'surface', 'surfaceMuted', 'accentMuted', 'successMuted', 'dangerMuted'];
const TEXT_COLORS = ['text', 'textMuted', 'primary', 'accentText', 'success', 'danger'];
const PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onAccent', 'white'],
  ...['onDark', 'onDarkMuted', 'onDarkAccent'].map((text) => [text, 'ownBubble']),
];

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_themeName, colors) => {
  test('gives each text color a contrast of 4.5 on each of its surfaces', () => {
    expect(PAIRS.filter(([text, surface]) => getContrast(colors[text], colors[surface]) < 4.5)).toEqual([]);
  });
});

test.each(['onDark', 'onDarkMuted', 'onDarkAccent'])(
  'gives %s a contrast of 4.5 on the header gradient',
  (token) => {
    expect(HEADER_GRADIENT.filter((stop) => getContrast(THEME_COLORS.light[token], stop) < 4.5)).toEqual([]);
  },
);

test('gives white text a contrast of 4.5 on each chapter color', () => {
  expect(
    [1, 2, 3, 4, 5, 6, 7, 8].filter((order) => getContrast('#FFFFFF', getChapterColor(order)) < 4.5),
  ).toEqual([]);
});
