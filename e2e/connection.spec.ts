import { expect, open, shown, signInByCookie, test } from './support/index.ts';

test('after 10 s without an answer, the cached list stays under a retry banner', async ({ page, team }) => {
  await team.course('Kept on this device', [{ title: 'One' }]);
  await signInByCookie(page, await team.member());
  await page.clock.install();
  await page.goto('/app/courses');
  await page.getByRole('button', { name: /Kept on this device/ }).click();
  await expect(page.getByRole('button', { name: 'Start the course' })).toBeVisible();

  const isList = (url) => url.pathname === '/courses';
  await page.route(isList, () => undefined);
  const unanswered = page.waitForRequest((request) => isList(new URL(request.url())));
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await unanswered;
  await page.clock.fastForward(10_000);
  await expect(shown(page, 'The server isn’t answering')).toBeVisible();
  await expect(shown(page, 'Kept on this device')).toBeVisible();

  await page.unroute(isList);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(shown(page, 'The server isn’t answering')).toHaveCount(0);
});

test('offline, sending is disabled and the draft waits', async ({ page, context, team }) => {
  const member = await team.member();
  await signInByCookie(page, member);
  await page.goto('/app/profile');
  await page.getByRole('textbox', { name: 'About me' }).fill('Written on the train');
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(async () => (await member.api.call('getMe', {})).bio).toBe('Written on the train');
});

test('two tabs share a sign-in, and a sign-out', async ({ page, context, team }) => {
  const member = await team.member();
  await signInByCookie(page, member);
  const other = await context.newPage();
  for (let round = 0; round < 3; round++) {
    await Promise.all(
      [page, other].map(async (tab) => {
        const profile = tab.waitForResponse((response) => response.url().endsWith('/me') && response.ok());
        await tab.goto('/app/settings');
        await profile;
      }),
    );
  }
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out' }).last().click();
  await expect(other).toHaveURL(/\/welcome$/);
});

test('a list that comes back from the disk is brought up to date', async ({ page, team }) => {
  await team.course('Kept on disk', [{ title: 'One' }]);
  await open(page, await team.member(), '/courses');
  await expect(shown(page, 'Kept on disk')).toBeVisible();
  await page.route('**/courses', (route) => (route.request().isNavigationRequest() ? route.continue() : route.abort()));
  await expect(async () => {
    await page.reload();
    await expect(shown(page, 'Kept on disk')).toBeVisible({ timeout: 3000 });
  }).toPass();

  await page.unrouteAll();
  await team.course('Added since', [{ title: 'One' }]);
  await page.reload();
  await expect(shown(page, 'Added since')).toBeVisible();
});
