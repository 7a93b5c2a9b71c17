import {buttonTokens, darkColors, lightColors, toneTokens} from './colors';
import type {ColorPair, ColorToken} from './colors';

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function createPairs(
  foregrounds: ColorToken[],
  backgrounds: ColorToken[],
): ColorPair[] {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({foreground, background})),
  );
}

const textPairs = [
  ...Object.values(toneTokens),
  ...Object.values(buttonTokens),
  ...createPairs(
    ['onSurface', 'onSurfaceVariant', 'primary', 'success', 'warning', 'error'],
    ['background', 'surface', 'surfaceVariant', 'primaryContainer'],
  ),
  ...createPairs(['onHeader', 'onHeaderVariant'], ['header']),
  ...createPairs(['onViewer', 'onViewerVariant'], ['viewer']),
  ...createPairs(['surface', 'inversePrimary'], ['onSurface']),
];

test('measures black on white as 21:1', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s palette', (_scheme, palette) => {
  test.each(textPairs)(
    '$foreground on $background reaches 4.5:1',
    ({foreground, background}) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
