import type { Locator } from '@playwright/test';
import { button, expect, field, LAPTOP, link, open, quizOf, shown, test } from './support/index.ts';

test.use({ viewport: LAPTOP });

const MOST_STOPS = 40;

const holdsFocus = (target: Locator) => target.evaluate((element) => element.contains(document.activeElement));

/** Tabs to a control, which must show that it has the focus. */
async function reach(control: Locator, key = 'Tab') {
  await expect(control).toBeEnabled();
  for (let stops = 0; stops < MOST_STOPS && !(await holdsFocus(control)); stops++)
    await control.page().keyboard.press(key);
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
}

async function press(control: Locator, key = 'Enter') {
  await reach(control);
  await control.page().keyboard.press(key);
}

async function type(control: Locator, text: string) {
  await reach(control);
  await control.page().keyboard.insertText(text);
}

test('a member signs in, passes a quiz and reviews the course', async ({ page, team }) => {
  const { email, password, api } = await team.member();
  const { lessons } = await team.course('By keyboard', [{ title: 'Keys', questions: quizOf(2) }]);
  await api.call('startLesson', { id: lessons[0].id });
  await page.goto('/app/');
  await press(button(page, 'Sign in'));
  await type(field(page, 'Email'), email);
  await type(field(page, 'Password'), password);
  await page.keyboard.press('Enter');

  await press(button(page, 'Continue the lesson'));
  await expect(page.getByRole('heading', { name: 'Keys', level: 1 })).toBeFocused();
  await press(button(page, 'Back'));
  await expect(button(page, 'Continue the lesson')).toBeFocused();
  await page.keyboard.press('Space');

  await press(button(page, 'Mark done'));
  for (const question of [0, 1]) await press(page.getByRole('radio', { name: 'Right' }).nth(question), 'Space');
  await press(button(page, 'Submit answers'));
  await expect(shown(page, 'You scored 100%')).toBeVisible();
  await press(button(page, 'See my certificate'));
  await expect(page.getByRole('heading', { name: 'Certificate', level: 1 })).toBeFocused();
  await press(button(page, /^Write review/));
  await press(page.getByRole('radio', { name: '4 stars' }), 'Space');
  await press(button(page, 'Publish'));
  await expect(button(page, 'My review 4 stars')).toBeFocused();
});

test('a member posts, likes and sends a message', async ({ page, team }) => {
  const [member, friend] = await Promise.all([team.member(), team.member()]);
  await open(page, member, '/');
  await reach(link(page, 'Community'), 'Shift+Tab');
  await page.keyboard.press('Enter');
  await press(button(page, 'New post'));
  await type(field(page, 'Your post'), 'No mouse here');
  await press(button(page, 'Publish'));
  const post = page.getByRole('article').filter({ hasText: 'No mouse here' });
  await press(post.getByRole('button', { name: 'Like (0)' }));
  await expect(post.getByRole('button', { name: '(1)' })).toBeFocused();

  await reach(link(page, 'Messages'), 'Shift+Tab');
  await page.keyboard.press('Enter');
  await press(button(page, 'New message').first());
  await type(page.getByRole('searchbox'), friend.displayName);
  await expect(shown(page, team.owner.displayName)).toBeHidden();
  await press(button(page, friend.displayName));
  await type(field(page, 'Message'), 'Hello by keyboard');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('log').getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await expect(field(page, 'Message')).toBeFocused();
});

test('a menu and the question after it keep the focus, and give it back', async ({ page, team }) => {
  const member = await team.member();
  const { id } = await member.api.call('createPost', { body: { id: crypto.randomUUID(), text: 'A post with a menu' } });
  await open(page, member, `/posts/${id}`);
  const options = page.getByRole('button', { name: 'options' });
  const dialog = page.getByRole('dialog');

  await press(options);
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let stops = 0; stops < 6; stops++) {
      await page.keyboard.press(key);
      expect(await holdsFocus(dialog)).toBe(true);
    }
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(options).toBeFocused();

  await page.keyboard.press('Space');
  await press(dialog.getByRole('button', { name: 'Delete' }));
  await press(button(page, 'Cancel'));
  await expect(dialog).toBeHidden();
  await expect(options).toBeFocused();
});
