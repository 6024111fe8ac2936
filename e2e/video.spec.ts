import { createHash, createHmac, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { addVideo, paddingHeader } from '../scripts/lib/lesson-video.ts';
import { noisyVideo } from '../scripts/lib/sample-files.ts';
import { button, expect, field, LAPTOP, open, quizOf, sampleVideo, shown, type Team, test } from './support/index.ts';

const player = (page: Page) => page.locator('video');
const seconds = (page: Page) => player(page).evaluate((video: HTMLVideoElement) => video.currentTime);
const seek = (page: Page, to: number) =>
  player(page).evaluate((video: HTMLVideoElement, at) => void (video.currentTime = at), to);
const playsPast = (page: Page, second: number) => expect.poll(() => seconds(page)).toBeGreaterThan(second);
const textFile = (name: string, text: string) => ({ name, mimeType: 'video/mp4', buffer: Buffer.from(text) });

async function pauseAt(page: Page, second: number) {
  await seek(page, second);
  await player(page).evaluate((video: HTMLVideoElement) => video.pause());
}

async function choose(page: Page, name: string, file: ReturnType<typeof textFile>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, name).click()]);
  await chooser.setFiles(file);
}

async function newLesson(team: Team, video?: Parameters<typeof addVideo>[2]) {
  const { id } = (await team.course('Filmed', [{ title: 'Welcome', questions: quizOf(1) }])).lessons[0];
  if (video) await addVideo(team.owner.api, id, video);
  return id;
}

let longLesson: Promise<string> | undefined;
/** 35 minutes, and too large for a browser to fetch ahead. */
const theLongLesson = (team: Team) =>
  (longLesson ??= noisyVideo(35 * 60, '128x72', 1).then((video) => newLesson(team, video)));

/** Ages the page's links: each reaches the server as it would have been signed so many minutes earlier. */
async function linkClock(page: Page, dataDir: string) {
  const key = createHmac('sha256', readFileSync(`${dataDir}/secret`))
    .update('file links')
    .digest();
  const clock = {
    minutes: 0,
    aged(link: string) {
      const { origin, pathname, searchParams } = new URL(link);
      const expires = Number(searchParams.get('expires')) - 60 * (clock.minutes - Number(searchParams.get('minute')));
      const signature = createHmac('sha256', key).update(` GET 0 ${expires} ${pathname.replace('/files/', '')}`);
      return `${origin}${pathname}?expires=${expires}&signature=${signature.digest('base64url')}`;
    },
  };
  await page.route('**/lessons/*/video', async (route) => {
    const playback = await (await route.fetch()).json();
    const stamp = `&minute=${clock.minutes}`;
    await route.fulfill({ json: { ...playback, url: playback.url + stamp, smallUrl: playback.smallUrl + stamp } });
  });
  await page.route(/&minute=/, (route) => route.continue({ url: clock.aged(route.request().url()) }));
  return clock;
}

test('a video resumes where I stopped, on any of my devices', async ({ page, anotherPage, team }) => {
  const [id, member, laptop] = await Promise.all([
    theLongLesson(team),
    team.member(),
    anotherPage({ viewport: LAPTOP }),
  ]);
  const savedMinute = async () => Math.floor((await member.api.call('getVideo', { id })).position / 60);
  await open(page, member, `/lessons/${id}`);
  await button(page, 'Play the video').click();
  await playsPast(page, 0.2);
  await pauseAt(page, 12 * 60);
  await expect.poll(savedMinute).toBe(12);

  await open(laptop, member, `/lessons/${id}`);
  await button(laptop, /^Resume at 12:0\d$/).click();
  await playsPast(laptop, 12 * 60 + 1);
  await seek(laptop, 20 * 60);
  await playsPast(laptop, 20 * 60);
  await button(laptop, 'Mark done').click();
  await expect(button(laptop, 'Submit answers')).toBeVisible();
  await expect(player(laptop)).toHaveJSProperty('paused', true);
  await expect.poll(savedMinute).toBe(20);

  await page.evaluate(() => {
    for (const value of [true, false]) {
      Object.defineProperty(document, 'hidden', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect.poll(async () => Math.floor((await seconds(page)) / 60), 'the first device follows').toBe(20);
  await expect(player(page)).toHaveJSProperty('paused', true);
});

for (const isForeseen of [true, false]) {
  test(`paused at 12:00 for 20 minutes, a video plays from 30:00, ${isForeseen ? 'by the clock' : 'after a refusal'}`, async ({
    page,
    server,
    team,
  }) => {
    const [id, member, clock] = await Promise.all([
      theLongLesson(team),
      team.member(),
      linkClock(page, server.dataDir),
    ]);
    await open(page, member, `/lessons/${id}`);
    await button(page, 'Play the video').click();
    await playsPast(page, 0.2);
    await pauseAt(page, 12 * 60);
    await expect(player(page)).toHaveJSProperty('seeking', false);
    const oldLink = await player(page).getAttribute('src');
    await page.evaluate(() =>
      new MutationObserver(
        () => (window.wasAlerted ||= Boolean(document.querySelector('[role=alert]')?.textContent)),
      ).observe(document.body, { subtree: true, childList: true }),
    );

    clock.minutes = 20;
    if (isForeseen) await page.clock.setSystemTime(Date.now() + 20 * 60_000);
    await seek(page, 30 * 60);
    await player(page).evaluate((video: HTMLVideoElement) => void video.play().catch(() => undefined));
    await playsPast(page, 30 * 60 + 1);
    expect(await seconds(page)).toBeLessThan(30 * 60 + 20);
    await expect(player(page)).toHaveAttribute('src', /&minute=20$/);
    expect(await page.evaluate(() => window.wasAlerted)).toBeFalsy();
    expect(await (await fetch(clock.aged(oldLink))).json()).toEqual({ code: 'link_expired' });
  });
}

test('mobile data and a stalling connection get the small rendition, and my choices hold', async ({
  page,
  anotherPage,
  team,
}) => {
  const [id, member] = await Promise.all([newLesson(team, await noisyVideo(40, '720x406', 1)), team.member()]);
  await page.addInitScript(() => Object.defineProperty(navigator.connection, 'type', { value: 'cellular' }));
  await open(page, member, `/lessons/${id}`);
  await expect(player(page)).toHaveJSProperty('videoHeight', 360);
  await button(page, 'Play the video').click();
  await pauseAt(page, 10);
  await button(page, 'Speed: 1×').click();
  await page.getByRole('radio', { name: '1.25×' }).click();
  await button(page, 'Quality: 360p').click();
  await page.getByRole('radio', { name: 'Best picture' }).click();
  const state = () =>
    player(page).evaluate((video: HTMLVideoElement) => [
      video.videoHeight,
      Math.round(video.currentTime / 10),
      video.playbackRate,
      video.paused,
    ]);
  await expect.poll(state).toEqual([406, 1, 1.25, true]);
  await page.reload();
  await expect.poll(state).toEqual([406, 1, 1.25, true]);
  await button(page, 'Full screen').click();
  await expect(page.locator('video:fullscreen')).toBeVisible();

  const slow = await anotherPage();
  const large = new URL((await member.api.call('getVideo', { id })).url).pathname;
  await slow.route(
    ({ pathname }) => pathname === large,
    () => undefined,
  );
  await open(slow, member, `/lessons/${id}`);
  await expect(button(slow, 'Quality: 720p')).toBeVisible();
  await button(slow, /^Resume at/).click();
  await expect(button(slow, 'Quality: 360p')).toBeVisible();
  await playsPast(slow, 11);
});

test('a video that lost its connection goes on when that is back', async ({ page, context, team }) => {
  await open(page, await team.member(), `/lessons/${await theLongLesson(team)}`);
  await button(page, 'Play the video').click();
  await playsPast(page, 0.2);
  await context.setOffline(true);
  await seek(page, 30 * 60);
  await expect(shown(page, 'The video will be here once you are back online.')).toBeVisible();
  await context.setOffline(false);
  await playsPast(page, 30 * 60 + 1);
  await expect(shown(page, 'back online')).toHaveCount(0);
});

test('an upload goes on after a lost connection, an expired link and a closed page', async ({ page, team }) => {
  const [id, video] = await Promise.all([newLesson(team), sampleVideo()]);
  const padding = 17 << 20;
  video.buffer = Buffer.concat([video.buffer, paddingHeader(padding), randomBytes(padding - 8)]);
  const megabytesSent: number[] = [];
  await page.route('**/files/incoming/**', async (route) => {
    if (route.request().method() !== 'PATCH') return route.continue();
    const turn = megabytesSent.push(Number(route.request().headers()['upload-offset']) >> 20);
    if (turn === 2) await route.abort();
    else if (turn === 3) await route.fulfill({ status: 403, json: { code: 'link_expired' } });
    else if (turn !== 5) await route.continue();
  });
  await open(page, team.owner, `/staff/lessons/${id}`);
  await choose(page, 'Choose a video', video);
  await expect(shown(page, 'The upload will go on by itself.')).toBeVisible();
  await field(page, 'Title').fill('Saved meanwhile');
  await button(page, 'Save').click();
  await expect.poll(() => megabytesSent.length).toBe(5);

  await page.reload();
  await expect(shown(page, /9\d% has arrived/)).toBeVisible();
  await choose(page, 'Choose the file', video);
  await button(page, 'Play the video').click({ timeout: 60_000 });
  await playsPast(page, 0.2);
  expect(megabytesSent).toEqual([0, 8, 8, 8, 16, 16]);
  const { current } = await team.owner.api.call('getStaffVideo', { id });
  expect(current?.sha256).toBe(createHash('sha256').update(video.buffer).digest('hex'));
  expect((await team.owner.api.call('getStaffLesson', { id })).title).toBe('Saved meanwhile');
});

test('staff are told what is no video, and add captions that members see in their language', async ({
  page,
  anotherPage,
  team,
}) => {
  const [id, member] = await Promise.all([newLesson(team, await sampleVideo()), team.member({ language: 'fr' })]);
  await open(page, team.owner, `/staff/lessons/${id}`);
  for (const content of ['%PDF-1.7\n%%EOF\n', '#EXTM3U\n#EXTINF:1,\nother.ts\n']) {
    await choose(page, 'Replace the video', textFile('lesson.mp4', content));
    await expect(shown(page, 'That file isn’t a video')).toBeVisible();
    await button(page, 'Discard this file').click();
    await expect(shown(page, 'That file isn’t a video')).toHaveCount(0);
  }
  await choose(page, 'Add captions: Français', textFile('fr.srt', '1\n00:00:0x,000 --> 00:00:09,000\nSalut'));
  await expect(shown(page, 'Line 2: The times of this caption cannot be read.')).toBeVisible();
  for (const [language, text] of [
    ['Français', '<i>Q&A</i> : a<b'],
    ['العربية', 'مرحبا'],
  ]) {
    await choose(
      page,
      `Add captions: ${language}`,
      textFile('captions.srt', `1\n00:00:00,000 --> 00:00:09,000\n${text}`),
    );
    await expect(button(page, `Remove captions: ${language}`)).toBeVisible();
  }

  const phone = await anotherPage({ locale: 'fr-FR' });
  const captions = () =>
    player(phone).evaluate((video: HTMLVideoElement) =>
      [...video.textTracks].flatMap(({ activeCues }) =>
        [...(activeCues ?? [])].map((cue) => cue.getCueAsHTML().textContent),
      ),
    );
  await open(phone, member, `/lessons/${id}`);
  await button(phone, 'Lire la vidéo').click();
  await expect.poll(captions).toEqual(['Q&A : a<b']);
  for (const [choice, expected] of [
    ['العربية', ['مرحبا']],
    ['Aucun', []],
  ]) {
    await button(phone, /^Sous-titres/).click();
    await phone.getByRole('radio', { name: choice }).click();
    await expect.poll(captions).toEqual(expected);
  }

  await button(page, 'Remove the video').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Choose a video')).toBeVisible();
  expect((await member.api.call('getLesson', { id })).videoUrl).toBeUndefined();
});
