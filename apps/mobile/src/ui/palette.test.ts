import { themes } from './palette';

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const levels = [luminance(first), luminance(second)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

function pairsBelow(least: number, inks: string[], grounds: string[]) {
  return inks
    .flatMap((ink) => grounds.map((ground) => ({ ink, ground, ratio: contrast(ink, ground) })))
    .filter(({ ratio }) => !(ratio >= least));
}

test('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(Object.entries(themes))('the %s scheme', (_, { colors, tones, status, tints }) => {
  const swatches = [...Object.values(tones), ...Object.values(status), ...tints];
  const solids = swatches.map((swatch) => swatch.solid);
  const softs = swatches.map((swatch) => swatch.soft);
  const grounds = [colors.ground, colors.surface, colors.sunken];

  test('keeps every ink readable on every ground and tint', () => {
    const inks = [colors.text, colors.muted, ...solids];
    expect(pairsBelow(4.5, inks, [...grounds, ...softs])).toEqual([]);
  });

  test('keeps text readable on solid fills', () => {
    expect(pairsBelow(4.5, [colors.onSolid], [colors.text, ...solids])).toEqual([]);
  });

  test('keeps the outlines of controls visible', () => {
    expect(pairsBelow(3, [colors.outline], grounds)).toEqual([]);
  });

  test('gives each order status a colour of its own', () => {
    const statusColors = Object.values(status).map((swatch) => swatch.solid);
    expect(new Set(statusColors).size).toBe(statusColors.length);
  });
});
