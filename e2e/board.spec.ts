import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { barriers, button, expect, field, LAPTOP, open, samplePhoto, shown, test } from './support/index.ts';

/** A real PDF, printed by the browser. */
async function printPdf(page: Page, name: string) {
  await page.setContent('<h1>One</h1><h1 style="break-before: page">Two</h1>');
  return { name, mimeType: 'application/pdf', buffer: await page.pdf() };
}

async function download(page: Page, start: () => Promise<void>) {
  const [saved] = await Promise.all([page.waitForEvent('download'), start()]);
  return { name: saved.suggestedFilename(), content: await readFile(await saved.path()) };
}

async function choose(page: Page, title: string, action: string) {
  await button(page, new RegExp(`^Actions for .${title}.$`)).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

test('staff fill a folder with many files, and a member opens and shares them', async ({ page, team, anotherPage }) => {
  const [pdf, photo] = await Promise.all([printPdf(page, 'Guide_d’accueil.pdf'), samplePhoto(2000, 1500)]);
  await team.owner.api.call('createFolder', { body: { id: randomUUID(), name: 'Archive' } });
  const staff = await anotherPage({ viewport: LAPTOP });
  await open(staff, team.owner, '/board');
  await button(staff, 'Manage').click();
  await button(staff, 'New folder').click();
  await field(staff, 'Folder name').fill('Starter kit');
  await button(staff, 'Save').click();

  await staff.route('**/files/board/**', (route) => route.abort(), { times: 1 });
  const choosing = staff.waitForEvent('filechooser');
  await button(staff, 'Add files').click();
  await (
    await choosing
  ).setFiles([
    { ...photo, name: 'Affiche été.jpg' },
    pdf,
    { ...pdf, name: 'Cut.pdf', buffer: pdf.buffer.subarray(0, 900) },
    { name: 'Logo.svg', mimeType: 'image/svg+xml', buffer: Buffer.from('<svg/>') },
  ]);
  const upload = (title: string) => staff.getByRole('listitem').filter({ hasText: title });
  await expect(upload('Cut')).toContainText('isn’t a PDF, or it is incomplete');
  await expect(upload('Logo')).toContainText('It must be a PDF up to 50 MB');
  await upload('Affiche').getByRole('button', { name: 'Retry' }).click();
  await expect(button(staff, /^Affiche été/)).toBeVisible();

  await button(staff, 'Add a link').click();
  await field(staff, 'Title').fill('Shop');
  await field(staff, 'Link address').fill('https://shop.example/spring');
  await button(staff, 'Save').click();
  await expect(button(staff, /^Shop/)).toBeVisible();
  await button(staff, 'Move up').nth(1).click();
  const top = async (title: RegExp) => (await button(staff, title).boundingBox())?.y ?? NaN;
  await expect.poll(async () => (await top(/^Affiche/)) < (await top(/^Guide/))).toBe(true);
  await choose(staff, 'Shop', 'Edit');
  await field(staff, 'Title').fill('Unsaved');
  await button(staff, 'Close').click();
  await button(staff, 'Discard the changes').click();
  await choose(staff, 'Shop', 'Move to another folder');
  await button(staff, 'Archive').click();
  await expect(button(staff, /^Shop/)).toBeHidden();

  await open(page, await team.member(), '/board');
  await expect(button(page, /^Archive ?1 item/)).toBeVisible();
  await expect(button(page, 'Manage')).toBeHidden();
  await button(page, /^Starter kit ?2 items/).click();
  expect(await download(page, () => button(page, 'Download').click())).toEqual({
    name: 'Guide d’accueil.pdf',
    content: pdf.buffer,
  });
  expect(await barriers(page)).toEqual([]);

  const [reader] = await Promise.all([page.context().waitForEvent('page'), button(page, /^Guide/).click()]);
  const viewer = () => reader.frames().find((frame) => frame.url().startsWith('chrome-extension:'));
  await expect.poll(() => viewer()?.locator('#pagelength').textContent()).toBe('2');
  const pdfLink = reader.url();
  await reader.close();

  await button(page, 'Affiche été').click();
  const picture = await download(page, () =>
    page.getByRole('dialog').getByRole('button', { name: 'Download' }).click(),
  );
  expect([picture.name, picture.content.toString('hex', 0, 2)]).toEqual(['Affiche été.jpg', 'ffd8']);

  // Chromium has no share sheet on Linux, so one is stood in.
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = (shared) => {
      document.body.dataset.shared = shared?.files?.map(({ name, type, size }) => `${name} ${type} ${size}`).join();
      return Promise.resolve();
    };
  });
  await page.goto('/app/board');
  await page.getByRole('searchbox').fill('ETE');
  await button(page, 'Affiche été').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Share' }).click();
  await expect(page.locator('body')).toHaveAttribute(
    'data-shared',
    `Affiche été.jpg image/jpeg ${picture.content.length}`,
  );

  await button(staff, 'Back').click();
  await choose(staff, 'Starter kit', 'Delete');
  await button(staff, 'Delete').click();
  await expect(button(staff, /^Starter kit/)).toBeHidden();
  expect((await fetch(pdfLink)).status).toBe(404);
});

test('a ready-made text is copied, or sent to a contact by name', async ({ page, team, context }) => {
  const { id } = await team.owner.api.call('createFolder', { body: { id: randomUUID(), name: 'Messages' } });
  await team.owner.api.call('createResource', {
    id,
    body: { id: randomUUID(), kind: 'text', title: 'Invitation', text: 'Hello {name}, Q&A at 8?' },
  });
  const member = await team.member();
  await member.api.call('createContact', { body: { id: randomUUID(), name: 'Zoé', phone: '+33 6 39 98 00 01' } });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.route('https://wa.me/**', (route) => route.fulfill({ body: 'WhatsApp' }));
  await open(page, member, `/board/${id}`);

  await button(page, 'Copy').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Hello, Q&A at 8?');

  await button(page, 'Send…').click();
  await button(page, /Zoé/).click();
  const [chat] = await Promise.all([context.waitForEvent('page'), button(page, 'WhatsApp').click()]);
  await chat.waitForURL(/wa\.me/);
  const { pathname, searchParams } = new URL(chat.url());
  expect([pathname, searchParams.get('text')]).toEqual(['/33639980001', 'Hello Zoé, Q&A at 8?']);
});
