import { randomUUID } from 'node:crypto';
import { button, expect, field, LAPTOP, open, quizOf, shown, test } from './support/index.ts';

const recruit = (team, sponsor, displayName) => team.member({ sponsorCode: sponsor.sponsorCode, displayName });

test('acceptance 7: a leader assigns a task in the downline, and nowhere else', async ({ page, team, anotherPage }) => {
  const [leader, outsider] = await Promise.all([team.member({ displayName: 'Léa Leader' }), team.member()]);
  const member = await recruit(team, leader, 'Marc Member');
  const memberPage = await anotherPage();
  await Promise.all([open(page, leader, '/team'), open(memberPage, member, '/notifications')]);

  await button(page, /Marc Member.*Just joined/).click();
  await button(page, 'Assign task').click();
  await field(page, 'What needs doing?').fill('Call three friends');
  await button(page, 'Assign').click();
  await expect(shown(page, 'To do')).toBeVisible();
  await button(page, 'Add a note').click();
  await field(page, 'Note').fill('Prefers evenings');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, 'Prefers evenings')).toBeVisible();

  await shown(memberPage, /assigned you a task/).click();
  await expect(shown(memberPage, /From .?Léa Leader/)).toBeVisible();
  await memberPage.getByRole('checkbox', { name: 'Call three friends' }).click();
  await expect(shown(memberPage, 'Task done')).toBeVisible();
  await page.reload();
  await expect(shown(page, /^Done$/)).toBeVisible();

  await page.goto(`/app/team/${outsider.id}`);
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(button(page, 'Assign task')).toHaveCount(0);
  const body = { id: randomUUID(), title: 'Not yours', memberIds: [outsider.id] };
  await expect(leader.api.call('assignTask', { body })).rejects.toThrow('not_found');
});

test('a leader opens the tree, sees who is stuck, and recommends a course to several', async ({
  anotherPage,
  team,
}) => {
  const leader = await team.member({ displayName: 'Tom Top' });
  const first = await recruit(team, leader, 'Ana First');
  const second = await recruit(team, first, 'Zoé Second');
  const course = await team.course(`Listening ${randomUUID().slice(0, 4)}`, [
    { title: 'Ask first', questions: quizOf(1) },
  ]);
  const { id, quiz } = await second.api.call('getLesson', { id: course.lessons[0].id });
  for (let tries = 0; tries < 3; tries++)
    await second.api.call('submitQuiz', { id, body: { id: randomUUID(), version: quiz.version, answers: [1] } });

  const page = await anotherPage({ viewport: LAPTOP });
  await open(page, leader, '/');
  await expect(page.getByRole('group', { name: 'People who need you' })).toContainText(
    /Zoé Second.*Stuck on the quiz.*Ana First/,
  );
  await page.getByRole('link', { name: 'Team', exact: true }).click();
  await page.getByRole('tab', { name: 'Downline' }).click();
  await expect(button(page, /Ana First.*0%/)).toBeVisible();
  await expect(button(page, /Zoé Second/)).toHaveCount(0);
  await button(page, 'Recruits of Ana First').click();
  await button(page, 'Select').click();
  await button(page, 'All shown').click();
  await expect(shown(page, '2 people selected')).toBeVisible();
  await button(page, 'Recommend course').click();
  await page.getByRole('radio', { name: course.title }).click();
  await button(page, 'Recommend').click();

  await page.getByRole('searchbox').fill('zoe');
  await button(page, /Zoé Second.*Generation 2/).click();
  await expect(shown(page, 'Recommended by you')).toBeVisible();

  const memberPage = await anotherPage();
  await open(memberPage, second, '/');
  await expect(shown(memberPage, /Recommended by .?Tom Top/)).toBeVisible();
  await memberPage.getByRole('link', { name: 'Courses' }).click();
  await expect(button(memberPage, new RegExp(`Recommended by .?Tom Top.*${course.title}`))).toBeVisible();
  await memberPage.goto(`${second.api.origin}/app/settings`);
  await button(memberPage, 'What my upline sees').click();
  await expect(memberPage.getByRole('main').last()).toContainText(/Ana First.*Tom Top.*Stuck on the quiz/);
});

test('the invite link fills in the code, and staff move a member', async ({ page, team, anotherPage }) => {
  const [sponsor, moved] = await Promise.all([team.member({ displayName: 'Inès Inviter' }), team.member()]);
  await open(page, sponsor, '/team');
  const guest = await anotherPage();
  await guest.goto(await shown(page, /sign-up\?sponsor=/).innerText());
  await expect(shown(guest, /Inès Inviter/)).toBeVisible();

  await open(guest, team.owner, `/members/${moved.id}`);
  await button(guest, 'Profile options').click();
  await button(guest, 'Manage this member').click();
  await button(guest, 'Change sponsor').click();
  const sheet = guest.getByRole('dialog');
  await sheet.getByRole('searchbox').fill('ines inv');
  await sheet.getByText('Inès Inviter').click();
  await sheet.getByRole('button', { name: 'Change sponsor' }).click();
  await expect.poll(async () => (await sponsor.api.call('getMyTeam', {})).size).toBe(1);
});
