import { readFile } from 'node:fs/promises';
import { button, expect, holdPhotos, quizOf, samplePhoto, shown, signInByCookie, test } from './support/index.ts';
import type { Page } from '@playwright/test';
import type { NewLesson } from '../app/src/core/api/types.gen.ts';
import type { Team } from './support/index.ts';

const courseProgress = (page: Page) => page.getByRole('progressbar', { name: 'Course progress' });

const threeLessons = [{ title: 'Welcome', questions: quizOf(10) }, { title: 'Products' }, { title: 'Customers' }];

/** A new member on the page of a new course. */
async function openCourse(page: Page, team: Team, lessons: Omit<NewLesson, 'id'>[], displayName = 'Zoé Martin') {
  const course = await team.course('First steps', lessons);
  const member = await team.member({ displayName });
  await signInByCookie(page, member);
  await page.goto(`/app/courses/${course.id}`);
  return { course, member, lessonId: course.lessons[0]?.id ?? '' };
}

async function openFirstStep(page: Page) {
  await button(page, 'Start the course').click();
  await button(page, 'Mark done').click();
}

async function answerQuiz(page: Page, right: number, total = 10) {
  for (let number = 1; number <= total; number++) {
    await page
      .getByRole('radiogroup', { name: `Question ${number}`, exact: true })
      .getByRole('radio', { name: number <= right ? 'Right' : 'Wrong' })
      .click();
  }
  await button(page, 'Submit answers').click();
}

/** The server handles the next such request, and its reply never arrives. */
const loseNextReply = (page: Page, url: string) =>
  page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

test('acceptance 2: passing the quiz at 80% completes lesson 1, unlocks lesson 2 and shows 33%', async ({
  page,
  team,
}) => {
  await openCourse(page, team, threeLessons);
  await expect(button(page, /Products.*Locked/)).toBeDisabled();
  await openFirstStep(page);
  await answerQuiz(page, 8);
  await expect(shown(page, 'Quiz passed')).toBeVisible();
  await expect(shown(page, 'You scored 80%')).toBeVisible();

  await button(page, 'Next lesson').click();
  await expect(shown(page, 'Lesson 2 of 3')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(button(page, /Welcome.*Done/)).toBeVisible();
  await expect(button(page, /Products.*To do/)).toBeEnabled();
  await expect(button(page, /Customers.*Locked/)).toBeDisabled();
  await expect(shown(page, '33%')).toBeVisible();
});

test('acceptance 3: scoring 50% shows a fail with Retry and leaves the lesson incomplete', async ({ page, team }) => {
  const { course, member, lessonId } = await openCourse(page, team, threeLessons);
  await openFirstStep(page);
  await answerQuiz(page, 5);
  await expect(page.getByRole('heading', { name: 'Not passed' })).toBeVisible();
  await expect(shown(page, 'You scored 50%')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Right answer' })).toHaveCount(0);

  await button(page, 'Retry').click();
  await expect(shown(page, '0 of 10 answered')).toBeVisible();
  await answerQuiz(page, 5);
  await expect(page.getByRole('heading', { name: 'Not passed' })).toBeVisible();
  expect((await member.api.call('getLesson', { id: lessonId })).quiz?.attemptCount).toBe(2);

  await page.goto(`/app/courses/${course.id}`);
  await expect(button(page, /Welcome.*To do/)).toBeVisible();
  await expect(button(page, /Products.*Locked/)).toBeDisabled();
  await expect(courseProgress(page)).toHaveAttribute('aria-valuenow', '0');
});

test('acceptance 5: the last lesson brings a certificate, 50 points and a picture to share', async ({
  page,
  team,
  anotherPage,
}) => {
  const { course, member } = await openCourse(page, team, [{ title: 'Welcome' }, { title: 'Products' }], 'عبد الله');
  await openFirstStep(page);
  await expect(button(page, 'Next lesson')).toBeVisible();
  await page.goto('/app/');
  await expect(page.getByText('10 points', { exact: true })).toBeVisible();
  await page.goto(`/app/courses/${course.id}`);
  await button(page, 'Continue the lesson').click();
  await button(page, 'Mark done').click();
  await expect(button(page, 'See my certificate')).toBeVisible();
  await page.goto('/app/');
  // 10 for the lesson and 50 for the certificate.
  await expect(page.getByText('70 points', { exact: true })).toBeVisible();

  await page.goto(`/app/courses/${course.id}`);
  await button(page, 'See my certificate').click();
  await expect(shown(page, 'عبد الله')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Download to share').click();
  expect((await download).suggestedFilename()).toBe('Certificate - First steps.png');
  const picture = await readFile(await (await download).path());
  expect(picture.toString('ascii', 1, 4)).toBe('PNG');
  expect(picture.readUInt32BE(16), 'its width').toBeGreaterThan(1400);

  const { verifyUrl } = await member.api.call('getCertificate', { id: course.id });
  const stranger = await anotherPage();
  await stranger.goto(verifyUrl);
  await expect(shown(stranger, 'This certificate is genuine')).toBeVisible();
  await expect(shown(stranger, 'عبد الله')).toBeVisible();
  await stranger.goto(verifyUrl.slice(0, -1));
  await expect(shown(stranger, 'No certificate has this number')).toBeVisible();
});

test('a quiz asks for missing answers, and a retry after a lost reply counts once', async ({ page, team }) => {
  const { member, lessonId } = await openCourse(page, team, [{ title: 'Welcome', questions: quizOf(2) }]);
  await openFirstStep(page);
  await page.setViewportSize({ width: 320, height: 480 });
  await answerQuiz(page, 0, 1);
  await expect(shown(page, 'Choose an answer.')).toBeInViewport();

  await loseNextReply(page, `**/lessons/${lessonId}/quiz`);
  const lost = page.waitForEvent('requestfailed');
  await answerQuiz(page, 1, 2);
  await lost;
  await button(page, 'Submit answers').click();
  await expect(shown(page, 'You scored 50%')).toBeVisible();
  expect((await member.api.call('getLesson', { id: lessonId })).quiz?.attemptCount).toBe(1);
});

test('answers to a quiz that was edited meanwhile are dropped, and the member is told', async ({ page, team }) => {
  const { lessonId: id } = await openCourse(page, team, [{ title: 'Welcome', questions: quizOf(2) }]);
  await openFirstStep(page);
  await expect(shown(page, '0 of 2 answered')).toBeVisible();
  const { version } = await team.owner.api.call('getStaffLesson', { id });
  await page.route(
    `**/lessons/${id}/quiz`,
    async (route) => {
      await team.owner.api.call('updateLesson', {
        id,
        body: { title: 'Welcome', body: 'Text', version, questions: quizOf(3) },
      });
      await route.continue();
    },
    { times: 1 },
  );
  await answerQuiz(page, 2, 2);
  await expect(shown(page, 'your answers did not count')).toBeVisible();
  await expect(shown(page, '0 of 3 answered')).toBeVisible();
  await answerQuiz(page, 3, 3);
  await expect(shown(page, 'Quiz passed')).toBeVisible();
});

test('an assignment keeps its draft and photos through a restart and a redo', async ({ page, team }) => {
  const { member, lessonId } = await openCourse(page, team, [{ title: 'Welcome', instructions: 'Show your stand.' }]);
  const handedIn = async () => (await member.api.call('getLesson', { id: lessonId })).assignment;
  const answer = page.getByRole('textbox', { name: 'Your answer' });
  await openFirstStep(page);
  await answer.fill('Here it is.');
  const photo = await samplePhoto(800, 600);
  const release = await holdPhotos(page);
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Add photos/).click();
  await (await chooser).setFiles([photo, photo, photo, photo]);
  await expect(button(page, 'Hand in')).toBeDisabled();
  await release();
  await expect(button(page, /^Remove photo/)).toHaveCount(3);
  await expect(button(page, /^Add photos/)).toHaveCount(0);

  await page.reload();
  await expect(answer).toHaveValue('Here it is.');
  await button(page, 'Hand in').click();
  await expect(shown(page, 'Waiting for a grade')).toBeVisible();
  const first = await handedIn();
  expect(new Set(first?.imageKeys).size).toBe(3);

  const id = first?.id ?? '';
  await team.owner.api.call('gradeSubmission', {
    id,
    body: { status: 'redo', revision: 1, comment: 'One is blurred.' },
  });
  await expect(shown(page, 'One is blurred.')).toBeVisible();
  await button(page, 'Remove photo 2').click();
  await button(page, 'Hand in again').click();
  await expect(shown(page, 'Waiting for a grade')).toBeVisible();
  expect((await handedIn())?.imageKeys).toEqual(first?.imageKeys.toSpliced(1, 1));

  await team.owner.api.call('gradeSubmission', { id, body: { status: 'graded', revision: 2, grade: 90 } });
  await expect(shown(page, 'Grade: 90/100')).toBeVisible();
  await expect(button(page, 'See my certificate')).toBeVisible();
});

test('a member who has started a course writes, edits and deletes a review', async ({ page, team }) => {
  const { course } = await openCourse(page, team, [{ title: 'Welcome' }, { title: 'Products' }]);
  await expect(shown(page, 'Start the course to write a review.')).toBeVisible();
  await openFirstStep(page);
  await expect(button(page, 'Next lesson')).toBeVisible();
  await page.goto(`/app/courses/${course.id}`);

  await button(page, 'Write review').click();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Choose from 1 to 5 stars.')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await button(page, 'Publish').click();
  await expect(page.getByRole('img', { name: '4 stars' })).toBeVisible();

  await button(page, 'Edit my review').click();
  await page.getByRole('textbox').fill('Clear and short.');
  await button(page, 'Publish').click();
  await expect(shown(page, 'edited')).toBeVisible();
  await expect(shown(page, 'Clear and short.')).toBeVisible();

  await button(page, /^My review/).click();
  await page.getByText('Delete', { exact: true }).click();
  await expect(shown(page, 'Delete your review?')).toBeVisible();
  await button(page, 'Delete').last().click();
  await expect(shown(page, 'No reviews yet')).toBeVisible();
});

test('Home continues the course, and Back from the next lesson leads to the course and then Home', async ({
  page,
  team,
}) => {
  const { member, lessonId } = await openCourse(page, team, [
    { title: 'Welcome' },
    { title: 'Products' },
    { title: 'Customers' },
  ]);
  await member.api.call('completeLesson', { id: lessonId });
  await page.goto('/app/');
  await button(page, 'Continue the lesson').click();
  await button(page, 'Mark done').click();
  await button(page, 'Next lesson').click();
  await expect(page.getByRole('heading', { name: 'Customers' })).toBeVisible();
  const back = page.getByRole('button', { name: 'Back', exact: true });
  await back.click();
  await expect(button(page, /Products.*Done/)).toBeVisible();
  await back.click();
  await expect(shown(page, 'Lesson 3 of 3')).toBeVisible();
  await expect(shown(page, '66%')).toBeVisible();
});
