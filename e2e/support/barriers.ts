import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** What axe finds on the page as it is now: any breach of WCAG's levels A and AA, and whatever else is serious. */
export async function barriers(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] });
    return violations
      .filter(
        ({ impact, tags }) =>
          impact === 'serious' || impact === 'critical' || tags.some((tag) => /^wcag\d+aa?$/.test(tag)),
      )
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}
