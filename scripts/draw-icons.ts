import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { main } from './lib/main.ts';
import { appDir } from './lib/paths.ts';
import { setUp } from './setup/needs.ts';
import { findChromium } from './setup/programs.ts';

// Draws the phone app's pictures from app/public/icon.svg: a square viewBox, one <rect> as ground, then the mark.

interface Picture {
  pixels: number;
  /** The share of the picture's width that the drawing takes. */
  scale: number;
  style: string;
}

const markAlone = 'rect { display: none }';
const silhouette = `${markAlone} svg * { fill: white }`;

const pictures: Record<string, Picture> = {
  // The stores round the corners themselves.
  icon: { pixels: 1024, scale: 1, style: 'rect { rx: 0 }' },
  // Android may crop to a circle of 61% of the width.
  'adaptive-icon': { pixels: 1024, scale: 0.62, style: markAlone },
  'monochrome-icon': { pixels: 1024, scale: 0.62, style: silhouette },
  'notification-icon': { pixels: 96, scale: 1.2, style: silhouette },
  splash: { pixels: 512, scale: 1, style: '' },
};

await main(async () => {
  await setUp(['browser']);
  const drawing = readFileSync(path.join(appDir, 'public/icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [name, { pixels, scale, style }] of Object.entries(pictures)) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`<style>svg { position: fixed; inset: 0; scale: ${scale} } ${style}</style>${drawing}`);
    await page.screenshot({ path: path.join(appDir, `assets/${name}.png`), omitBackground: true });
    console.log(`✓ Wrote app/assets/${name}.png`);
  }
  await browser.close();
});
