import { captureScreen } from '../support/capture';
import { openChildDay, runInstanceAction } from '../support/childDaySteps';
import { getTaskRow, openChildHome } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

const TITLE = 'Pack school bag';
const STEPS = ['Books and homework', 'Lunch box', 'Water bottle', 'Gym clothes, if it is a Tuesday or a Thursday'];

test('checklist and withdrawal', async ({ family, openPhone }) => {
  await family.addTask({ title: TITLE, icon: 'backpack', steps: STEPS });
  const phone = await openPhone();
  const { page } = phone;
  await openChildHome(phone);
  await getTaskRow(page, TITLE).click();
  for (const name of STEPS.slice(0, 2)) await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'task-detail-checklist');

  for (const name of STEPS.slice(2)) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Done');
  await expect(page.getByText('yours once a parent says yes')).toBeVisible();
  await captureScreen(page, 'task-detail-withdraw');
});

test('steps in the Task Editor', async ({ family, openPhone }) => {
  await family.addTask({ title: TITLE, icon: 'backpack', steps: STEPS, autoApprove: true });
  const { page } = await openParentPhone(openPhone, 'Tasks');
  await getTaskRow(page, TITLE).click();
  await page.getByRole('button', { name: 'Add a step' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-editor-steps');
});

test('Approve all', async ({ family, openPhone }) => {
  const leo = await family.addChild('Leo', 'panda');
  await family.addTask({ title: TITLE, icon: 'backpack', stars: 4, assigneeIds: [family.childId, leo.id] });
  await family.submitTask(TITLE);
  await family.submitTask(TITLE, leo.id);
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Approve all (2)');
  await captureScreen(page, 'approve-all');
});

test("earlier days and actions on a child's day", async ({ family, openPhone, clock }) => {
  await family.addTask({ title: TITLE, icon: 'backpack', photoRequired: true });
  await family.completeTask(TITLE);
  await clock.setNow('2027-01-14T07:00:00-05:00');
  await family.renewParentToken();
  await family.completeTask(TITLE);
  const reward = await family.addReward({ title: 'Sticker', cost: 8 });
  await family.api.POST('/purchases', { body: { rewardId: reward.id, childId: family.childId, expectedCost: 8 } });
  const { page } = await openParentPhone(openPhone);
  await openChildDay(page);

  await runInstanceAction(page, TITLE, 'Undo approval');
  await expect(page.getByText("This can't be undone")).toBeVisible();
  await captureScreen(page, 'undo-refused');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: /13.*Missed/ }).click();
  await captureScreen(page, 'child-day-earlier');
  await getTaskRow(page, TITLE).click();
  await captureScreen(page, 'mark-done');
});
