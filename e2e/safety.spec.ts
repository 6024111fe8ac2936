import { randomUUID } from 'node:crypto';
import { button, expect, field, LAPTOP, open, shown, Team, test } from './support/index.ts';

const post = (author, text) => author.api.call('createPost', { body: { id: randomUUID(), text } });
const article = (page, text) => page.getByRole('article').filter({ hasText: text, visible: true });

test('acceptance 6: B likes the post of A, then blocks A', async ({ page, team, anotherPage }) => {
  const [a, b] = await Promise.all([team.member(), team.member()]);
  const text = `A post by ${a.displayName}`;
  await post(a, text);
  const pageOfA = await anotherPage();
  await Promise.all([open(page, b, '/community'), open(pageOfA, a, `/members/${b.id}`)]);
  await button(pageOfA, 'Message').click();
  await field(pageOfA, 'Message').fill('Thanks for the like');

  await article(page, text).getByRole('button', { name: 'Like (0)' }).click();
  await expect(article(page, text).getByRole('button', { name: 'Unlike (1)' })).toBeVisible();
  await expect.poll(async () => (await a.api.call('getMe', {})).points).toBe(3);
  await article(page, text).getByRole('button', { name: 'Post options' }).click();
  await button(page, 'Block').click();
  await button(page, 'Block').click();
  await expect(article(page, text)).toHaveCount(0);

  await button(pageOfA, 'Send').click();
  await expect(shown(pageOfA, /^You can no longer write in this conversation/)).toBeVisible();
  await expect(field(pageOfA, 'Message')).toHaveCount(0);
  expect((await b.api.call('listConversations', {})).items).toEqual([]);

  await page.getByRole('link', { name: 'Menu' }).click();
  await button(page, 'Settings').click();
  await button(page, 'Blocked members').click();
  await button(page, 'Unblock').click();
  await expect(shown(page, 'You haven’t blocked anyone.')).toBeVisible();
});

test('staff deal with a report, undo it, suspend, and edit the rules and the word list', async ({
  page,
  emptyServer,
  anotherPage,
}) => {
  const team = await Team.create(emptyServer);
  const [author, reporter] = await Promise.all([team.member(), team.member()]);
  const [staffPage, authorPage] = await Promise.all([anotherPage({ viewport: LAPTOP }), anotherPage()]);
  await post(author, 'Ten thousand a month, easily');
  await Promise.all([
    open(page, reporter, '/community'),
    open(staffPage, team.owner, '/staff/reports'),
    open(authorPage, author, '/notifications'),
  ]);
  await expect(shown(staffPage, 'No reports are waiting.')).toBeVisible();

  await button(page, 'Post options').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'False income claim' }).click();
  await field(page, 'Details (optional)').fill('Nobody earns that');
  await button(page, 'Send report').click();
  await expect(article(page, 'Ten thousand')).toHaveCount(0);

  await expect(staffPage.getByRole('link', { name: /^Reports/ })).toHaveText('Reports1');
  await expect(shown(staffPage, 'Nobody earns that')).toBeVisible();
  await staffPage.getByRole('radio', { name: 'Warn the member' }).click();
  await button(staffPage, 'Apply').click();
  await expect(field(staffPage, 'Reason')).toHaveAttribute('aria-invalid', 'true');
  await field(staffPage, 'Reason').fill('No income promises');
  await button(staffPage, 'Apply').click();
  await expect(shown(staffPage, 'No reports are waiting.')).toBeVisible();

  await shown(authorPage, 'Staff have sent you a warning.').click();
  await expect(shown(authorPage, 'No income promises')).toBeVisible();
  await expect(shown(authorPage, 'Other members no longer see this.')).toBeVisible();
  await button(staffPage, 'Past decisions').click();
  await button(staffPage, 'Restore this item').click();
  await expect(shown(staffPage, 'Item restored')).toBeVisible();

  await staffPage.goto(`${emptyServer.origin}/app/members/${author.id}`);
  await button(staffPage, 'Profile options').click();
  await button(staffPage, 'Moderate').click();
  await staffPage.getByRole('radio', { name: 'Suspend the member' }).click();
  await field(staffPage, 'Reason').fill('Again');
  await button(staffPage, 'Apply').click();
  await expect(authorPage).toHaveURL(/welcome/);
  await expect(shown(authorPage, /^Your account is suspended/)).toBeVisible();

  await staffPage.getByRole('link', { name: 'Rules and word list' }).click();
  await field(staffPage, 'Team rules').fill('## Be kind');
  await button(staffPage, 'Save').click();
  await expect.poll(async () => (await reporter.api.call('getTeamTexts', { language: 'en' })).rules).toBe('## Be kind');
  await staffPage.getByRole('tab', { name: 'Word list' }).click();
  await field(staffPage, 'New phrases').fill('free car\nten thousand');
  await button(staffPage, 'Add').click();
  await button(staffPage, 'Remove “free car”').click();
  await expect(button(staffPage, 'Remove “free car”')).toHaveCount(0);
  await expect(post(reporter, 'TEN thousand!')).rejects.toThrow('watched_words');
});
