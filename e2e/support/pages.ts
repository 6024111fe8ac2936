import type { Locator, Page } from '@playwright/test';
import { signInByCookie } from './cookie.ts';
import type { Person } from './team.ts';

// Other tabs, and screens further down the stack, stay in the page. Each locator keeps to what is in front.
const inFront = (found: Locator) => found.filter({ visible: true }).and(found.page().locator(':not([inert] *)'));

export const button = (page: Page, name: string | RegExp) => inFront(page.getByRole('button', { name, exact: true }));

export const link = (page: Page, name: string | RegExp) => inFront(page.getByRole('link', { name, exact: true }));

export const field = (page: Page, name: string) => inFront(page.getByRole('textbox', { name, exact: true }));

export const shown = (page: Page, text: string | RegExp) => inFront(page.getByText(text));

/** Signs in and opens a path of the app, such as `/courses`. */
export async function open(page: Page, person: Person, path: string) {
  await signInByCookie(page, person);
  await page.goto(`${person.api.origin}/app${path}`);
}
