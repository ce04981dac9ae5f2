import { de } from '../../mobile/src/i18n/de';
import { es } from '../../mobile/src/i18n/es';
import { captureScreen } from '../support/capture';
import { captureWhenVisible } from '../support/captureSteps';
import { getTaskRow } from '../support/childSteps';
import { arrangeCrowdedFamily, LONG_TEXTS } from '../support/crowdedFamily';
import { signInWithTexts } from '../support/localizedSteps';
import type { Phone } from '../support/phone';
import { openChildProfile, openTab, pressButton, selectOption } from '../support/steps';
import { test } from '../support/test';

const { childNames, taskTitles, rewardTitles } = LONG_TEXTS;

async function openCrowdedHome({ page }: Phone, texts: typeof de): Promise<void> {
  await signInWithTexts(page, texts);
  await openChildProfile(page, childNames.longest);
  await getTaskRow(page, taskTitles.rejected).first().waitFor();
}

for (const { language, locale, texts } of [
  { language: 'german', locale: 'de-DE', texts: de },
  { language: 'spanish', locale: 'es-MX', texts: es },
]) {
  test(`the child's tabs with long texts in ${language}`, async ({ family, openPhone }) => {
    await arrangeCrowdedFamily(family);
    const phone = await openPhone({ locale });
    const { page } = phone;
    await openCrowdedHome(phone, texts);
    await captureScreen(page, `${language}-child-home`);

    await openTab(page, texts.shell.tabs.shop);
    await captureWhenVisible(page, rewardTitles.longest, `${language}-shop`);
    await openTab(page, texts.shell.tabs.medals);
    await captureWhenVisible(page, texts.medals.earned, `${language}-medals`);
    await openTab(page, texts.shell.tabs.family);
    await captureWhenVisible(page, rewardTitles.longWord, `${language}-feed`);
  });
}

test('tasks with long texts in german', async ({ family, openPhone }) => {
  const { child } = await arrangeCrowdedFamily(family);
  const phone = await openPhone({ locale: 'de-DE' });
  const { page } = phone;
  await openCrowdedHome(phone, de);

  for (const [title, screenName] of [
    [taskTitles.rejected, 'german-task-detail-rejected'],
    [taskTitles.longest, 'german-task-detail-pending'],
  ]) {
    await getTaskRow(page, title).click();
    await captureScreen(page, screenName);
    await pressButton(page, de.common.back);
  }

  const body = { displayName: child.displayName, avatar: child.avatar, pictureMode: true };
  await family.api.PUT('/members/{id}', { params: { path: { id: child.id } }, body });
  await captureWhenVisible(page, de.pictureMode.periods.evening, 'german-picture-mode');

  await family.grantStars(100, child.id);
  await captureWhenVisible(page, de.medals.celebration.newLevel, 'german-celebration-level');
});

test('stars and prizes with long texts in german', async ({ family, openPhone }) => {
  await arrangeCrowdedFamily(family);
  const phone = await openPhone({ locale: 'de-DE' });
  const { page } = phone;
  await openCrowdedHome(phone, de);
  await pressButton(page, new RegExp(`^${de.child.home.stars}`));
  await captureWhenVisible(page, rewardTitles.longWord, 'german-star-history');

  await pressButton(page, de.common.back);
  await openTab(page, de.shell.tabs.shop);
  await selectOption(page, de.shop.sections.goal);
  await captureWhenVisible(page, de.shop.goal.pick, 'german-shop-goal-options');
  await pressButton(page, de.shop.goal.pinLabel.replace('{{title}}', rewardTitles.longest));
  await captureWhenVisible(page, de.shop.goal.unpin, 'german-shop-goal');

  await selectOption(page, de.shop.sections.prizes);
  await pressButton(page, de.shop.buyLabel.replace('{{title}}', rewardTitles.longWord));
  await pressButton(page, de.shop.confirm.accept);
  await captureWhenVisible(page, de.shop.purchased.caption, 'german-celebration-purchase');
});
