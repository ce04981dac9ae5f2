import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import type { TestFamily } from '../support/family';
import { openParentPhone } from '../support/parentPhone';
import { fillField, openParentProfile, openTab, pressButton, signIn } from '../support/steps';
import { expect, test } from '../support/test';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff the Younger';
const LONG_TITLE = 'Put every single toy back where it belongs before dinnertime';

async function arrangeBusyDay(family: TestFamily): Promise<void> {
  const leo = await family.addChild('Leo', 'panda');
  const assigneeIds = [family.childId, leo.id];
  await family.addTask({ title: 'Make your bed', icon: 'bed', stars: 4, dueTime: '08:00', assigneeIds });
  await family.addTask({ title: 'Brush teeth', icon: 'toothbrush', dueTime: '19:30', assigneeIds });
  await family.addTask({ title: 'Tidy your toys', icon: 'teddy', stars: 8, photoRequired: true });
  await family.addTask({
    title: 'Pack school bag',
    icon: 'backpack',
    stars: 4,
    repeat: 'weekdays',
    assigneeIds: [leo.id],
  });
  await family.addTask({ title: 'Feed Biscuit', icon: 'dog', repeat: 'weekly', repeatDays: [2, 4, 6] });
  await family.addTask({
    title: 'Science project',
    icon: 'books',
    stars: 30,
    repeat: 'none',
    deadlineDate: '2027-01-22',
  });
  await family.completeTask('Make your bed');
  await family.completeTask('Make your bed', leo.id);
  await family.submitTask('Brush teeth');
  await family.reviewTask('Brush teeth', { decision: 'reject', note: 'Missed back teeth' });
  await family.submitTask('Tidy your toys');
  await family.submitTask('Pack school bag', leo.id);
}

async function pressRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

test('Parent Home and its sheets', async ({ family, clock, openPhone }) => {
  await arrangeBusyDay(family);
  await clock.setNow('2027-01-12T07:12:30-05:00');
  const phone = await openParentPhone(openPhone);
  const { page } = phone;
  await expect(page.getByRole('button', { name: "Mia's photo" })).toHaveAttribute('aria-busy', 'false');
  await captureScreen(page, 'parent-home');

  await pressButton(page, "Mia's photo");
  await captureScreen(page, 'review-photo');
  await pressButton(page, 'Close');

  await pressButton(page, 'Reject Tidy your toys for Mia');
  await captureScreen(page, 'review-reject');
  await pressButton(page, 'Close');

  await phone.goOffline();
  await expect(page.getByText('Reviewing needs a connection')).toBeVisible();
  await captureScreen(page, 'parent-home-offline');
});

test('Adjust Stars', async ({ family, openPhone }) => {
  await arrangeBusyDay(family);
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Adjust stars');
  await pressRadio(page, 'Leo');
  await pressRadio(page, 'Penalty');
  await fillField(page, 'Stars', '10');
  await fillField(page, 'Reason', 'Left the bike out in the rain');
  await page.getByRole('textbox', { name: 'Reason' }).blur();
  await captureScreen(page, 'adjust-stars');
});

test("a child's day and the task list", async ({ family, openPhone }) => {
  await arrangeBusyDay(family);
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, /^Mia 1\/4/);
  await expect(page.getByText('Tasks completed')).toBeAttached();
  await captureScreen(page, 'child-day');
  await pressButton(page, 'Back');

  await openTab(page, 'Tasks');
  await expect(page.getByText('Science project')).toBeVisible();
  await captureScreen(page, 'tasks');

  await pressButton(page, /Science project/);
  await pressButton(page, 'Delete task');
  await captureScreen(page, 'task-delete');
});

test('Task Editor', async ({ family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Add first task');
  await pressRadio(page, 'Weekly');
  await pressButton(page, 'Save task');
  await captureScreen(page, 'task-editor-errors');

  await fillField(page, 'Title', 'Practice piano');
  await pressButton(page, /^Change picture/);
  await pressRadio(page, 'Piano');
  for (const name of ['Mia', 'Monday', 'Wednesday', 'Friday']) await page.getByRole('checkbox', { name }).click();
  await fillField(page, 'Stars', '10');
  await page.getByRole('switch', { name: 'Photo required' }).click();
  await pressButton(page, /^Reminder/);
  await captureScreen(page, 'task-reminder');
  await pressRadio(page, '15 min before');
  await page.getByRole('textbox', { name: 'Title' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-editor');
});

test('a new family', async ({ family: _family, openPhone }) => {
  const { page } = await openParentPhone(openPhone);
  await expect(page.getByRole('button', { name: 'Add first task' })).toBeVisible();
  await captureScreen(page, 'parent-home-empty');

  await pressButton(page, 'Add child');
  await captureScreen(page, 'add-child');
  await pressButton(page, 'Close');

  await openTab(page, 'Tasks');
  await captureScreen(page, 'tasks-empty');

  await openTab(page, 'Stats');
  await expect(page.getByText('Tasks completed')).toBeVisible();
  await captureScreen(page, 'stats-empty');
});

test('six children, long names and an expired code', async ({ family, clock, openPhone }) => {
  const assigneeIds = [family.childId];
  const avatarsByName = { [LONG_NAME]: 'unicorn', Leo: 'panda', Noah: 'lion', Charlotte: 'cat', Ava: 'frog' };
  for (const [name, avatar] of Object.entries(avatarsByName))
    assigneeIds.push((await family.addChild(name, avatar)).id);
  await family.addTask({ title: LONG_TITLE, icon: 'teddy', stars: 100, assigneeIds });
  await family.submitTask(LONG_TITLE, assigneeIds[1]);
  await clock.setNow('2027-01-20T19:00:00-05:00');
  const { page } = await openParentPhone(openPhone);
  await expect(page.getByText(LONG_TITLE)).toBeAttached();
  await captureScreen(page, 'parent-home-crowded');

  await openTab(page, 'Stats');
  await expect(page.getByText('Tasks completed')).toBeVisible();
  await captureScreen(page, 'stats-crowded');

  await openTab(page, 'Tasks');
  await expect(page.getByText('Every day at')).toBeVisible();
  await captureScreen(page, 'tasks-crowded');

  await pressButton(page, 'Add task');
  await fillField(page, 'Title', LONG_TITLE);
  await page.getByRole('switch', { name: 'Start tomorrow' }).click();
  await captureScreen(page, 'task-editor-crowded');
});

test('Statistics', async ({ family, clock, openPhone }) => {
  await family.addChild('Leo', 'panda');
  const titles = ['Brush teeth', 'Make your bed', 'Feed Biscuit'];
  for (const title of titles) await family.addTask({ title, stars: 8 });
  const reward = await family.addReward({ title: 'Ice cream', cost: 30 });
  for (let day = 12; day <= 26; day += 1) {
    await clock.setNow(`2027-01-${day}T07:00:00-05:00`);
    await family.renewParentToken();
    const doneCount = day > 20 ? 3 : 2 - (day % 2);
    for (const title of titles.slice(0, doneCount)) await family.completeTask(title);
    if (day % 4 === 0) await family.grantStars(day - 10);
    if (day % 3 === 0 && day > 12) {
      await family.api.POST('/purchases', { body: { rewardId: reward.id, childId: family.childId, expectedCost: 30 } });
    }
  }
  await family.api.POST('/adjustments', {
    body: { childId: family.childId, kind: 'penalty', amount: 5, reason: 'Late' },
  });
  const { page } = await openParentPhone(openPhone, 'Stats');
  await expect(page.getByText('Tasks completed')).toBeVisible();
  await captureScreen(page, 'stats');

  await pressRadio(page, '30 days');
  await pressButton(page, 'Monday, January 18: 2 of 3 done');
  await captureScreen(page, 'stats-month');
});

test('loading and error states', async ({ family: _family, openPhone }) => {
  const { page } = await openPhone();
  const dataUrl = /\/(today|tasks|stats|instances)(\?|$)/;
  const tabsByScene = { tasks: 'Tasks', stats: 'Stats', 'parent-home': 'Review' };
  await signIn(page);
  await page.route(dataUrl, () => {});
  await openParentProfile(page);
  await captureScreen(page, 'parent-home-loading');
  await openTab(page, 'Stats');
  await captureScreen(page, 'stats-loading');

  await page.route(dataUrl, (route) => route.fulfill({ status: 503, json: { code: 'service_unavailable' } }));
  for (const [sceneName, tabTitle] of Object.entries(tabsByScene)) {
    await openTab(page, tabTitle);
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible({ timeout: 30_000 });
    await captureScreen(page, `${sceneName}-error`);
  }
});
