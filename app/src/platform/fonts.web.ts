import markaziArabic from '@fontsource-variable/markazi-text/files/markazi-text-arabic-wght-normal.woff2';
import markaziExtended from '@fontsource-variable/markazi-text/files/markazi-text-latin-ext-wght-normal.woff2';
import markaziLatin from '@fontsource-variable/markazi-text/files/markazi-text-latin-wght-normal.woff2';
import readexArabic from '@fontsource-variable/readex-pro/files/readex-pro-arabic-wght-normal.woff2';
import readexExtended from '@fontsource-variable/readex-pro/files/readex-pro-latin-ext-wght-normal.woff2';
import readexLatin from '@fontsource-variable/readex-pro/files/readex-pro-latin-wght-normal.woff2';
import ranges from '@fontsource-variable/readex-pro/unicode.json';

import type * as native from './fonts';

const sans = 'Readex, system-ui, sans-serif';

export const faces: typeof native.faces = {
  regular: { fontFamily: sans, fontWeight: '400' },
  medium: { fontFamily: sans, fontWeight: '500' },
  strong: { fontFamily: sans, fontWeight: '600' },
  display: { fontFamily: 'Markazi, serif', fontWeight: '600' },
};

const subsets = [
  ['Readex', readexArabic, ranges.arabic],
  ['Readex', readexExtended, ranges['latin-ext']],
  ['Readex', readexLatin, ranges.latin],
  ['Markazi', markaziArabic, ranges.arabic],
  ['Markazi', markaziExtended, ranges['latin-ext']],
  ['Markazi', markaziLatin, ranges.latin],
] as const;

/** The browser fetches a subset only when its script appears on screen. */
export const loadFonts: typeof native.loadFonts = () => {
  const rules = subsets.map(
    ([family, url, range]) =>
      `@font-face{font-family:${family};src:url("${url}");font-weight:400 700;font-display:swap;unicode-range:${range}}`,
  );
  // A style element, unlike the FontFace API, is copied along when the certificate is drawn as an image.
  document.head.append(Object.assign(document.createElement('style'), { textContent: rules.join('') }));
  return Promise.resolve();
};
