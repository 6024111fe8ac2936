import { expect, type Page } from '@playwright/test';
import type { Person } from './team.ts';

/** Leaves the page's browser as this person's sign-in would, without the form: the cookie and the remembered account. */
export async function signInByCookie(
  page: Page,
  { id, email, password, api }: Pick<Person, 'id' | 'email' | 'password' | 'api'>,
) {
  await expect(
    await page.request.post(`${api.origin}/auth/signin`, { data: { email, password, useCookie: true } }),
  ).toBeOK();
  await page.goto(`${api.origin}/healthz`);
  await page.evaluate(
    (profileId) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('keyval', 'readwrite');
          writing.objectStore('keyval').put(profileId, 'account');
          writing.oncomplete = resolve;
        };
      }),
    id,
  );
}
