import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { button, expect, field, LAPTOP, open, shown, test } from './support/index.ts';

const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).filter({ visible: true });
const chip = (page, name) => page.getByRole('radio', { name, exact: true }).filter({ visible: true });

async function swipe(page, text, distance) {
  const box = await shown(page, text).boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 12 });
  await page.mouse.up();
}

test('a task is added, edited, ticked and deleted, and keeps its day in another zone', async ({
  page,
  team,
  anotherPage,
}) => {
  const member = await team.member();
  await open(page, member, '/tasks');
  await expect(shown(page, 'No tasks yet')).toBeVisible();
  await button(page, 'Add task').last().click();
  await field(page, 'What needs doing?').fill('Call Zoé');
  await page.getByLabel('Due date (optional)').first().fill('2021-03-10');
  await button(page, 'Save').click();
  await expect(shown(page, 'Overdue · 10 March 2021')).toBeVisible();

  await shown(page, 'Call Zoé').click();
  await field(page, 'What needs doing?').fill('Call Zoé back');
  await field(page, 'What needs doing?').press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.route('**/tasks/*/done', (route) => route.abort(), { times: 1 });
  await tick(page, 'Call Zoé back').click();
  await expect(shown(page, 'The server isn’t answering')).toBeVisible();
  await expect(tick(page, 'Call Zoé back')).not.toBeChecked();
  await tick(page, 'Call Zoé back').click();
  await expect(shown(page, 'No tasks yet')).toBeVisible();
  await button(page, 'Undo').click();

  await swipe(page, 'Call Zoé back', -50);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, 'Task deleted')).toHaveCount(0);
  await swipe(page, 'Call Zoé back', -170);
  await expect(shown(page, 'Task deleted')).toBeVisible();
  expect((await member.api.call('listTasks', {})).items).toEqual([]);
  await button(page, 'Undo').click();
  await shown(page, 'Call Zoé back').click();
  await button(page, 'Delete').click();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Call Zoé back')).toBeVisible();

  const inArabic = await anotherPage({ locale: 'ar', timezoneId: 'America/Martinique', hasTouch: true });
  await member.api.call('updateMe', { body: { language: 'ar' } });
  await open(inArabic, member, '/tasks');
  await expect(shown(inArabic, '10 مارس 2021')).toBeVisible();
  const { y } = await shown(inArabic, 'Call Zoé back').boundingBox();
  const finger = await inArabic.context().newCDPSession(inArabic);
  for (let x = 60; x <= 260; x += 20)
    await finger.send('Input.dispatchTouchEvent', {
      type: x === 60 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(shown(inArabic, 'حُذفت المهمة')).toBeVisible();
});

test('each +1 on a goal counts once, through a lost reply and beside another device', async ({
  page,
  context,
  team,
}) => {
  const member = await team.member();
  await open(page, member, '/goals');
  await button(page, 'Add goal').last().click();
  await field(page, 'Goal').fill('Calls');
  await field(page, 'Target number').fill('٥');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Deadline')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Deadline').fill('2021-03-10');
  await button(page, 'Save').click();
  await expect(shown(page, 'Overdue')).toBeVisible();

  await page.route('**/steps', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Add 1: Calls').click({ clickCount: 3 });
  await expect(shown(page, '3 of 5')).toBeVisible();
  const saved = async () => (await member.api.call('listGoals', {})).items[0];
  await expect.poll(async () => (await saved()).current).toBe(3);

  await shown(page, 'Calls').click();
  await field(page, 'Goal').fill('Warm calls');
  await member.api.call('stepGoal', { id: (await saved()).id, body: { id: randomUUID() } });
  await button(page, 'Save').click();
  await expect(shown(page, '4 of 5')).toBeVisible();
  await button(page, 'Add 1: Warm calls').click();
  await expect(shown(page, 'Goal reached')).toBeVisible();
  await expect(shown(page, 'Overdue')).toHaveCount(0);

  await shown(page, 'Warm calls').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No goals yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '5 of 5')).toBeVisible();
  await context.setOffline(true);
  await expect(button(page, 'Add 1: Warm calls')).toBeDisabled();
});

test('contacts are imported, found, reached, changed and exported', async ({ team, anotherPage }) => {
  const page = await anotherPage({ locale: 'en-FR' });
  // Links are noted, and not followed.
  await page.addInitScript(() => (window.open = (url) => void (window.opened = url)));
  const opened = () => page.evaluate(() => window.opened);
  const choose = async (label, content) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (await chooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content, 'latin1') });
  };
  await open(page, await team.member(), '/contacts');
  await button(page, 'Import contacts').click();
  await choose('Choose a file', 'Nom;Téléphone\nAda;1\n"Bea;2\n');
  await expect(shown(page, 'Line 3: a quotation mark is not closed')).toBeVisible();
  await choose('Choose a file', 'Nom;Téléphone;Ville\n"Dupont; Zoé";0639981204\n;;Lyon\n=Ada;12\n');
  await expect(shown(page, '2 contacts added')).toBeVisible();
  await expect(shown(page, 'Skipped: it has neither name nor number.')).toBeVisible();
  await button(page, 'See my contacts').click();

  await expect(shown(page, '=Ada')).toBeVisible();
  await page.getByRole('searchbox').fill('98 12');
  await expect(shown(page, '=Ada')).toHaveCount(0);
  await shown(page, 'Dupont; Zoé').click();
  await button(page, 'WhatsApp').click();
  await expect.poll(opened).toBe('https://wa.me/33639981204');
  await button(page, 'SMS').click();
  await expect.poll(opened).toBe('sms:0639981204');
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('Met at the market');
  await chip(page.getByRole('dialog'), 'Follow-up').click();
  await chip(page.getByRole('dialog'), 'Today').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Delete').click();
  await expect(shown(page, 'No contact matches.')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Dupont; Zoé')).toBeVisible();

  await page.setViewportSize(LAPTOP);
  await button(page, 'Clear').click();
  await chip(page, 'Due today').click();
  await expect(shown(page, '=Ada')).toHaveCount(0);
  await shown(page, 'Dupont; Zoé').click();
  await chip(page, 'Nothing planned').click();
  await expect(shown(page, 'Nobody to get back to today.')).toBeVisible();

  await button(page, 'Import or export').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    "\uFEFFName,Phone,Note,Status,Next contact\r\n'=Ada,12,,New,\r\nDupont; Zoé,'0639981204,Met at the market,Follow-up,\r\n",
  );
});
