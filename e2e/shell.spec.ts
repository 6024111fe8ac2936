import { button, expect, LAPTOP, link, signInByCookie, shown, test } from './support/index.ts';

const phone = { width: 320, height: 640 };

test.use({ locale: 'en-GB', viewport: phone });

test('each person is led to the screens they may see', async ({ page, team, anotherPage }) => {
  await page.goto('/app/staff/approvals');
  await expect(page).toHaveURL(/\/app\/welcome$/);

  await signInByCookie(page, await team.applicant());
  await page.goto('/app/courses');
  await expect(page).toHaveURL(/\/app\/waiting$/);

  const member = await anotherPage({ viewport: phone });
  await signInByCookie(member, await team.member());
  await member.goto('/app/staff/approvals');
  await expect(member).toHaveURL(/\/app\/?$/);
  await member.getByRole('link', { name: 'Menu' }).click();
  await expect(member.getByRole('button', { name: 'Settings' })).toBeVisible();
  await expect(member.getByRole('button', { name: 'Approvals' })).toBeHidden();
});

test('tabs and Back move between screens without loading the page again', async ({ page, team }) => {
  await signInByCookie(page, team.owner);
  await page.goto('/app/');
  let loads = 0;
  page.on('load', () => loads++);
  await page.getByRole('link', { name: 'Courses' }).click();
  await link(page, /^Menu/).click();
  await page.getByRole('button', { name: 'Levels' }).click();
  await expect(page).toHaveURL(/\/staff\/levels$/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveTitle('Menu');
  await page.goBack();
  await expect(page).toHaveTitle('Courses');
  expect(loads).toBe(0);
});

test('the owner’s Home counts the team only until it has people', async ({ page, team }) => {
  await team.member();
  let counts = 0;
  page.on('request', (request) => request.url().endsWith('/staff/dashboard') && counts++);
  await signInByCookie(page, team.owner);
  await Promise.all([page.waitForResponse('**/staff/dashboard'), page.goto('/app/')]);
  await link(page, 'Courses').click();
  await expect(page).toHaveTitle('Courses');
  const before = counts;
  await Promise.all([page.waitForResponse('**/home?*'), link(page, 'Home').click()]);
  expect(counts).toBe(before);
});

test('a day in the side bar leaves no pile of screens, and Back retraces it', async ({ page, team }) => {
  await page.setViewportSize(LAPTOP);
  await signInByCookie(page, team.owner);
  await page.goto('/app/');
  const places = ['Community', 'Levels', 'Audit log', 'Tasks', 'Courses', 'Goals'];
  const expectAt = (name) => expect(shown(page, name).and(page.locator('h1'))).toBeVisible();
  async function goRound() {
    for (const name of places) {
      await page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
      await expectAt(name);
    }
    return page.locator('main').count();
  }
  await goRound();
  expect(await goRound()).toBe(await goRound());

  await button(page, 'Back').click();
  await expectAt('Courses');
  for (const name of places.slice(0, -2).toReversed()) {
    await page.goBack();
    await expectAt(name);
  }
});

test('the side bar counts a new applicant within 30 seconds, and leads everywhere', async ({ page, team }) => {
  await team.applicant();
  const { approvals } = await team.owner.api.call('getBadges', {});
  await page.setViewportSize(LAPTOP);
  await page.clock.install();
  await signInByCookie(page, team.owner);
  await page.goto('/app/');
  const link = page.getByRole('link', { name: 'Approvals' });
  await expect(link).toHaveText(`Approvals${approvals}`);
  await team.applicant();
  await page.clock.fastForward(30_000);
  await expect(link).toHaveText(`Approvals${approvals + 1}`);

  for (const name of ['Approvals', 'Grading', 'Settings', 'Courses', 'Levels', 'Notifications', 'Home']) {
    const destination = page.getByRole('navigation').getByRole('link', { name: new RegExp(`^${name}`) });
    await destination.click();
    await expect(destination).toHaveAttribute('aria-current', 'page');
  }
});

test('an unknown address offers the way home', async ({ page, team }) => {
  await signInByCookie(page, team.owner);
  await page.goto('/app/no/such/page');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByRole('link', { name: 'Home' })).toHaveAttribute('aria-current', 'page');
});

test('Markdown links only to https and mailto, and shows HTML as text', async ({ page, team }) => {
  const body = [
    '## Steps',
    '3. **Call** Tom & Ann\n4. Write',
    '- [x] Done\n- [ ] Open',
    '| Plan | Price |\n|-|-|\n| Basic | 5 < 6 |',
    '> Be kind',
    '[guide](https://team.example/guide) [mail](mailto:a@team.example) [script](javascript:void(0)) [plain](http://team.example)',
    '![chart](https://team.example/chart.png) <b>bold</b>',
    'مرحبًا بكم في الفريق.',
  ].join('\n\n');
  const { lessons } = await team.course('Writing', [{ title: 'Marks', body }]);
  await signInByCookie(page, await team.member());
  await page.goto(`/app/lessons/${lessons[0].id}`);
  await expect(page.getByRole('listitem')).toHaveText(['3.Call Tom & Ann', '4.Write', '☑Done', '☐Open']);
  await expect(page.getByRole('cell')).toHaveText(['Basic', '5 < 6']);
  await expect(page.getByRole('main').getByRole('link')).toHaveText(['guide', 'mail', 'chart']);
  await expect(page.getByText('<b>bold</b>')).toBeVisible();
  await expect(page.getByText('مرحبًا بكم')).toHaveCSS('direction', 'rtl');
  await expect(page.locator('img[src*="team.example"]')).toHaveCount(0);
});

test('Escape declines a question, and confirming it acts', async ({ page, team }) => {
  await signInByCookie(page, await team.member());
  await page.goto('/app/');
  await page.getByRole('link', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  const dialog = page.getByRole('dialog', { name: 'Sign out' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(dialog).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await dialog.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/\/app\/welcome$/);
});
