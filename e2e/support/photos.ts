import type { Page } from '@playwright/test';

/** Keeps chosen photos from being read, as a slow download of the HEIC decoder does, until the returned function is called. */
export async function holdPhotos(page: Page) {
  const hold = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    const decode = createImageBitmap.bind(window);
    window.createImageBitmap = (file: ImageBitmapSource) => promise.then(() => decode(file));
    return { resolve };
  });
  return () => hold.evaluate(({ resolve }) => resolve());
}
