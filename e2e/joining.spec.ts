import { button, expect, field, LAPTOP, PASSWORD, samplePhoto, shown, signInByCookie, test } from './support/index.ts';

async function fillAccount(page, name, email) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
}

test('acceptance 1: a recruit waits until staff approve', async ({ page: owner, emptyServer, anotherPage }) => {
  const app = `${emptyServer.origin}/app`;
  await owner.setViewportSize(LAPTOP);
  await owner.goto(emptyServer.setupLink);
  await owner.getByRole('textbox', { name: 'Team name' }).fill('Équipe Horizon');
  await fillAccount(owner, 'Nadia Berger', 'nadia@team.example');
  await button(owner, 'Create the team').click();
  await expect(owner).toHaveURL(/\/app\/?$/);
  await owner.goto(`${app}/profile`);
  const code = await owner.getByText(/[A-Z2-9]{4}-[A-Z2-9]{4}/).innerText();

  const recruit = await anotherPage();
  await recruit.goto(app);
  await button(recruit, 'Join the team').click();
  await fillAccount(recruit, 'عبد الله', 'abdallah@team.example');
  await recruit.getByRole('textbox', { name: 'Sponsor code' }).fill('AAAA-AAAA');
  await expect(shown(recruit, 'Nobody has this code')).toBeVisible();
  await recruit.getByRole('textbox', { name: 'Sponsor code' }).fill(code.toLowerCase());
  await expect(shown(recruit, /joining .Nadia Berger/)).toBeVisible();
  await button(recruit, 'Create my account').click();
  await expect(shown(recruit, 'Accept the rules to continue.')).toBeVisible();
  await recruit.getByRole('checkbox').click();
  await button(recruit, 'Create my account').click();
  await expect(shown(recruit, 'Waiting for approval')).toBeVisible();
  await recruit.goto(`${app}/courses`);
  await expect(recruit).toHaveURL(`${app}/waiting`);

  await owner.goto(`${app}/staff/approvals`);
  await expect(shown(owner, /Sponsored by .Nadia Berger/)).toBeVisible();
  await button(owner, 'Reject').click();
  await owner.getByRole('textbox', { name: 'Reason' }).fill('Please add your family name.');
  await button(owner, 'Reject').last().click();
  await expect(shown(owner, 'No requests here')).toBeVisible();
  await button(recruit, 'Check again').click();
  await expect(shown(recruit, 'Please add your family name.')).toBeVisible();

  await shown(owner, 'Rejected').click();
  await button(owner, 'Approve').click();
  await expect(shown(owner, '1 person approved')).toBeVisible();
  await button(recruit, 'Check again').click();
  await expect(recruit).toHaveURL(/\/app\/?$/);
  await expect(recruit.getByText('Courses', { exact: true }).first()).toBeVisible();
});

test('acceptance 9: Arabic turns the layout right to left', async ({ page, team }) => {
  await signInByCookie(page, await team.member());
  await page.goto('/app/settings');
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await button(page, 'Se déconnecter').waitFor();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  await button(page, /^Langue/).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await button(page, 'تسجيل الخروج').waitFor();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(button(page, 'تسجيل الخروج')).toBeVisible();
  const [back, title] = await Promise.all([button(page, 'رجوع').boundingBox(), page.locator('h1').boundingBox()]);
  expect(back.x).toBeGreaterThan(title.x + title.width);
});

test('a member signs in, keeps a draft and a photo across a reload, and signs out', async ({ page, team }) => {
  const member = await team.member();
  await page.goto('/app/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(member.email.toUpperCase());
  const password = page.getByLabel('Password', { exact: true });
  await password.fill('not the password');
  await password.press('Enter');
  await expect(shown(page, 'Wrong email or password.')).toBeVisible();
  await password.fill(PASSWORD);
  await password.press('Enter');
  await expect(page).toHaveURL(/\/app\/?$/);

  await page.goto('/app/profile');
  await page.getByRole('textbox', { name: 'About me' }).fill('Not sent yet');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a photo').click()]);
  await chooser.setFiles(await samplePhoto());
  await expect(button(page, 'Remove the photo')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'About me' })).toHaveValue('Not sent yet');
  await expect(page.locator('img[src^="blob:"]').first()).toBeVisible();

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out').last().click();
  await expect(page).toHaveURL(/\/welcome$/);
});

test('a link opened while signed out leads to its screen after the sign-in, and only that once', async ({
  page,
  team,
}) => {
  const { email } = await team.member();
  async function signIn() {
    await button(page, 'Sign in').click();
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(PASSWORD);
    await page.keyboard.press('Enter');
  }
  await page.goto('/app/menu');
  await signIn();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out').last().click();
  await signIn();
  await expect(page.getByRole('heading', { name: 'Hello' })).toBeVisible();
});

test('a refused sign-up shows its first wrong field, and the rules can be accepted where they are read', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await page.goto('/app/sign-up');
  const name = field(page, 'Your name');
  for (let tries = 0; tries < 2; tries++) {
    await button(page, 'Create my account').scrollIntoViewIfNeeded();
    await expect(name).not.toBeInViewport();
    await button(page, 'Create my account').click();
    await expect(name).toBeFocused();
    await expect(shown(page, 'Fill this in.').first()).toBeInViewport({ ratio: 1 });
  }
  await button(page, 'Read the rules').click();
  await button(page, 'I accept the community rules').click();
  await expect(page.getByRole('checkbox')).toBeChecked();
});
