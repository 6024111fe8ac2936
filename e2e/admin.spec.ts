import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { barriers, button, expect, field, LAPTOP, open, samplePhoto, shown, Team, test } from './support/index.ts';

const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true });

async function choose(page: Page, label: string, file: { name: string; mimeType: string; buffer: Buffer }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(file);
}

async function download(page: Page, label: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFile(await file.path(), 'utf8');
}

test('a team moves in from a spreadsheet, and a recruit claims before her sponsor', async ({
  page,
  emptyServer,
  anotherPage,
}) => {
  const { owner } = await Team.create(emptyServer);
  const rows = [
    'Nom;E-mail;E-mail du parrain;Langue',
    'Zoé Martin;zoe@x.example;ali@x.example;fr',
    `Ali Haddad;ali@x.example;${owner.email};en`,
    'Zoé Twice;ZOE@x.example;;',
    'Lost Soul;lost@x.example;nobody@x.example;',
  ];
  await open(page, owner, '/staff/members');
  await button(page, 'Import members').click();
  await choose(page, 'Choose a file', {
    name: 'team.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n'), 'latin1'),
  });
  await expect(shown(page, /Line 4 · .Zoé Twice/)).toBeVisible();
  await expect(shown(page, 'Unknown sponsor')).toBeVisible();
  await expect(button(page, 'Invite 2 people')).toBeVisible();
  expect(await barriers(page)).toEqual([]);
  await page.getByRole('checkbox', { name: /without a sponsor/ }).click();
  await button(page, 'Invite 3 people').click();
  const links = await download(page, 'Download the list of links');
  const zoesLink = /zoe@.*(http\S+),/.exec(links)?.[1] ?? '';

  const zoe = await anotherPage();
  await zoe.goto(zoesLink);
  await expect(field(zoe, 'E-mail')).toHaveValue('zoe@x.example');
  await field(zoe, 'Mot de passe').fill(owner.password);
  await zoe.getByRole('checkbox').click();
  await button(zoe, 'Prendre ma place').click();
  await expect(shown(zoe, /Bonjour.*Zoé Martin/)).toBeVisible();

  await shown(page, 'ali@x.example').click();
  await button(page, 'Show the link').click();
  const ali = await anotherPage();
  await ali.goto(zoesLink);
  await expect(shown(ali, 'This link has been used')).toBeVisible();
  await ali.goto('about:blank');
  await ali.goto(await shown(page, /\/app\/claim#/).innerText());
  await field(ali, 'Password').fill(owner.password);
  await ali.getByRole('checkbox').click();
  await button(ali, 'Take my place').click();
  await expect(ali).toHaveURL(/\/app\/?$/);
  await ali.goto(`${emptyServer.origin}/app/team`);
  await expect(shown(ali, 'Zoé Martin').first()).toBeVisible();

  await page.reload();
  await shown(page, 'lost@x.example').click();
  await inSheet(page, 'Withdraw the invitation').click();
  await expect(shown(page, 'stops working')).toBeVisible();
  await inSheet(page, 'Withdraw the invitation').click();
  await expect(shown(page, 'No invitation is open')).toBeVisible();
});

test('the owner manages a member, and the audit log tells it', async ({ team, anotherPage }) => {
  const member = await team.member();
  const page = await anotherPage({ viewport: LAPTOP });
  const act = async (action: string, reason?: string) => {
    await button(page, action).click();
    if (reason) await page.getByRole('dialog').getByRole('textbox').fill(reason);
    await inSheet(page, action).click();
  };
  await open(page, team.owner, '/staff/members');
  await page.getByRole('searchbox').fill(member.email.toUpperCase());
  await shown(page, member.email).click();
  await act('Sign out everywhere');
  await expect(button(page, 'Sign out everywhere')).toBeHidden();
  await expect(member.api.call('getMe', {})).rejects.toThrow('401');
  await act('Suspend the member', 'Income claims');
  await expect(shown(page, /Reason: .Income claims/)).toBeVisible();
  await act('Reinstate the member');
  await act('Make staff');
  await expect(button(page, 'Remove from staff')).toBeVisible();
  expect(await download(page, 'Export members and progress')).toContain(`${member.email},,en,Staff,`);

  await button(page, 'See in the audit log').click();
  await expect(button(page, /By .Nadia Berger/)).toHaveText([
    /Made staff/,
    /Member reinstated/,
    /Member suspended/,
    /Signed out everywhere/,
    /Sign-up approved/,
  ]);
});

test('the dashboard shows where a course loses people, in a colour and under a logo of the team', async ({
  page,
  emptyServer,
  anotherPage,
}) => {
  const team = await Team.create(emptyServer);
  const { lessons } = await team.course('First steps', [{ title: 'Welcome' }, { title: 'Your list' }]);
  for (const steps of [1, 1, 2]) {
    const { api } = await team.member();
    await api.call('getMe', {});
    for (const { id } of lessons.slice(0, steps)) await api.call('completeLesson', { id });
  }
  await team.applicant();

  await open(page, team.owner, '/staff/dashboard');
  await button(page, 'Team settings').click();
  await choose(page, 'Choose a logo', await samplePhoto(300, 300));
  await expect(button(page, 'Remove')).toBeVisible();
  await field(page, 'Team name').fill('Team Sunrise');
  await field(page, 'Or your own colour code').fill('FFEE00');
  await field(page, 'Time zone').fill('rome');
  await page.getByRole('radio', { name: 'Europe/Rome' }).click();
  await field(page, 'Contact').fill('help@sunrise.example.org');
  await button(page, 'Save').click();
  await expect
    .poll(() => team.owner.api.call('getTeam', {}))
    .toMatchObject({ accent: '#ffee00', timeZone: 'Europe/Rome' });

  await page.goto(`${emptyServer.origin}/app/staff/dashboard`);
  await expect(page.getByRole('img', { name: /from 0 to 4, with a peak of 4/ })).toBeVisible();
  await expect(button(page, /Approvals.*Oldest: .* ago.*1/)).toBeVisible();
  await expect(shown(page, 'Started by 3, finished by 1')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/Welcome.3100%$/, /Your list.133%Biggest drop: 2/]);
  expect(await barriers(page)).toEqual([]);

  const visitor = await anotherPage({ colorScheme: 'dark' });
  await visitor.goto(`${emptyServer.origin}/app/welcome`);
  await expect(shown(visitor, 'Team Sunrise')).toBeVisible();
  await expect(visitor.locator('img')).toHaveJSProperty('naturalWidth', 300);
  await expect(button(visitor, 'Join the team')).toHaveCSS('background-color', 'rgb(255, 238, 0)');
  expect(await barriers(visitor)).toEqual([]);
  await visitor.goto(`${emptyServer.origin}/app/rules`);
  await expect(visitor.getByRole('link', { name: 'help@sunrise.example.org' })).toHaveAttribute(
    'href',
    'mailto:help@sunrise.example.org',
  );
});
