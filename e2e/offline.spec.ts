import { randomUUID } from 'node:crypto';
import { chmodSync, cpSync, globSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeServiceWorker } from '../scripts/builds/service-worker.ts';
import { webDir } from '../scripts/lib/paths.ts';
import { startScratchServer } from '../scripts/lib/server-process.ts';
import { disk, kept } from './support/disk.ts';
import { button, expect, field, open, samplePhoto, shown, Team, test } from './support/index.ts';

test.use({ serviceWorkers: 'allow' });

const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const lists = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return lists.flat().map(({ url }) => new URL(url).pathname);
  });

/** A member who has read a task and a conversation, in an app that is installed. */
async function prepare(page, team) {
  const [ana, ben] = await Promise.all([team.member(), team.member()]);
  await ana.api.call('createTask', { body: { id: randomUUID(), title: 'Call Zoé' } });
  const { id } = await ben.api.call('openConversation', { body: { memberId: ana.id } });
  await ben.api.call('sendMessage', { id, body: { id: randomUUID(), text: 'See you on Tuesday' } });
  await open(page, ana, '/tasks');
  await kept(page, 'Call Zoé');
  await page.goto(`/app/messages/${id}`);
  await kept(page, 'See you on Tuesday');
  await installed(page);
  return { ana, ben, id };
}

test('10. offline, what was read opens after a reload, sends are disabled and drafts wait', async ({
  page,
  context,
  team,
}) => {
  const course = await team.course('Opening a conversation', [{ title: 'Listening', body: 'Ask, then wait.' }]);
  const date = new Date().toLocaleDateString('sv', { timeZone: 'Europe/Paris' });
  const event = await team.owner.api.call('createEvent', {
    body: {
      id: randomUUID(),
      title: 'Monthly call',
      kind: 'meeting',
      videoLink: 'https://meet.example/1',
      date,
      time: '12:00',
      minutes: 60,
    },
  });
  const { ana, ben, id } = await prepare(page, team);
  await ana.api.call('createPost', { body: { id: randomUUID(), text: 'First order today' } });
  const screens = {
    '/': 'Your level',
    '/courses': 'Opening a conversation',
    [`/lessons/${course.lessons[0].id}`]: 'Ask, then wait.',
    '/calendar': 'Monthly call',
    [`/events/${event.id}`]: 'Monthly call',
    '/community': 'First order today',
  };
  for (const [address, text] of Object.entries(screens)) {
    await page.goto(`/app${address}`);
    await expect(shown(page, text).first()).toBeVisible();
    await kept(page, text.replace('Your level', 'standing'));
  }

  await context.setOffline(true);
  for (const [address, text] of Object.entries({ ...screens, '/tasks': 'Call Zoé' })) {
    await page.goto(`/app${address}`);
    await expect(shown(page, text).first()).toBeVisible();
    await expect(shown(page, 'No connection').first()).toBeVisible();
  }
  await page.goto('/app/goals');
  await expect(shown(page, 'isn’t on this device yet')).toBeVisible();

  await page.goto('/app/community');
  await button(page, 'New post').click();
  await field(page, 'Your post').fill('From the train');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles(await samplePhoto(800, 600));
  await kept(page, 'data:image/jpeg');
  await page.goto(`/app/messages/${id}`);
  await field(page, 'Message').fill('Written in the air');
  await field(page, 'Message').press('Enter');
  await kept(page, 'Written in the air');
  await page.reload();
  await expect(shown(page, 'See you on Tuesday')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue(/Written in the air/);
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(shown(page, 'No connection').first()).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Send').click();
  await expect.poll(async () => (await ben.api.call('listMessages', { id })).items).toHaveLength(2);
  await page.goto('/app/community');
  await button(page, 'New post').click();
  await button(page, 'Publish').click();
  await expect(button(page, /^Photo by/)).toBeVisible();
  expect(await disk(page)).not.toContain('data:image/jpeg');
  expect((await cachedPaths(page)).filter((cached) => !cached.startsWith('/app/'))).toEqual([]);

  await page.clock.setFixedTime(Date.now() + 24 * 60 * 60 * 1000);
  await context.setOffline(true);
  await page.goto('/app/');
  await expect(shown(page, 'Your level')).toBeVisible();
});

test('10. a connection that carries nothing is no connection, until it carries again', async ({
  page,
  team,
  server,
}) => {
  const { ben, id } = await prepare(page, team);
  // A paused server's port still takes connections, and nothing ever comes back.
  process.kill(server.pid, 'SIGSTOP');
  try {
    await page.goto('/app/tasks');
    await expect(shown(page, 'Call Zoé')).toBeVisible({ timeout: 5000 });
    await page.goto(`/app/messages/${id}`);
    await field(page, 'Message').fill('Written in a lift');
    await expect(shown(page, 'No connection').first()).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();
    await expect(shown(page, 'See you on Tuesday')).toBeVisible();
    expect(await page.evaluate(() => navigator.onLine)).toBe(true);
  } finally {
    process.kill(server.pid, 'SIGCONT');
  }
  await button(page, 'Send').click();
  await expect(shown(page, 'No connection')).toHaveCount(0);
  await expect.poll(async () => (await ben.api.call('listMessages', { id })).items).toHaveLength(2);
});

test('the app can be installed, and the next person finds nothing in it', async ({ page, context, team }) => {
  await prepare(page, team);
  const browser = await context.newCDPSession(page);
  const { errors, manifest } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  expect(await cachedPaths(page)).toEqual(
    expect.arrayContaining(manifest.icons.map(({ url }) => new URL(url).pathname)),
  );

  await field(page, 'Message').fill('Half a thought');
  await kept(page, 'Half a thought');
  await context.setOffline(true);
  await page.goto('/app/settings');
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(shown(page, 'App lock')).toHaveCount(0);
  await button(page, 'Sign out').click();
  await button(page, 'Sign out').last().click();
  await expect.poll(() => disk(page)).not.toMatch(/Zoé|Tuesday|thought|team\.example/);
  await context.setOffline(false);
  await expect.poll(() => context.cookies()).toEqual([]);
});

/** Makes a build into the next one, whose scripts all have new names. */
async function renew(folder) {
  const scripts = globSync('_expo/**/*.js', { cwd: folder }).map((name) => path.join(folder, name));
  for (const file of [path.join(folder, 'index.html'), ...scripts])
    writeFileSync(file, readFileSync(file, 'utf8').replace(/(-[0-9a-f]{32})\.js/g, '$1-next.js'));
  for (const file of scripts) renameSync(file, file.replace(/\.js$/, '-next.js'));
  await writeServiceWorker(folder);
}

test('a tab left open over an update moves to the new build and keeps its draft', async ({ page, anotherPage }) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'ttc-web-'));
  // Started by root, the server runs as another user.
  chmodSync(folder, 0o755);
  cpSync(process.env.TTC_WEB ?? webDir, folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const server = await startScratchServer(['--web', folder]);
  try {
    const member = await (await Team.create(server)).member();
    const tabs = [page, await anotherPage({ serviceWorkers: 'block' })];
    for (const tab of tabs) {
      await open(tab, member, '/profile');
      await field(tab, 'About me').fill('Half a thought');
    }
    await installed(page);
    await renew(folder);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect.poll(async () => (await cachedPaths(page)).join()).not.toMatch(/[0-9a-f]{32}\.js/);

    for (const tab of tabs) {
      await expect(field(tab, 'About me')).toHaveValue('Half a thought');
      // Until the browser drops them, the old scripts are still in its own cache.
      await (await tab.context().newCDPSession(tab)).send('Network.clearBrowserCache');
      await button(tab, 'Back').click();
      await expect(tab.locator('script[src*="metro-runtime-"]')).toHaveAttribute('src', /-next\.js$/);
      await tab.goto(`${server.origin}/app/profile`);
      await expect(field(tab, 'About me')).toHaveValue('Half a thought');
      await button(tab, 'Back').click();
      await expect(button(tab, /Settings/)).toBeVisible();
    }
  } finally {
    await server.stop();
    rmSync(folder, { recursive: true });
  }
});
