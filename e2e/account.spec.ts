import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Page } from '@playwright/test';
import { webDir } from '../scripts/lib/paths.ts';
import { startScratchServer } from '../scripts/lib/server-process.ts';
import { button, expect, field, open, samplePhoto, shown, Team, test } from './support/index.ts';

const NEW_PASSWORD = 'amber heron lantern';
const CODE = /^[2-9A-Z]{4}-[2-9A-Z]{4}$/;

async function fill(page: Page, values: Record<string, string>, send: string) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  await button(page, send).click();
}

/** A team whose mail goes to a listener that accepts everything and keeps the codes. */
const mailTest = test.extend<{ mail: { team: Team; codes: string[] } }>({
  mail: async ({}, use) => {
    const codes: string[] = [];
    const listener = createServer((socket) => {
      let isInMessage = false;
      socket.write('220 ready\r\n');
      createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
        if (CODE.test(line)) codes.push(line);
        if (isInMessage && line !== '.') return;
        isInMessage = line === 'DATA';
        socket.write(`${{ DATA: 354, QUIT: 221 }[line] ?? 250} ok\r\n`);
      });
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const server = await startScratchServer([
      `--web=${path.resolve(process.env.TTC_WEB ?? webDir)}`,
      '--smtp-host=127.0.0.1',
      `--smtp-port=${(listener.address() as AddressInfo).port}`,
      '--mail-from=team@team.example',
    ]);
    await use({ team: await Team.create(server), codes });
    await server.stop();
    listener.close();
  },
});

test('acceptance 11: a member exports, deletes the account, and is gone', async ({ page, team, anotherPage }) => {
  const [member, reader] = await Promise.all([team.member(), team.member()]);
  const imageKey = await member.api.upload('post', await samplePhoto());
  await member.api.call('createPost', { body: { id: randomUUID(), text: 'My last post', imageKey } });
  await member.api.call('createContact', { body: { id: randomUUID(), name: 'Zoé Dupont' } });
  await reader.api.call('createPost', { body: { id: randomUUID(), text: 'A post that stays' } });
  const feed = await anotherPage();
  await open(feed, reader, '/community');
  await expect(shown(feed, 'My last post')).toBeVisible();

  await open(page, member, '/settings');
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Step 1 of 2')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Download my data/).click()]);
  expect(download.suggestedFilename()).toMatch(/^my-data-[\d-]+\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(new RegExp(`^PK.*contacts\\.json.*${imageKey}`, 's'));

  await button(page, 'Continue').click();
  await field(page, 'Your password').fill(member.password);
  await field(page, 'Your password').press('Enter');
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await fill(page, { 'Type DELETE to confirm': 'delete', 'Your password': 'not my password' }, 'Delete for good');
  await expect(shown(page, 'That isn’t your password.')).toBeVisible();
  await fill(page, { 'Your password': member.password }, 'Delete for good');
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  await expect(page).toHaveURL(/\/welcome$/);

  await page.goto('/app/sign-in');
  await fill(page, { Email: member.email, Password: member.password }, 'Sign in');
  await expect(shown(page, 'Wrong email or password.')).toBeVisible();
  await feed.reload();
  await expect(shown(feed, 'A post that stays')).toBeVisible();
  await expect(shown(feed, 'My last post')).toBeHidden();
});

test('an applicant deletes their account from the public address, in Arabic', async ({ team, anotherPage }) => {
  const { email, password, api } = await team.applicant();
  const page = await anotherPage({ locale: 'ar' });
  await page.goto(`${api.origin}/app/delete-account`);
  await fill(page, { 'البريد الإلكتروني': email, 'كلمة المرور': password }, 'تسجيل الدخول');
  await button(page, 'متابعة').click();
  await fill(page, { 'اكتب «حذف» للتأكيد': 'حذف', 'كلمة مرورك': password }, 'حذف نهائي');
  await expect(page).toHaveURL(/\/welcome$/);
  await expect(api.call('getMe', {})).rejects.toThrow('401');
});

test('the owner issues a reset code, and hands the team over', async ({ page, emptyServer, anotherPage }) => {
  const team = await Team.create(emptyServer);
  const [applicant, heir] = await Promise.all([team.applicant(), team.member()]);
  await open(page, team.owner, '/staff/members');
  await page.getByRole('searchbox').fill(applicant.email);
  await expect(shown(page, heir.email)).toBeHidden();
  await shown(page, applicant.email).click();
  await button(page, 'Password reset code').click();
  await fill(page, { 'Your password': team.owner.password }, 'Issue the code');
  const code = await shown(page, CODE).innerText();

  const theirs = await anotherPage();
  await theirs.goto(`${emptyServer.origin}/app/sign-in`);
  await button(theirs, 'Forgot your password?').click();
  await expect(shown(theirs, 'Ask its owner for a code')).toBeVisible();
  await fill(theirs, { Email: applicant.email, Code: code, 'New password': NEW_PASSWORD }, 'Save and sign in');
  await expect(shown(theirs, /Nadia Berger.* issued a reset code for your account, which was used/)).toBeVisible();

  await page.goto(`${emptyServer.origin}/app/delete-account`);
  await expect(button(page, 'Continue')).toBeDisabled();
  await button(page, 'Hand over the team').click();
  await shown(page, heir.email).click();
  await button(page, 'Hand over the team').click();
  await field(page, 'Your password').fill(team.owner.password);
  await page.keyboard.press('Enter');
  await expect(shown(page, 'is now the owner')).toBeVisible();
  await page.goto(`${emptyServer.origin}/app/delete-account`);
  await expect(button(page, 'Continue')).toBeEnabled();
  expect((await heir.api.call('getMe', {})).isOwner).toBe(true);
});

mailTest('a member resets the password and changes the email with mailed codes', async ({ page, mail }) => {
  const { email, api } = await mail.team.member();
  await page.goto(`${api.origin}/app/forgot-password`);
  await fill(page, { Email: email }, 'Email me a code');
  await expect.poll(() => mail.codes).toHaveLength(1);
  await fill(page, { Code: '2222-2222', 'New password': NEW_PASSWORD }, 'Save and sign in');
  await expect(shown(page, 'This code is wrong')).toBeVisible();
  await fill(page, { Code: mail.codes[0] ?? '' }, 'Save and sign in');
  await expect(page).toHaveURL(/\/app\/?$/);
  await expect(api.call('getMe', {})).rejects.toThrow('401');

  await page.goto(`${api.origin}/app/settings`);
  await button(page, /^Change email/).click();
  await fill(page, { 'New email': 'moved@team.example', 'Your password': NEW_PASSWORD }, 'Continue');
  await expect.poll(() => mail.codes).toHaveLength(2);
  await fill(page, { Code: mail.codes[1] ?? '' }, 'Confirm the address');
  await expect(button(page, /^Change email.*moved@team\.example/)).toBeVisible();
});

test('a member signs another device out, and a new password ends the rest', async ({ page, team, anotherPage }) => {
  const member = await team.member();
  const phone = await anotherPage();
  await phone.request.post(`${member.api.origin}/auth/signin`, {
    data: { email: member.email, password: member.password, useCookie: true },
    headers: { 'User-Agent': 'okhttp/4.12.0' },
  });
  const refresh = () => phone.request.post(`${member.api.origin}/auth/refresh`, { data: { useCookie: true } });
  await expect(await refresh()).toBeOK();
  await open(page, member, '/settings');
  await button(page, 'My devices').click();
  await expect(shown(page, 'This device')).toBeVisible();
  await button(page, 'Sign out Android').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign out Android')).toBeHidden();
  expect((await refresh()).status()).toBe(401);
  await member.api.call('getMe', {});

  await button(page, 'Back').click();
  await button(page, 'Change password').click();
  await fill(page, { 'Current password': member.password, 'New password': NEW_PASSWORD }, 'Save');
  await expect(shown(page, 'Password changed')).toBeVisible();
  await expect(member.api.call('getMe', {})).rejects.toThrow('401');
  await button(page, 'My devices').click();
  await expect(shown(page, 'This device')).toBeVisible();
  await expect(button(page, 'Sign out all other devices')).toBeHidden();
});
