import { expect, type Page } from '@playwright/test';

/** The rows of the app's storage, as one text. */
export const disk = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onsuccess = () => {
          const reading = opening.result.transaction('keyval').objectStore('keyval').getAll();
          reading.onsuccess = () => resolve(reading.result.join());
        };
      }),
  );

export const kept = (page: Page, text: string) => expect.poll(() => disk(page)).toContain(text);
