import type { Page } from '@playwright/test';
import { palettes } from '../app/src/ui/tokens.ts';
import { barriers, expect, LAPTOP, test } from './support/index.ts';
import { tour, VISITORS } from './support/tour.ts';

const SMALL_PHONE = { width: 320, height: 640 };

// Every two of language, width and scheme meet once.
const LOOKS = {
  de: [
    { viewport: SMALL_PHONE, colorScheme: 'light' },
    { viewport: LAPTOP, colorScheme: 'dark' },
  ],
  ar: [
    { viewport: SMALL_PHONE, colorScheme: 'dark' },
    { viewport: LAPTOP, colorScheme: 'light' },
  ],
} as const;

/** Boxes that cut their content off at a side, with no ellipsis to say so. The page itself is such a box. */
const overflows = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('body, body :not(input, textarea, svg, svg *)')]
      .filter((box) => {
        const { overflowX, textOverflow } = getComputedStyle(box);
        return overflowX === 'hidden' && textOverflow !== 'ellipsis' && box.scrollWidth > box.clientWidth + 1;
      })
      .map((box) => `overflow by ${box.scrollWidth - box.clientWidth} px: ${box.innerText.slice(0, 80)}`),
  );

const redrawn = (page: Page) =>
  page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
    await Promise.allSettled([document.fonts.ready, ...document.getAnimations().map(({ finished }) => finished)]);
  });

for (const [locale, looks] of Object.entries(LOOKS)) {
  test.describe(locale, () => {
    test.use({ locale, baseURL: undefined, reducedMotion: 'reduce' });

    for (const visitor of VISITORS) {
      test(`each screen for ${visitor} is accessible, fits and logs no error`, async ({ page, demoServer }) => {
        test.slow();
        const errors: string[] = [];
        page.on('console', (message) => message.type() === 'error' && errors.push(`console: ${message.text()}`));
        page.on('pageerror', (error) => errors.push(`uncaught: ${error.message}`));

        async function inspect() {
          for (const { viewport, colorScheme } of looks) {
            await page.setViewportSize(viewport);
            await page.emulateMedia({ colorScheme });
            await expect(page.locator('html')).toHaveCSS('--ground', palettes[colorScheme].ground);
            await redrawn(page);
            const faults = [...(await barriers(page)), ...(await overflows(page)), ...errors.splice(0)];
            expect.soft(faults, `${viewport.width} px, ${colorScheme}`).toEqual([]);
          }
        }

        for await (const route of tour(page, demoServer.origin, visitor)) {
          await test.step(route, inspect, { timeout: 45_000 });
        }
      });
    }
  });
}
