import { palettes } from './tokens';

export type Palette = typeof palettes.light;

const [black, white] = ['#000000', '#ffffff'];
const leastContrast = 4.5;

export const isColour = (text: string) => /^#[\da-f]{6}$/i.test(text);

const channelAt = (colour: string, at: number) => parseInt(colour.slice(at, at + 2), 16);

function mix(from: string, to: string, share: number) {
  const channels = [1, 3, 5].map((at) => Math.round(channelAt(from, at) * (1 - share) + channelAt(to, at) * share));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function luminance(colour: string) {
  const linear = (at: number, level = channelAt(colour, at) / 255) =>
    level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  return 0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5);
}

/** The ratio that WCAG defines, from 1 to 21. */
export function contrast(one: string, other: string) {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Moves a colour towards another, only as far as it takes to stand out from its neighbours. */
function shade(colour: string, towards: string, neighbours: string[]) {
  for (let percent = 0; percent < 100; percent++) {
    const shaded = mix(colour, towards, percent / 100);
    if (neighbours.every((neighbour) => contrast(shaded, neighbour) >= leastContrast)) return shaded;
  }
  return towards;
}

function tint(palette: Palette, picked: string, extreme: string, onAccent: string): Palette {
  const { ground, surface, sunken, ink, muted, gold, danger } = palette;
  const grounds = [ground, surface, sunken, palette['gold-soft'], palette['danger-soft'], onAccent];
  const soft = shade(mix(surface, shade(picked, extreme, grounds), 0.14), surface, [ink, muted, gold, danger]);
  return { ...palette, accent: shade(picked, extreme, [...grounds, soft]), 'accent-soft': soft, 'on-accent': onAccent };
}

/** The palettes of a team. Its colour is darkened for light and lightened for dark, until text is legible. */
export const palettesFor = (accent: string) =>
  isColour(accent)
    ? {
        light: tint(palettes.light, accent, black, white),
        dark: tint(palettes.dark, accent, white, palettes.dark.ground),
      }
    : palettes;
