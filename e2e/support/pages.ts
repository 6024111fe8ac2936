import type { Page } from '@playwright/test';
import { signInByCookie } from './fixtures.ts';
import type { Person } from './team.ts';

// Screens further down the stack stay in the page, so each locator keeps to what is visible.

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true }).filter({ visible: true });

export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** Signs in and opens a path of the app, such as `/courses`. */
export async function open(page: Page, person: Person, path: string) {
  await signInByCookie(page, person);
  await page.goto(`${person.api.origin}/app${path}`);
}
