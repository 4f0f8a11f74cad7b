import { palettes, tones } from './theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const texts = [
  'ink',
  'muted',
  'home',
  'solarText',
  'importText',
  'exportText',
  'warningText',
  'dangerText',
];
const pairs = [
  ...texts.flatMap((text) => ['page', 'card', 'well'].map((ground) => [text, ground])),
  ...Object.values(tones).map(({ text, tint }) => [text, tint]),
  ['solarText', 'solarTint'],
  ['onPrimary', 'primary'],
  ['onInk', 'ink'],
  ['onTooltip', 'tooltip'],
];

test.each(Object.entries(palettes))('no text falls under a contrast of 4.5 in %s', (_, colors) => {
  const faint = pairs.filter((pair) => {
    const levels = pair.map((name) => luminance(colors[name]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });
  expect(faint).toEqual([]);
});
