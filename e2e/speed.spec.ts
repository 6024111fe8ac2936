import { randomUUID } from 'node:crypto';
import { HOME_GOAL_KB, weighCode } from '../bench/browser/downloads.ts';
import { fillLists, like, scrollToOldest } from '../bench/browser/long-lists.ts';
import { watchRenders } from '../bench/browser/renders.ts';
import { disk, kept } from './support/disk.ts';
import { button, expect, field, LAPTOP, link, open, shown, Team, test } from './support/index.ts';

const post = (author, text) => author.api.call('createPost', { body: { id: randomUUID(), text } });
const goTo = (page, name) => link(page, new RegExp(`^${name}`)).click();

/** From now on no read is answered. Writes and the app's own files go through. */
const holdReads = (page) =>
  page.route(
    ({ pathname }) => !/^\/(app\/|healthz)/.test(pathname),
    (route) => (route.request().method() === 'GET' ? undefined : route.continue()),
  );

async function confirm(page, action) {
  await button(page, action).click();
  await page.getByRole('dialog', { name: /\?$/ }).getByRole('button', { name: action }).click();
}

test(`the first Home needs at most ${HOME_GOAL_KB} kB of script and style`, async ({ page, team }) => {
  const weight = weighCode(page);
  await open(page, await team.member(), '/');
  await expect(shown(page, 'Your level')).toBeVisible();
  const kilobytes = await weight();
  expect(kilobytes).toBeGreaterThan(100);
  expect(kilobytes).toBeLessThanOrEqual(HOME_GOAL_KB);
});

test('seen screens show before any reply, on return and after a new launch', async ({ page, emptyServer }) => {
  const team = await Team.create(emptyServer);
  const leader = await team.member();
  const recruit = await team.member({ displayName: 'Rémi Recruit', sponsorCode: leader.sponsorCode });
  await team.course('Opening a conversation', [{ title: 'Listening' }]);
  await post(recruit, 'First order today');
  await leader.api.call('createTask', { body: { id: randomUUID(), title: 'Call Zoé' } });
  const { id } = await recruit.api.call('openConversation', { body: { memberId: leader.id } });
  for (const text of ['Are you free?', 'See you on Tuesday'])
    await recruit.api.call('sendMessage', { id, body: { id: randomUUID(), text } });

  async function tour() {
    const screens = {
      Home: 'Your level',
      Courses: 'Opening a conversation',
      Community: 'First order today',
      Tasks: 'Call Zoé',
      Team: 'Rémi Recruit',
      Messages: 'See you on Tuesday',
    };
    for (const [name, text] of Object.entries(screens)) {
      await goTo(page, name);
      await expect(page).toHaveTitle(name === 'Home' ? /^Hello/ : new RegExp(name));
      await expect(shown(page, text).first()).toBeVisible();
    }
    await button(page, /See you on Tuesday/).click();
    await expect(shown(page, 'Are you free?')).toBeVisible();
  }

  await page.setViewportSize(LAPTOP);
  await open(page, leader, '/');
  await tour();
  await kept(page, 'Are you free?');
  await holdReads(page);
  await tour();
  await page.route('**/auth/refresh', () => undefined);
  await page.goto(`${emptyServer.origin}/app/`);
  await tour();
});

test('what was blocked or deleted here leaves every cache, with no read answered', async ({ page, emptyServer }) => {
  const team = await Team.create(emptyServer);
  const [reader, friend] = await Promise.all([team.member(), team.member({ displayName: 'Fanny Friend' })]);
  const pest = await team.member({ displayName: 'Paul Pest', sponsorCode: reader.sponsorCode });
  await Promise.all([post(pest, 'Buy my list'), post(reader, 'Sent in haste'), post(friend, 'Good morning')]);
  await leaveTraces();
  await holdReads(page);

  await page.goForward();
  await expect(page).toHaveTitle(/^Post/);
  await button(page, 'Post options').click();
  await confirm(page, 'Delete');
  await page.getByRole('article').filter({ hasText: 'Buy my list' }).getByLabel('Post options').click();
  await confirm(page, 'Block');
  await expect(shown(page, 'Buy my list')).toHaveCount(0);
  await expectNoTrace();
  await expect.poll(() => disk(page)).not.toMatch(/Paul Pest|Buy my list|Sent in haste/);
  await page.reload();
  await expectNoTrace();

  async function leaveTraces() {
    await open(page, reader, '/');
    await expect(shown(page, 'Paul Pest')).toBeVisible();
    await goTo(page, 'Team');
    await expect(page).toHaveTitle(/Team/);
    await expect(shown(page, 'Paul Pest')).toBeVisible();
    await goTo(page, 'Community');
    await page.getByRole('article').filter({ hasText: 'Sent in haste' }).getByText('Comment').click();
    await expect(shown(page, 'No comments yet')).toBeVisible();
    await page.goBack();
    await kept(page, 'Buy my list');
  }

  async function expectNoTrace() {
    await goTo(page, 'Community');
    await expect(shown(page, 'Good morning')).toBeVisible();
    for (const name of ['Community', 'Team', 'Home']) {
      await goTo(page, name);
      await expect(page).toHaveTitle(name === 'Home' ? /^Hello/ : new RegExp(name));
      await expect(shown(page, /Paul Pest|Buy my list|Sent in haste/)).toHaveCount(0);
    }
  }
});

test('a member whom staff have just suspended leaves their cached directory', async ({ page, emptyServer }) => {
  const team = await Team.create(emptyServer);
  await team.member({ displayName: 'Paul Pest' });
  await page.setViewportSize(LAPTOP);
  await open(page, team.owner, '/community/members');
  await expect(shown(page, 'Paul Pest')).toBeVisible();
  await page.locator('a[href$="/staff/members"]').click();
  await expect(page).toHaveURL(/staff\/members/);
  await button(page, /Paul Pest.*team\.example/).click();
  await button(page, /^Suspend/).click();
  await field(page, 'Reason').fill('Spam');
  await holdReads(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await goTo(page, 'Community');
  await page.getByRole('tab', { name: 'Members' }).and(page.locator(':not([inert] *)')).click();
  await expect(page).toHaveURL(/community\/members/);
  await expect(shown(page, 'Paul Pest')).toHaveCount(0);
});

test('2,000 posts or messages keep few rows mounted, and a like renders one', async ({ page, emptyServer }) => {
  test.slow();
  const team = await Team.create(emptyServer);
  const [reader, writer] = await Promise.all([team.member(), team.member()]);
  const conversationId = await fillLists(emptyServer.dataDir, reader, writer);
  const rendersOf = await watchRenders(page);

  await open(page, reader, '/community');
  expect((await scrollToOldest(page, 'Post', 3000)).mostRows).toBeLessThan(100);
  await like(page, 'Post 1.'); // by its end, the list has come to rest
  const { rows } = await rendersOf(() => like(page, 'Post 2.'));
  expect(rows).toEqual([expect.stringContaining('Post 2.')]);

  await page.goto(`${emptyServer.origin}/app/messages/${conversationId}`);
  expect((await scrollToOldest(page, 'Message', 3000)).mostRows).toBeLessThan(100);
});
