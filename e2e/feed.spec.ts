import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  button,
  expect,
  field,
  holdPhotos,
  open,
  type Person,
  samplePhoto,
  shown,
  Team,
  test,
} from './support/index.ts';

const post = (author: Person, text: string) => author.api.call('createPost', { body: { id: randomUUID(), text } });
const article = (page: Page, text: string | RegExp) =>
  page.getByRole('article').filter({ hasText: text, visible: true });

async function choose(page: Page, text: string, action: string) {
  await article(page, text).getByRole('button', { name: 'options' }).click();
  await button(page, action).click();
}

test('a post with a picture and a mention is liked, commented on, edited and deleted', async ({
  page,
  team,
  anotherPage,
}) => {
  const author = await team.member({ displayName: 'Zoé Author' });
  const friend = await team.member({ displayName: 'Hélène Friend' });
  await open(page, author, '/community');
  await button(page, 'New post').click();
  await field(page, 'Your post').pressSequentially('Thanks @helene fr');
  await page.getByRole('dialog').getByRole('button', { name: 'Hélène Friend' }).click();
  await page.keyboard.type('for example.org/tips');
  const release = await holdPhotos(page);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles(await samplePhoto(800, 600));
  await expect(button(page, 'Publish')).toBeDisabled();
  await release();
  await expect(button(page, 'Remove the photo')).toBeVisible();

  await page.reload();
  await button(page, 'New post').click();
  await expect(field(page, 'Your post')).toHaveValue('Thanks @Hélène Friend for example.org/tips');
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(article(page, 'Thanks')).toHaveCount(1);
  await expect(page.getByRole('link', { name: 'example.org/tips' })).toHaveAttribute(
    'href',
    'https://example.org/tips',
  );

  const other = await anotherPage();
  await open(other, friend, '/notifications');
  await shown(other, /Zoé Author.* mentioned you/).click();
  await button(other, /^Photo by/).click();
  await expect(other.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 800);
  await other.keyboard.press('Escape');
  await button(other, 'Like (0)').click();
  await field(other, 'Your comment').fill('My plesure');
  await button(other, 'Send').click();
  await expect(field(other, 'Your comment')).toHaveValue('');
  await choose(other, 'My plesure', 'Edit');
  await other.getByRole('dialog').getByRole('textbox').fill('My pleasure');
  await button(other, 'Save').click();
  await expect(article(other, 'My pleasure')).toContainText('edited');

  await choose(page, 'Thanks', 'Edit');
  await field(page, 'Your post').fill('Bravo @Hélène Friend!');
  await button(page, 'Save').click();
  await expect(article(page, 'Bravo')).toContainText('edited');
  await expect(button(page, /^Photo by/)).toBeVisible();
  await expect(button(page, 'Like (1)')).toBeVisible();
  await page.getByRole('link', { name: '@Hélène Friend' }).click();
  await expect(page).toHaveURL(new RegExp(`/members/${friend.id}`));
  await page.goBack();
  await button(page, '1 comment').click();
  await expect(article(page, 'My pleasure')).toBeVisible();

  await choose(other, 'My pleasure', 'Delete');
  await button(other, 'Delete').click();
  await expect(shown(other, 'No comments yet')).toBeVisible();
  await choose(page, 'Bravo', 'Delete');
  await button(page, 'Delete').click();
  await expect(page).toHaveURL(/\/community$/);
  await expect(article(page, 'Bravo')).toHaveCount(0);
  await other.reload();
  await expect(shown(other, 'This post is no longer available.')).toBeVisible();
});

test('a long feed scrolls, holds still for new posts, is searched and ranks its authors', async ({
  page,
  emptyServer,
}) => {
  const team = await Team.create(emptyServer);
  const writer = await team.member({ displayName: 'Wanda Writer' });
  const reader = await team.member({ displayName: 'Rémi Reader' });
  await post(reader, 'Un café avec Hélène');
  for (let number = 1; number <= 30; number++) await post(writer, `Tip ${number}.`);
  await page.clock.install();
  await open(page, reader, '/community');
  await article(page, 'Tip 30.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(article(page, 'Un café')).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();

  const reading = article(page, 'Tip 1.');
  const place = await reading.boundingBox();
  await post(writer, 'Fresh news');
  await page.clock.fastForward(20_000);
  await expect(button(page, '1 new post')).toBeVisible();
  await reading.getByRole('button', { name: 'Comment' }).click();
  const reread = page.waitForResponse(/\/posts\?.*cursor=/);
  await button(page, 'Back').click();
  await reread;
  await expect(button(page, '1 new post')).toBeVisible();
  expect(await reading.boundingBox()).toEqual(place);
  await button(page, '1 new post').click();
  await expect(article(page, 'Fresh news')).toBeInViewport();
  await expect(button(page, '1 new post')).toBeHidden();

  await button(page, 'Search the feed').click();
  await page.getByRole('searchbox').fill('CAFE avec helene');
  await expect(article(page, /./)).toHaveText([/Un café avec Hélène/]);

  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await page.getByRole('tab', { name: 'This month' }).click();
  await expect(page.getByRole('listitem').filter({ hasText: 'Wanda Writer', visible: true })).toContainText(
    '10 points',
  );
  await expect(shown(page, 'Your rank: 2')).toBeVisible();
  await expect(shown(page, /48 points to reach .Bronze/)).toBeVisible();
  await button(page, /^My points/).click();
  await expect(shown(page, '1 post')).toBeVisible();
});

test('rapid likes show at once and are collapsed, and a failed one is taken back', async ({ page, team }) => {
  const author = await team.member();
  const { id } = await post(author, 'Like me');
  await open(page, await team.member(), `/posts/${id}`);
  const sent: string[] = [];
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/like', async (route) => {
    sent.push(route.request().method());
    await released;
    await (sent.length > 2 ? route.abort() : route.continue());
  });
  for (const name of ['Like (0)', 'Unlike (1)', 'Like (0)', 'Unlike (1)']) await button(page, name).click();
  const cleared = page.waitForResponse((response) => response.request().method() === 'DELETE');
  release();
  await cleared;
  expect(sent).toEqual(['PUT', 'DELETE']);

  await button(page, 'Like (0)').click();
  await expect(page.getByRole('status').filter({ hasText: /\w/ })).toBeVisible();
  await expect(button(page, 'Like (0)')).toBeVisible();
  expect((await author.api.call('getPost', { id })).likeCount).toBe(0);

  await page.context().setOffline(true);
  await expect(button(page, 'Like (0)')).toBeDisabled();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(shown(page, 'This is what was last loaded')).toHaveCount(1);
});

test('a claim is warned about and waits for review, and staff pin an announcement', async ({
  page,
  team,
  anotherPage,
}) => {
  const staff = await anotherPage();
  await open(staff, team.owner, '/community');
  await button(staff, 'New post').click();
  await field(staff, 'Your post').fill('Meeting on Monday');
  await staff.getByRole('checkbox', { name: 'Pin it and notify everyone' }).click();
  await button(staff, 'Publish').click();
  await expect(article(staff, 'Meeting on Monday')).toContainText('Pinned announcement');

  await open(page, await team.member(), '/community');
  await button(page, 'New post').click();
  await field(page, 'Your post').fill('Join me for a guaranteed income');
  await button(page, 'Publish').click();
  await expect(shown(page, /income or health claim/)).toBeVisible();
  await button(page, 'Edit the text').click();
  await expect(field(page, 'Your post')).toBeFocused();
  await button(page, 'Publish').click();
  await button(page, 'Send anyway').click();
  await expect(article(page, 'Join me')).toContainText('Under review');
  const top = async (text: string) => (await article(page, text).boundingBox())?.y ?? NaN;
  expect(await top('Meeting on Monday')).toBeLessThan(await top('Join me'));

  await choose(staff, 'Meeting on Monday', 'Unpin');
  await expect(article(staff, 'Meeting on Monday')).not.toContainText('Pinned');
  await expect(article(staff, 'Join me')).toHaveCount(0);
});
