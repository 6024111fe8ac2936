import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildServer } from './builds/server.ts';
import { buildWeb } from './builds/web.ts';
import { main } from './lib/main.ts';
import { fromRoot, fromUser, webDir } from './lib/paths.ts';
import { startScratchServer } from './lib/server-process.ts';
import { setUp } from './setup/needs.ts';
import { findChromium } from './setup/programs.ts';

const HEIGHTS: Record<string, number> = { 320: 640, 390: 844 };

await main(async () => {
  const { values } = parseArgs({
    options: {
      out: { type: 'string', default: fromRoot('build/screenshots') },
      only: { type: 'string', default: '.' },
      languages: { type: 'string', default: 'fr,de,ar' },
      widths: { type: 'string', default: '320,390,1280' },
      schemes: { type: 'string', default: 'light,dark' },
    },
  });
  await setUp(['go', 'postgres', 'ffmpeg', 'browser']);
  await Promise.all([buildServer(), buildWeb()]);
  // Imported late, since they need the npm packages that set-up installs.
  const [{ chromium }, { tour, VISITORS }] = await Promise.all([
    import('@playwright/test'),
    import('../e2e/support/tour.ts'),
  ]);
  const server = await startScratchServer(['--demo', '--web', webDir]);
  const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });
  const looks = values.widths
    .split(',')
    .flatMap((width) => values.schemes.split(',').map((scheme) => ({ width, scheme })));

  async function photograph(locale: string) {
    for (const visitor of VISITORS) {
      const page = await browser.newPage({
        locale,
        timezoneId: 'Europe/Paris',
        serviceWorkers: 'block',
        reducedMotion: 'reduce',
      });
      for await (const route of tour(page, server.origin, visitor, new RegExp(values.only))) {
        const name = route.match(/[a-z]+/g)?.join('-') ?? 'home';
        for (const { width, scheme } of looks) {
          await page.setViewportSize({ width: Number(width), height: HEIGHTS[width] ?? 800 });
          await page.emulateMedia({ colorScheme: scheme === 'dark' ? 'dark' : 'light' });
          await page.waitForTimeout(250);
          await page.screenshot({
            path: path.join(fromUser(values.out), `${locale}-${width}-${scheme}`, `${name}.png`),
          });
        }
      }
      await page.close();
    }
  }

  await Promise.all(values.languages.split(',').map(photograph));
  await Promise.all([browser.close(), server.stop()]);
  console.log(`The screenshots are in ${fromUser(values.out)}`);
});
