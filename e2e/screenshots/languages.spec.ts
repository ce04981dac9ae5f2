import { de } from '../../mobile/src/i18n/de';
import { es } from '../../mobile/src/i18n/es';
import { captureScreen } from '../support/capture';
import { getTaskRow } from '../support/childSteps';
import type { TestFamily } from '../support/family';
import { openParentProfileWithTexts, signInWithTexts } from '../support/localizedSteps';
import { fillField, openChildProfile, openTab, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

const LANGUAGES = [
  {
    language: 'german',
    locale: 'de-DE',
    texts: de,
    childName: 'Maximiliane-Charlotte',
    tasks: { rejected: 'Geschirrspülmaschine ausräumen', pending: 'Kinderzimmer aufräumen', approved: 'Bett machen' },
    rewards: { cheap: 'Gutenachtgeschichte', expensive: 'Ein Tag im Freizeitpark' },
    note: 'Das Besteck fehlt noch',
  },
  {
    language: 'spanish',
    locale: 'es-MX',
    texts: es,
    childName: 'María de los Ángeles',
    tasks: { rejected: 'Vaciar el lavavajillas', pending: 'Ordenar la habitación', approved: 'Hacer la cama' },
    rewards: { cheap: 'Un helado de chocolate', expensive: 'Un día en el parque de atracciones' },
    note: 'Faltan los cubiertos',
  },
];

async function arrangeDay(
  family: TestFamily,
  { childName, tasks, rewards, note }: (typeof LANGUAGES)[number],
): Promise<void> {
  const { id: childId } = await family.addChild(childName, 'unicorn');
  const assigneeIds = [childId, family.childId];
  await family.addTask({ title: tasks.rejected, icon: 'plate', stars: 12, assigneeIds, photoRequired: true });
  await family.addTask({ title: tasks.pending, icon: 'teddy', assigneeIds, repeat: 'weekly', repeatDays: [2, 4, 6] });
  await family.addTask({ title: tasks.approved, icon: 'bed', dueTime: '08:00', assigneeIds, repeat: 'weekdays' });
  const reward = await family.addReward({ title: rewards.cheap, icon: 'ice-cream', cost: 30, handover: true });
  await family.addReward({ title: rewards.expensive, icon: 'ferris-wheel', cost: 1500, stock: 2 });
  await family.grantStars(160, childId);
  await family.completeTask(tasks.approved, childId);
  await family.submitTask(tasks.pending, childId);
  await family.submitTask(tasks.rejected, childId);
  await family.reviewTask(tasks.rejected, { decision: 'reject', note }, childId);
  await family.api.POST('/purchases', { body: { rewardId: reward.id, childId, expectedCost: reward.cost } });
  await family.skipCelebrations(childId);
}

for (const scenario of LANGUAGES) {
  const { language, locale, texts, childName, tasks, rewards } = scenario;
  const { tabs } = texts.shell;

  test(`entry and the child's screens in ${language}`, async ({ family, openPhone }) => {
    await arrangeDay(family, scenario);
    const { page } = await openPhone({ locale });
    await expect(page.getByText(texts.auth.welcome.title)).toBeVisible();
    await captureScreen(page, `${language}-welcome`);

    await signInWithTexts(page, texts);
    await captureScreen(page, `${language}-picker`);

    await openChildProfile(page, childName);
    await expect(getTaskRow(page, tasks.rejected)).toBeVisible();
    await captureScreen(page, `${language}-child-home`);

    await getTaskRow(page, tasks.rejected).click();
    await captureScreen(page, `${language}-task-detail`);
    await pressButton(page, texts.common.back);

    await openTab(page, tabs.shop);
    await expect(page.getByText(rewards.expensive)).toBeVisible();
    await captureScreen(page, `${language}-shop`);

    await openTab(page, tabs.medals);
    await expect(page.getByText(texts.medals.longestStreak)).toBeVisible();
    await captureScreen(page, `${language}-medals`);
  });

  test(`the parent's daily screens in ${language}`, async ({ family, openPhone }) => {
    await arrangeDay(family, scenario);
    const { page } = await openPhone({ locale });
    await signInWithTexts(page, texts);
    await openParentProfileWithTexts(page, texts);
    await expect(page.getByText(tasks.pending)).toBeAttached();
    await captureScreen(page, `${language}-parent-home`);

    await pressButton(page, texts.adjustment.title);
    await captureScreen(page, `${language}-adjust-stars`);
    await pressButton(page, texts.common.close);

    await openTab(page, tabs.feed);
    await expect(page.getByText(rewards.cheap)).toBeVisible();
    await captureScreen(page, `${language}-feed`);

    await openTab(page, tabs.stats);
    await page.getByRole('radio', { name: childName }).click();
    await expect(page.getByText(texts.stats.completed)).toBeVisible();
    await captureScreen(page, `${language}-stats`);
  });

  test(`the parent's editors and settings in ${language}`, async ({ family, openPhone }) => {
    await arrangeDay(family, scenario);
    const { page } = await openPhone({ locale });
    await signInWithTexts(page, texts);
    await openParentProfileWithTexts(page, texts);

    await openTab(page, tabs.tasks);
    await expect(page.getByText(tasks.approved)).toBeVisible();
    await captureScreen(page, `${language}-tasks`);

    await pressButton(page, texts.tasks.addLabel);
    await fillField(page, texts.tasks.editor.title, tasks.rejected);
    await page.getByRole('radio', { name: texts.tasks.repeats.weekly, exact: true }).click();
    await captureScreen(page, `${language}-task-editor`);
    await pressButton(page, texts.tasks.editor.moreOptions);
    await page.getByText(texts.review.automatic.label).scrollIntoViewIfNeeded();
    await captureScreen(page, `${language}-task-options`);
    await pressButton(page, texts.common.close);
    await pressButton(page, texts.shell.discard.confirm);

    await openTab(page, tabs.rewards);
    await expect(page.getByText(rewards.expensive)).toBeVisible();
    await captureScreen(page, `${language}-rewards`);

    await openTab(page, tabs.settings);
    await captureScreen(page, `${language}-settings`);
    await page.getByRole('switch', { name: texts.settings.personal.label }).scrollIntoViewIfNeeded();
    await captureScreen(page, `${language}-settings-device`);

    await pressButton(page, texts.daysOff.title);
    await pressButton(page, texts.daysOff.add);
    await captureScreen(page, `${language}-days-off-editor`);
  });

  test(`a child's day and ideas in ${language}`, async ({ family, openPhone }) => {
    await arrangeDay(family, scenario);
    const { page } = await openPhone({ locale });
    await signInWithTexts(page, texts);
    await openParentProfileWithTexts(page, texts);

    await pressButton(page, new RegExp(`^${childName} 1/3`));
    await expect(getTaskRow(page, tasks.rejected)).toBeVisible();
    await captureScreen(page, `${language}-child-day`);
    await pressButton(page, texts.common.back);

    await openTab(page, tabs.tasks);
    await pressButton(page, texts.ideas.browse);
    await page.getByRole('checkbox', { name: texts.ideas.tasks.morningTeeth }).click();
    await captureScreen(page, `${language}-ideas`);
  });
}
