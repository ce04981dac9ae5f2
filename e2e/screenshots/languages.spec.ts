import type { Page } from '@playwright/test';

import { de } from '../../mobile/src/i18n/de';
import { es } from '../../mobile/src/i18n/es';
import { captureScreen } from '../support/capture';
import { captureWhenVisible } from '../support/captureSteps';
import { getTaskRow } from '../support/childSteps';
import { arrangeCrowdedFamily, LONG_TEXTS } from '../support/crowdedFamily';
import { openParentProfileWithTexts, signInWithTexts } from '../support/localizedSteps';
import { fillField, openTab, pressButton, selectOption } from '../support/steps';
import { test } from '../support/test';

const LANGUAGES = [
  { language: 'german', locale: 'de-DE', texts: de },
  { language: 'spanish', locale: 'es-MX', texts: es },
];
const { childNames, taskTitles, rewardTitles } = LONG_TEXTS;

for (const { language, locale, texts } of LANGUAGES) {
  const { tabs } = texts.shell;

  test.describe(`the parent's screens in ${language}, with six children and long texts`, () => {
    let page: Page;

    test.beforeEach(async ({ family, openPhone }) => {
      const { child } = await arrangeCrowdedFamily(family);
      const dates = { startDate: '2027-01-15', endDate: '2027-01-17', intervalWeeks: 2 };
      await family.api.POST('/days-off', { body: { childId: child.id, reason: 'other_home', ...dates } });
      ({ page } = await openPhone({ locale }));
      await signInWithTexts(page, texts);
      await openParentProfileWithTexts(page, texts);
    });

    test('Parent Home', async () => {
      await captureWhenVisible(page, taskTitles.longest, `${language}-parent-home`);
      await page.getByText(texts.review.approve, { exact: true }).scrollIntoViewIfNeeded();
      await captureScreen(page, `${language}-review`);

      await pressButton(page, texts.adjustment.title);
      await captureScreen(page, `${language}-adjust-stars`);
    });

    test("a child's day and days off", async () => {
      await pressButton(page, new RegExp(`^${childNames.longest} 1/4`));
      await captureWhenVisible(page, taskTitles.rejected, `${language}-child-day`);
      await getTaskRow(page, taskTitles.rejected).click();
      await captureScreen(page, `${language}-child-day-actions`);
      await pressButton(page, texts.common.close);

      await pressButton(page, new RegExp(`^${texts.daysOff.title}`));
      await captureWhenVisible(page, texts.daysOff.biweekly, `${language}-days-off`);
      await pressButton(page, texts.daysOff.add);
      await captureScreen(page, `${language}-day-off-editor`);
    });

    test('Tasks and the Task Editor', async () => {
      await openTab(page, tabs.tasks);
      await captureWhenVisible(page, taskTitles.approved, `${language}-tasks`);

      await pressButton(page, texts.tasks.addLabel);
      await fillField(page, texts.tasks.editor.title, taskTitles.longest);
      await selectOption(page, texts.tasks.repeats.weekly);
      await captureScreen(page, `${language}-task-editor`);
      await pressButton(page, texts.tasks.editor.moreOptions);
      await page.getByText(texts.review.automatic.label).scrollIntoViewIfNeeded();
      await captureScreen(page, `${language}-task-options`);
    });

    test('Rewards and the Reward Editor', async () => {
      await openTab(page, tabs.rewards);
      await captureWhenVisible(page, rewardTitles.longest, `${language}-rewards`);
      await selectOption(page, texts.rewards.sections.handover);
      await captureWhenVisible(page, texts.rewards.handover.action, `${language}-rewards-handover`);
      await selectOption(page, texts.rewards.sections.history);
      await captureWhenVisible(page, texts.rewards.purchaseState.bought, `${language}-rewards-history`);

      await selectOption(page, texts.rewards.sections.prizes);
      await pressButton(page, new RegExp(rewardTitles.longest));
      await captureScreen(page, `${language}-reward-editor`);
    });

    test('Statistics and Ideas', async () => {
      await openTab(page, tabs.stats);
      await selectOption(page, childNames.longest);
      await captureWhenVisible(page, texts.stats.completed, `${language}-stats`);

      await openTab(page, tabs.tasks);
      await pressButton(page, texts.ideas.browse);
      await page.getByRole('checkbox', { name: texts.ideas.tasks.morningTeeth }).click();
      await captureScreen(page, `${language}-ideas`);
    });
  });
}
