import { processColor } from 'react-native';
import { COLORS, getAvatarColors, TONES } from '../../src/theme/colors';
import type { ColorName } from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

type ColorPair = [foreground: ColorName, background: ColorName];

function createPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...createPairs(
    ['text', 'textMuted', 'accentText', 'dangerText'],
    ['background', 'surface', 'surfaceMuted', 'accentSurface', 'dangerSurface'],
  ),
  ...createPairs(['text', 'textMuted'], ['border', 'controlSurface']),
  ...Object.values(TONES).map(({ text, surface }): ColorPair => [
    text,
    surface,
  ]),
  ['onAccent', 'accent'],
  ['onDanger', 'dangerText'],
  ['background', 'text'],
];

const GRAPHIC_PAIRS = createPairs(
  ['controlBorder', 'okMeter', 'lowMeter'],
  ['background', 'surface'],
);

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(color: string) {
  const argb = processColor(color) as number;
  const [red, green, blue] = [16, 8, 0].map((shift) => {
    const channel = ((argb >> shift) & 0xff) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors: [string, string]) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computes the WCAG reference ratios', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(computeContrast('#767676', 'hsl(0, 0%, 100%)')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
  function findPairsBelow(pairs: ColorPair[], minContrast: number) {
    const colors = COLORS[scheme];
    return pairs.filter(
      ([foreground, background]) =>
        computeContrast(colors[foreground], colors[background]) < minContrast,
    );
  }

  test('has AA contrast for text on each surface', () => {
    expect(findPairsBelow(TEXT_PAIRS, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('has AA contrast for control borders and meters', () => {
    expect(findPairsBelow(GRAPHIC_PAIRS, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });

  test('has AA contrast for the avatar of each initial', () => {
    const failingNames = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].filter((name) => {
      const { text, surface } = getAvatarColors(name, scheme);
      return computeContrast(text, surface) < MIN_TEXT_CONTRAST;
    });

    expect(failingNames).toEqual([]);
  });
});
