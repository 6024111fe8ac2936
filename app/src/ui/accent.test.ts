import { contrast, palettesFor } from './accent';
import { palettes } from './tokens';

const levels = ['00', '1c', '47', '76', '99', 'c4', 'ff'];
const colours = levels.flatMap((r) => levels.flatMap((g) => levels.map((b) => `#${r}${g}${b}`)));
const pairs = [
  ...['ground', 'surface', 'sunken', 'accent-soft', 'gold-soft', 'danger-soft', 'on-accent'].map((name) => [
    'accent',
    name,
  ]),
  ...['ink', 'muted', 'gold', 'danger'].map((name) => [name, 'accent-soft']),
];

test('contrast has the values that WCAG gives', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54);
  expect(contrast('#ff0000', '#ffffff')).toBeCloseTo(4);
});

test('any accent leaves all text legible, in light and in dark', () => {
  const faint = ['', ...colours].flatMap((colour) =>
    Object.values(palettesFor(colour)).flatMap((palette) =>
      pairs
        .filter(([text, ground]) => !(contrast(palette[text], palette[ground]) >= 4.5))
        .map((pair) => [colour, ...pair]),
    ),
  );
  expect(faint).toEqual([]);
});

test('a legible accent stays as it was picked, and what is no colour changes nothing', () => {
  expect(palettesFor('#1d4f91').light.accent).toBe('#1d4f91');
  expect(palettesFor('#ffcc00').dark.accent).toBe('#ffcc00');
  expect(palettesFor('#12')).toBe(palettes);
});
