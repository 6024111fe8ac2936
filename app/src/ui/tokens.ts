// Tailwind reads this file too, so it imports nothing.

const light = {
  ground: '#f7f4ee',
  surface: '#ffffff',
  sunken: '#eee9df',
  line: '#e2dccf',
  outline: '#8b8577',
  ink: '#1d2622',
  muted: '#5d645e',
  accent: '#1f5c4a',
  'accent-soft': '#e0eee6',
  'on-accent': '#ffffff',
  gold: '#7d5a0c',
  'gold-bright': '#d9a53a',
  'gold-soft': '#faf0d6',
  danger: '#a8322a',
  'danger-soft': '#fbe7e3',
  scrim: '#14191799',
};

export type ColorName = keyof typeof light;

const dark: Record<ColorName, string> = {
  ground: '#141816',
  surface: '#1d2320',
  sunken: '#272e2a',
  line: '#313a35',
  outline: '#78837c',
  ink: '#eeebe3',
  muted: '#a9b1aa',
  accent: '#7fcbae',
  'accent-soft': '#1f372e',
  'on-accent': '#0d231b',
  gold: '#e8c169',
  'gold-bright': '#d9a53a',
  'gold-soft': '#372e17',
  danger: '#f5a097',
  'danger-soft': '#40231f',
  scrim: '#000000b3',
};

export const palettes = { light, dark };

export const radii = { none: '0px', sm: '6px', md: '10px', lg: '14px', xl: '22px', full: '9999px' };

/** From this width the app shows a side bar and, where it helps, two panes. */
export const wideFrom = 900;

/** Arabic lines are taller, for its marks and descenders. */
export const typeScale = {
  display: { face: 'display', size: 36, line: 38, arabicLine: 50 },
  title: { face: 'display', size: 26, line: 28, arabicLine: 38 },
  heading: { face: 'strong', size: 17, line: 24, arabicLine: 29 },
  body: { face: 'regular', size: 16, line: 24, arabicLine: 29 },
  label: { face: 'medium', size: 15, line: 21, arabicLine: 25 },
  small: { face: 'regular', size: 14, line: 20, arabicLine: 24 },
  caption: { face: 'medium', size: 12, line: 16, arabicLine: 20 },
} as const;
