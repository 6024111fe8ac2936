import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import ICAL from 'ical.js';
import { barriers, button, expect, field, LAPTOP, open, shown, test } from './support/index.ts';

const videoLink = 'https://meet.example/j/1?ids=a,b;c';
const atSixUtc = {
  kind: 'meeting',
  videoLink,
  date: '2099-03-31',
  time: '18:00',
  timeZone: 'UTC',
  minutes: 60,
} as const;

const input = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });

for (const { timezoneId, title, month, day, hours } of [
  {
    timezoneId: 'Europe/Paris',
    title: 'Réunion, équipe; Q&A',
    month: '2099-03',
    day: '31 March',
    hours: '20:00 – 21:00',
  },
  {
    timezoneId: 'Asia/Tokyo',
    title: 'لقاءالفريق'.repeat(4),
    month: '2099-04',
    day: '1 April',
    hours: /^0?3:00 – 0?4:00/,
  },
]) {
  test(`an event at 18:00 UTC is added to a calendar in ${timezoneId}`, async ({ team, anotherPage }) => {
    const description = `Agenda \\ notes\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Other ${'😀a'.repeat(50)}`;
    const { id } = await team.owner.api.call('createEvent', {
      body: { id: randomUUID(), title, description, ...atSixUtc },
    });
    const page = await anotherPage({ timezoneId });
    await open(page, await team.member(), `/calendar?month=${month}`);
    await button(page, new RegExp(`${day}, \\d+ event`)).click();
    await button(page, new RegExp(title)).click();
    await expect(shown(page, hours)).toBeVisible();
    await expect(shown(page, day)).toBeVisible();

    const downloading = page.waitForEvent('download');
    await button(page, 'Add to my calendar').click();
    const download = await downloading;
    expect(download.suggestedFilename()).toBe(`${title}.ics`);
    const file = await readFile(await download.path(), 'utf8');
    for (const line of file.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    const entries = ICAL.Component.fromString(file).getAllSubcomponents('vevent');
    expect(
      entries
        .map((entry) => new ICAL.Event(entry))
        .map((entry) => [
          entry.uid,
          entry.summary,
          entry.location,
          entry.description,
          `${entry.startDate}`,
          `${entry.endDate}`,
        ]),
    ).toEqual([
      [id, title, videoLink, `${videoLink}\n\n${description}`, '2099-03-31T18:00:00Z', '2099-03-31T19:00:00Z'],
    ]);
  });
}

test('staff plan a weekly series, a member books, and hears of changes', async ({ page, team, anotherPage }) => {
  const member = await team.member();
  const staff = await anotherPage({ viewport: LAPTOP });
  await open(staff, team.owner, '/calendar?month=2098-03');
  await button(staff, 'New event').first().click();
  await field(staff, 'Title').fill('Team call');
  await input(staff, 'Date').fill('2098-03-25');
  await field(staff, 'Video-call link').fill('http://meet.example/team');
  await staff.getByRole('checkbox', { name: 'Repeat every week' }).click();
  await field(staff, 'Number of weeks').fill('٣');
  await button(staff, 'Create the event').click();
  await expect(shown(staff, /Paste the whole link/)).toBeVisible();
  await field(staff, 'Video-call link').fill('https://meet.example/team');
  await button(staff, 'Create the event').click();
  await expect(shown(staff, '20:00 – 21:00')).toBeVisible();
  const id = staff.url().split('/').at(-1) ?? '';

  await open(page, member, '/calendar?month=2098-03');
  await button(page, 'Next month').click();
  await expect(button(page, /Team call.*20:00 – 21:00/)).toHaveCount(2);
  expect(await barriers(page)).toEqual([]);
  await button(page, /^1 ?Apr.*Team call/).click();
  await button(page, 'Book my place').click();
  await expect(shown(page, /^Booked$/)).toBeVisible();
  await expect(button(page, 'Edit the event')).toBeHidden();

  // A date that was only listed can be read offline, and not booked.
  await button(page, 'Back').click();
  await expect(button(page, /Team call.*Booked/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /^8 ?Apr.*Team call/).click();
  await expect(button(page, 'Book my place')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Back').click();
  await button(page, /^1 ?Apr.*Team call/).click();

  await page.context().route('https://meet.example/**', (route) => route.fulfill({ body: 'The call' }));
  const joining = page.context().waitForEvent('page');
  await button(page, 'Join the video call').click();
  await expect(await joining).toHaveURL('https://meet.example/team');

  // A colleague saves while the editor is open: their link stays, and their title is shown before it is replaced.
  await button(staff, 'Edit the event').click();
  await staff.getByRole('radio', { name: 'This date and the following' }).click();
  await field(staff, 'Title').fill('Evening call');
  await input(staff, 'Starts at').fill('21:00');
  const loaded = (await team.owner.api.call('getStaffEvent', { id })).fields;
  const edited = { ...loaded, title: 'Their call', videoLink: 'https://meet.example/theirs' };
  await team.owner.api.call('editEvent', { id, body: { loaded, edited, following: true } });
  await button(staff, 'Save').click();
  await expect(shown(staff, /colleague’s version: .Their call/)).toBeVisible();
  await button(staff, 'Save').click();
  await expect(shown(staff, '21:00 – 22:00')).toBeVisible();

  await staff.goto(page.url());
  await button(staff, '1 booking').click();
  await expect(shown(staff, member.displayName)).toBeVisible();
  await button(staff, 'Back').click();
  await button(staff, 'Cancel the event').click();
  await button(staff, 'Confirm').click();
  await expect(button(staff, 'Restore the event')).toBeVisible();

  await page.goto('/app/notifications');
  await expect(shown(page, /Evening call.*has changed/)).toBeVisible();
  await expect(shown(page, /Evening call.*was cancelled/)).toBeVisible();
  const { items } = await member.api.call('listEvents', { from: '2098-01-01T00:00:00Z', to: '2099-01-01T00:00:00Z' });
  expect(items.map((event) => [event.startsAt, event.state, event.videoLink])).toEqual([
    ['2098-03-25T20:00:00Z', 'scheduled', edited.videoLink],
    ['2098-04-01T19:00:00Z', 'cancelled', edited.videoLink],
    ['2098-04-08T19:00:00Z', 'scheduled', edited.videoLink],
  ]);
});
