import { describe, expect, it } from '@jest/globals';

import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

const SURFACES = ['background', 'surface', 'card', 'surfaceMuted', 'primaryContainer'];
const TEXT_PAIRS = [
  ...['foreground', 'foregroundMuted', 'primary', 'danger', 'success'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...['pinyinMode', 'radicalMode', 'strokeMode', 'success'].flatMap((mode) => [
    [mode, `${mode}Container`],
    ['foregroundMuted', `${mode}Container`],
  ]),
  ...['primary', 'danger', 'strokeActive'].map((fill) => ['onPrimary', fill]),
  ...['foreground', 'foregroundMuted', 'primary'].map((text) => [text, 'wordChip']),
  ['onInverse', 'inverse'],
  ['inversePrimary', 'inverse'],
];

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_, palette) => {
  it.each(TEXT_PAIRS)('has a text contrast of 4.5 for %s on %s', (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['gridLine', 'strokeActive', 'border', 'starOutline', 'switchTrack'])(
    'has a graphics contrast of 3 for %s on a card',
    (token) => {
      expect(getContrastRatio(palette[token], palette.card)).toBeGreaterThanOrEqual(3);
    },
  );
});

it('has a graphics contrast of 3 for the dark stroke outline', () => {
  expect(getContrastRatio(DARK_PALETTE.strokePending, DARK_PALETTE.card)).toBeGreaterThanOrEqual(3);
});
