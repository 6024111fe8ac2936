import { button, expect, open, shown, Team, test } from './support/index.ts';

test('the owner backs up, and is asked for a second place and to keep the recovery key', async ({
  page,
  emptyServer,
}) => {
  const { owner } = await Team.create(emptyServer);
  await open(page, owner, '/staff/dashboard');
  await expect(shown(page, /Backups are on the same disk/)).toBeVisible();
  await button(page, 'Back up now').click();
  await expect(shown(page, 'Last backup').locator('..')).toContainText(/20\d\d/);

  await expect(shown(page, /Write down your recovery key/)).toBeVisible();
  await button(page, 'Recovery key').click();
  await page.getByLabel('Your password', { exact: true }).fill(owner.password);
  await button(page, 'Show the key').click();
  const key = shown(page, /^(\w{4}-){7}\w{4}$/);
  await expect(key).toBeVisible();
  await button(page, 'Close').click();
  await expect(shown(page, /Write down your recovery key/)).toBeHidden();

  await button(page, 'Recovery key').click();
  await expect(button(page, 'Show the key')).toBeVisible();
  await expect(key).toBeHidden();
});
