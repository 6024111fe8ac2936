import { randomUUID } from 'node:crypto';
import { button, expect, field, LAPTOP, open, shown, test } from './support/index.ts';

const thread = (page) => page.getByRole('log').filter({ visible: true });
const marks = (page, name) => thread(page).getByRole('img', { name, exact: true });

async function say(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

async function pairUp(team) {
  const [ana, ben] = await Promise.all([team.member(), team.member()]);
  const { id } = await ana.api.call('openConversation', { body: { memberId: ben.id } });
  const send = (from, text) => from.api.call('sendMessage', { id, body: { id: randomUUID(), text } });
  return { ana, ben, id, send };
}

test('two people chat live, with badges and read marks', async ({ page, team, anotherPage }) => {
  const [ana, ben] = await Promise.all([team.member(), team.member({ displayName: 'Bénédicte Weiß' })]);
  const benPage = await anotherPage({ viewport: LAPTOP });
  await Promise.all([open(page, ana, '/messages'), open(benPage, ben, '/courses')]);

  await button(page, 'New message').first().click();
  await page.getByRole('searchbox').fill('weiss bene');
  await shown(page, 'Bénédicte Weiß').click();
  await say(page, 'Hello <b>Ben</b>, see example.org/a');
  await expect(marks(page, 'Sent')).toHaveCount(1);
  await expect(thread(page).getByRole('link')).toHaveAttribute('href', 'https://example.org/a');

  const messagesLink = benPage.getByRole('link', { name: /^Messages/ });
  await expect(messagesLink).toHaveText('Messages1');
  await benPage.getByRole('link', { name: /^Notifications/ }).click();
  await expect(marks(page, 'Read')).toHaveCount(0);
  await shown(benPage, /sent you a message/).click();
  await expect(thread(benPage)).toContainText('Hello <b>Ben</b>');
  await expect(thread(benPage)).toContainText('Today');
  await expect(marks(page, 'Read')).toHaveCount(1);
  await expect(messagesLink).toHaveText('Messages');

  await field(benPage, 'Message').pressSequentially('مرحبا Zoom غدا!');
  await benPage.keyboard.press('Enter');
  await expect(thread(page).getByText('مرحبا Zoom غدا!')).toHaveCSS('direction', 'rtl');
  await expect(marks(benPage, 'Read')).toHaveCount(1);
});

test('with the socket cut, the 30 s poll misses nothing and shows nothing twice', async ({
  page,
  team,
  anotherPage,
}) => {
  const { ana, ben, id } = await pairUp(team);
  const benPage = await anotherPage();
  let isCut = false;
  const sockets = [];
  await benPage.routeWebSocket('**/ws', (socket) => {
    if (isCut) return socket.close();
    sockets.push(socket);
    socket.connectToServer();
  });
  await benPage.clock.install();
  await Promise.all([open(page, ana, `/messages/${id}`), open(benPage, ben, `/messages/${id}`)]);
  await say(page, 'One');
  await expect(marks(page, 'Read')).toHaveCount(1);

  isCut = true;
  await Promise.all(sockets.map((socket) => socket.close()));
  await benPage.waitForLoadState('networkidle');
  await say(page, 'Two');
  await say(page, 'Three');
  await expect(marks(page, 'Sent')).toHaveCount(2);
  await benPage.clock.fastForward(30_000);
  await expect(thread(benPage).getByText(/^(One|Two|Three)$/)).toHaveCount(3);
  await expect(marks(page, 'Read')).toHaveCount(3);

  // Reconnecting catches up by the same path.
  await say(page, 'Four');
  const before = sockets.length;
  isCut = false;
  await benPage.clock.fastForward(30_000);
  await expect.poll(() => sockets.length).toBeGreaterThan(before);
  await say(page, 'Five');
  await expect(thread(benPage).getByText(/^(One|Two|Three|Four|Five)$/)).toHaveCount(5);
});

test('a lost reply or a failed send leads to one message, also after a reload', async ({ page, team }) => {
  const { ana, ben, id } = await pairUp(team);
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await open(page, ana, `/messages/${id}`);
  await page.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    if (route.request().postDataJSON().text === 'Arrived') await route.fetch();
    await route.abort();
  });
  await say(page, 'Arrived');
  await say(page, 'Never left');
  await expect(marks(page, 'Sent')).toHaveCount(1);
  await expect(shown(page, /Not sent/)).toHaveCount(1);
  await field(page, 'Message').fill('Half a thought');

  await page.unrouteAll();
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
  await button(page, 'Retry').click();
  await expect(marks(page, 'Sent')).toHaveCount(2);
  const { items } = await ben.api.call('listMessages', { id });
  expect(items.map(({ text }) => text)).toEqual(['Never left', 'Arrived']);
});

test('a long thread opens at its end, loads its history, and offers Report and Block', async ({ page, team }) => {
  const { ana, ben, id, send } = await pairUp(team);
  for (let count = 1; count <= 70; count++) await send(ben, `Line ${count}.`);
  await open(page, ana, `/messages/${id}`);
  await expect(shown(page, 'Line 70.')).toBeInViewport();
  await thread(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(shown(page, 'Line 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await send(ben, 'Rude');
  await expect.poll(async () => (await ana.api.call('getBadges', {})).messages).toBe(0);
  await expect(shown(page, 'Line 1.')).toBeInViewport();
  await button(page, 'Go to the latest messages').click();
  await expect(shown(page, 'Rude')).toBeInViewport();
  await shown(page, 'Rude').locator('../..').getByRole('button').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Harassment or insults' }).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Rude')).toHaveCount(0);

  await button(page, 'Conversation options').click();
  await button(page, 'Block').click();
  await button(page, 'Block').click();
  await expect(shown(page, 'You blocked this member.')).toBeVisible();
  await expect(field(page, 'Message')).toHaveCount(0);
  await button(page, 'Unblock').click();
  await expect(field(page, 'Message')).toBeVisible();
});
