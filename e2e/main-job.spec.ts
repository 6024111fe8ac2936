import { globSync, readFileSync } from 'node:fs';
import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { expect, LAPTOP, PASSWORD, samplePhoto, sampleVideo, shown, test } from './support/index.ts';

/** A page, with its controls named by their catalogue keys. */
function inLanguage(page, locale) {
  const files = globSync(`${import.meta.dirname}/../app/src/locales/${locale}/*.json`);
  const messages = Object.assign({}, ...files.map((file) => JSON.parse(readFileSync(file, 'utf8'))));
  const i18n = setupI18n().setMessagesCompiler(compileMessage);
  i18n.loadAndActivate({ locale, locales: [`${locale}-u-nu-latn`], messages });
  const t = (key, values) => i18n._(key, values);
  const control = (role, key, values) => page.getByRole(role, { name: t(key, values), exact: true }).last();
  return {
    page,
    t,
    control,
    press: (key) => control('button', key).click(),
    fill: (key, text, values) => control('textbox', key, values).fill(text),
    sees: (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    async choose(key, files, values) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control('button', key, values).click()]);
      await chooser.setFiles(files);
    },
    async describeAccount(name, email) {
      await this.fill('auth.name', name);
      await this.fill('auth.email', email);
      await page.getByLabel(t('auth.password'), { exact: true }).fill(PASSWORD);
    },
  };
}

async function buildCourse(owner, photo, video) {
  await owner.press('editor.newCourse');
  await owner.fill('editor.title', 'Atelier');
  await owner.press('editor.create');
  await owner.choose('editor.cover.choose', photo);
  await owner.sees(owner.t('editor.unsaved'));
  await owner.press('common.save');
  await expect(owner.page.getByText(owner.t('editor.unsaved'), { exact: true })).toHaveCount(0);
  await owner.press('editor.newLesson');
  await owner.page.getByRole('dialog').getByRole('textbox').fill('Invitations');
  await owner.press('editor.create');
  await owner.choose('video.choose', video);
  await expect(owner.control('button', 'video.remove')).toBeVisible({ timeout: 60_000 });
  await owner.fill('editor.instructions', 'Show your table.');
  await owner.press('editor.question.add');
  await owner.fill('editor.question', 'Who first?', { number: 1 });
  await owner.fill('editor.option', 'Strangers', { number: 1 });
  await owner.fill('editor.option', 'Friends', { number: 2 });
  await owner.control('radio', 'editor.option.correct', { number: 2 }).click();
  await owner.press('editor.publish');
  await expect(owner.control('button', 'editor.unpublish')).toBeVisible();
  await owner.press('common.back');
  await owner.press('editor.publish');
  await expect(owner.control('button', 'editor.unpublish')).toBeVisible();
}

for (const [ownerLanguage, memberLanguage] of [
  ['fr', 'ar'],
  ['de', 'it'],
  ['ar', 'en'],
]) {
  test(`from set-up to a certificate, owner in ${ownerLanguage} and member in ${memberLanguage}`, async ({
    emptyServer,
    anotherPage,
  }) => {
    test.slow();
    const app = `${emptyServer.origin}/app`;
    const [photo, video] = await Promise.all([samplePhoto(), sampleVideo()]);
    const owner = inLanguage(await anotherPage({ locale: ownerLanguage, viewport: LAPTOP }), ownerLanguage);
    const member = inLanguage(await anotherPage({ locale: memberLanguage }), memberLanguage);

    await owner.page.goto(emptyServer.setupLink);
    await owner.fill('setup.teamName', 'Horizon');
    await owner.describeAccount('Nadia Berger', 'nadia@team.example');
    await owner.press('setup.submit');
    await expect(owner.page).toHaveURL(/\/app\/?$/);
    await owner.press('home.steps.course');
    await buildCourse(owner, photo, video);
    await owner.control('link', 'shell.home').click();
    await expect(owner.control('button', 'home.steps.course')).toBeHidden();
    await owner.press('home.steps.invite');
    const code = /[A-Z2-9]{4}-[A-Z2-9]{4}/.exec(await owner.page.getByText(/[A-Z2-9]{4}-[A-Z2-9]{4}/).innerText())[0];

    await owner.control('link', 'shell.approvals').click();
    await owner.sees(owner.t('approvals.empty'));

    await member.page.goto(`${app}/sign-up?sponsor=${code}`);
    await member.sees('Nadia Berger');
    await member.describeAccount('عبد الله', 'abdallah@team.example');
    await member.page.getByRole('checkbox').click();
    await member.press('auth.createAccount');
    await member.sees(member.t('waiting.pending'));
    await owner.press('approvals.approve');
    await owner.sees(owner.t('approvals.empty'));
    await member.press('waiting.refresh');

    await member.press('course.start');
    const player = member.page.locator('video');
    await player.evaluate((element) => element.play());
    await expect.poll(() => player.evaluate((element) => element.currentTime)).toBeGreaterThan(0.3);
    await member.press('lesson.markDone');
    await member.page.getByRole('radio', { name: 'Strangers' }).click();
    await member.press('quiz.submit');
    await member.sees(member.t('quiz.failed'));
    await member.press('common.retry');
    await member.page.getByRole('radio', { name: 'Friends' }).click();
    await member.press('quiz.submit');
    await member.sees(member.t('quiz.passed'));
    await member.press('assignment.open');
    await member.fill('assignment.answer', 'Here it is.');
    await member.choose('assignment.addPhotos', [photo], { max: 3 });
    await expect(member.control('button', 'assignment.removePhoto', { order: 1 })).toBeVisible();
    await member.press('assignment.submit');
    await member.sees(member.t('assignment.status.submitted'));

    await owner.page.getByRole('link', { name: owner.t('shell.grading') }).click();
    await owner.page.getByText('عبد الله').first().click();
    await owner.page.getByText(owner.t('grading.redo'), { exact: true }).click();
    await owner.fill('grading.redo.comment', 'Say who came.');
    await owner.press('grading.redo.send');
    await owner.sees(owner.t('grading.redo.done'));
    await member.sees('Say who came.');
    await member.fill('assignment.answer', 'Five friends came.');
    await member.press('assignment.resubmit');
    await member.sees(member.t('assignment.status.submitted'));
    await owner.page.getByText('عبد الله').first().click();
    await owner.press('grading.graded.send');
    await owner.sees(owner.t('grading.graded.done'));

    await member.press('certificate.open');
    const [picture] = await Promise.all([member.page.waitForEvent('download'), member.press('certificate.download')]);
    expect(picture.suggestedFilename()).toMatch(/Atelier.*\.png$/);
    await member.page.goto(`${app}/courses`);
    await member.page.getByRole('button', { name: /Atelier/ }).click();
    await member.press('review.write');
    await member.control('radio', 'review.stars', { count: 5 }).click();
    await member.press('review.publish');
    await expect(member.control('button', 'review.edit')).toBeVisible();

    await owner.control('link', 'shell.home').click();
    await owner.sees(owner.t('home.today'));
    await expect(shown(owner.page, owner.t('home.steps'))).toBeHidden();
  });
}
