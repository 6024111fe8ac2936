import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { button, expect, field, LAPTOP, open, samplePhoto, sampleVideo, Team, test } from './support/index.ts';

const text = (page: Page, words: string | RegExp) => page.getByText(words, { exact: true }).filter({ visible: true });

async function chooseFile(page: Page, name: string, file: Awaited<ReturnType<typeof samplePhoto>>) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(file);
}

async function chooseAction(page: Page, title: string, action: string) {
  await page.getByRole('button', { name: new RegExp(`Actions for .${title}`) }).click();
  await text(page, action).click();
}

async function handIn(team: Team) {
  const member = await team.member();
  const course = await team.course('Prospecting', [{ title: 'Your first call', instructions: 'Describe a call.' }]);
  const { id } = course.lessons[0];
  const imageKeys = [await member.api.upload('assignment', await samplePhoto(800, 600))];
  await member.api.call('completeLesson', { id });
  await member.api.call('submitAssignment', { id, body: { id: randomUUID(), text: 'I called Nadia.', imageKeys } });
  return { member, id, readLesson: () => member.api.call('getLesson', { id }) };
}

test('acceptance 4: grading an assignment notifies the member and completes the lesson', async ({
  page,
  team,
  anotherPage,
}) => {
  const { member, readLesson } = await handIn(team);
  expect((await readLesson()).completed).toBe(false);

  await page.setViewportSize(LAPTOP);
  await open(page, team.owner, '/staff/grading');
  await button(page, new RegExp(member.displayName)).click();
  await expect(text(page, 'I called Nadia.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await field(page, 'Grade out of 100 (optional)').fill('101');
  await button(page, 'Accept the assignment').click();
  await expect(text(page, 'Enter a whole number from 0 to 100.')).toBeVisible();
  await field(page, 'Grade out of 100 (optional)').fill('٨٥');
  await field(page, 'Comment (optional)').fill('Warm and clear.');
  await button(page, 'Accept the assignment').click();
  await expect(text(page, member.displayName)).toHaveCount(0);

  const memberPage = await anotherPage();
  await open(memberPage, member, '/notifications');
  await text(memberPage, /Your first call/).click();
  await expect(text(memberPage, /Warm and clear\./)).toBeVisible();
  expect(await readLesson()).toMatchObject({ completed: true, assignment: { status: 'graded', grade: 85 } });
  const { items } = await member.api.call('listNotifications', {});
  expect(items.filter(({ type }) => type === 'grade')).toHaveLength(1);
});

test('sending back needs a comment, and applies only to the answer that was read', async ({ page, team }) => {
  const { member, id, readLesson } = await handIn(team);
  await open(page, team.owner, '/staff/grading');
  await text(page, member.displayName).click();
  await text(page, 'Send back').click();
  await button(page, 'Send back to the member').click();
  await expect(field(page, 'What should be changed?')).toHaveAttribute('aria-invalid', 'true');

  const { id: submissionId, revision } = (await readLesson()).assignment!;
  await team.owner.api.call('gradeSubmission', {
    id: submissionId,
    body: { revision, status: 'redo', comment: 'More.' },
  });
  await member.api.call('submitAssignment', { id, body: { id: randomUUID(), text: 'I called Nadia twice.' } });
  await field(page, 'What should be changed?').fill('Say how it ended.');
  await button(page, 'Send back to the member').click();
  await expect(text(page, 'I called Nadia twice.')).toBeVisible();
  expect((await readLesson()).assignment?.status).toBe('submitted');

  await button(page, 'Send back to the member').click();
  await expect(text(page, 'Assignment sent back')).toBeVisible();
  expect(await readLesson()).toMatchObject({
    completed: false,
    assignment: { status: 'redo', comment: 'Say how it ended.' },
  });
});

test('the owner builds and publishes a course with a cover, a video, a quiz and an assignment', async ({
  page,
  team,
}) => {
  const [photo, video, member] = await Promise.all([samplePhoto(), sampleVideo(), team.member()]);
  await page.setViewportSize(LAPTOP);
  await open(page, team.owner, '/staff/courses');
  await button(page, 'New course').click();
  await field(page, 'Title').fill('Hosting a workshop');
  await button(page, 'Create').click();
  await chooseFile(page, 'Choose a cover', photo);
  await button(page, 'Save').click();
  await expect(text(page, 'Not saved yet')).toHaveCount(0);
  const courseId = page.url().split('/').pop()!;

  await button(page, 'New lesson').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Invitations');
  await button(page, 'Create').click();
  await button(page, 'Heading').click();
  await page.keyboard.type('Who to invite\nStart with ');
  await button(page, 'Bold').click();
  await page.keyboard.type('friends');
  const body = '## Who to invite\nStart with **friends**';
  await expect(field(page, 'Lesson text')).toHaveValue(body);
  await text(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: 'Who to invite' })).toBeVisible();
  await chooseFile(page, 'Choose a video', video);
  await expect(button(page, 'Remove the video')).toBeVisible({ timeout: 60_000 });
  await field(page, 'Instructions').fill('List five guests.');
  await button(page, 'Add a question').click();
  await field(page, 'Question 1').fill('Who comes first?');
  await field(page, 'Answer 1').fill('Strangers');
  await field(page, 'Answer 2').fill('Friends');

  // No right answer is marked yet, so nothing is saved or published, and the draft outlives the page.
  const refusal = page.waitForResponse((response) => response.request().method() === 'PUT' && !response.ok());
  await button(page, 'Publish').click();
  await refusal;
  await page.reload();
  await expect(field(page, 'Lesson text')).toHaveValue(body);
  await page.getByRole('radio', { name: 'Answer 2 is right' }).click();
  await button(page, 'Publish').click();
  await expect(button(page, 'Unpublish')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Publish').click();
  await expect(button(page, 'Unpublish')).toBeVisible();

  const course = await member.api.call('getCourse', { id: courseId });
  const { id } = course.lessons[0];
  const lesson = await member.api.call('getLesson', { id });
  const download = (url = '') => page.request.get(new URL(url, member.api.origin).href);
  expect(lesson).toMatchObject({ title: 'Invitations', body, hasQuiz: true, hasAssignment: true });
  expect((await download(course.coverUrl)).headers()['content-type']).toMatch(/^image\//);
  expect((await download(lesson.videoUrl)).headers()['content-type']).toBe('video/mp4');
  expect(await team.owner.api.call('getStaffLesson', { id })).toMatchObject({
    instructions: 'List five guests.',
    questions: [{ prompt: 'Who comes first?', options: ['Strangers', 'Friends'], correctIndex: 1 }],
  });
  await page.goto(`/app/staff/lessons/${id}`);
  await expect
    .poll(() => page.locator('video').evaluate((player: HTMLVideoElement) => Math.round(player.duration)))
    .toBe(3);
});

test('a lesson edited meanwhile is replaced or loaded only by choice', async ({ page, team }) => {
  const { api } = team.owner;
  const { id } = (await team.course('Follow-up', [{ title: 'First' }])).lessons[0];
  const read = () => api.call('getStaffLesson', { id });
  async function collide(mine: string, theirs: string) {
    await field(page, 'Title').fill(mine);
    await api.call('updateLesson', { id, body: { title: theirs, version: (await read()).version } });
    await button(page, 'Save').click();
    await expect(button(page, 'Keep mine')).toBeVisible();
    expect((await read()).title).toBe(theirs);
  }

  await open(page, team.owner, `/staff/lessons/${id}`);
  await collide('Mine', 'Theirs');
  await button(page, 'Keep mine').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Not saved yet')).toHaveCount(0);
  expect((await read()).title).toBe('Mine');

  await collide('Mine again', 'Theirs again');
  await button(page, 'Load the other version').click();
  await button(page, 'Discard changes').click();
  await expect(field(page, 'Title')).toHaveValue('Theirs again');
});

test('courses are reordered, archived and restored', async ({ page, emptyServer }) => {
  const team = await Team.create(emptyServer);
  const member = await team.member();
  const started = await team.course('Alpha', [{ title: 'One' }]);
  await team.course('Beta', [{ title: 'One' }]);
  await member.api.call('completeLesson', { id: started.lessons[0].id });
  const titles = async () => (await member.api.call('listCourses', {})).items.map(({ title }) => title);

  await open(page, team.owner, '/staff/courses');
  await chooseAction(page, 'Beta', 'Move up');
  await expect.poll(titles).toEqual(['Beta', 'Alpha']);
  await expect(page.getByRole('listitem')).toContainText(['Beta', 'Alpha']);
  await chooseAction(page, 'Alpha', 'Archive or delete');
  await expect(text(page, /If a member has progress/)).toBeVisible();
  await button(page, 'Archive or delete').last().click();
  await expect(text(page, 'Archived')).toBeVisible();
  await chooseAction(page, 'Alpha', 'Restore');
  await expect(text(page, 'Draft')).toBeVisible();
});

test('a level takes Arabic digits, and refuses a fraction or a taken threshold', async ({ page, team }) => {
  await open(page, team.owner, '/staff/levels');
  await button(page, 'Add a level').click();
  await field(page, 'Name').last().fill('Legend');
  for (const refused of ['1.5', '0']) {
    await field(page, 'Points needed').last().fill(refused);
    await button(page, 'Save').click();
    await expect(text(page, /Enter a whole number up to/)).toBeVisible();
  }
  await field(page, 'Points needed').last().fill('٩٠٠٠٠');
  await button(page, 'Save').click();
  await expect(text(page, 'Saved')).toBeVisible();
  const { items } = await team.owner.api.call('listLevels', {});
  expect(items.at(-1)).toMatchObject({ name: 'Legend', minPoints: 90000 });
});
