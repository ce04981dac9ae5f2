import { arrangeBusyDay } from '../support/busyDay';
import { captureScreen } from '../support/capture';
import { captureWhenVisible } from '../support/captureSteps';
import { openChildDay, runInstanceAction } from '../support/childDaySteps';
import { getTaskRow } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { buyReward } from '../support/rewards';
import { captureLoadingAndError, captureOffline } from '../support/screenStates';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

const TITLE = 'Pack school bag';

test("a child's day", async ({ family, openPhone }) => {
  await arrangeBusyDay(family);
  const phone = await openParentPhone(openPhone);
  const { page } = phone;
  await openChildDay(page);
  await captureWhenVisible(page, 'Tasks completed', 'child-day');

  await getTaskRow(page, 'Tidy your toys').click();
  await captureScreen(page, 'child-day-pending');
  await pressButton(page, 'Close');

  await captureOffline(phone, 'child-day');
});

test("a child's day: empty, loading and error", async ({ family: _family, openPhone }) => {
  const phone = await openParentPhone(openPhone);
  const { page } = phone;
  await captureLoadingAndError(phone, 'child-day', /^\/(stats|instances)$/, async () => {
    await openChildDay(page);
    await page.getByRole('radio', { name: /11/ }).click();
  });

  await page.getByRole('radio', { name: /12/ }).click();
  await page.getByText('Add first task').filter({ visible: true }).waitFor();
  await pressButton(page, 'Try again');
  await page.getByText('Star history').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Tasks completed', 'child-day-empty');
});

test("a child's day: earlier days and actions", async ({ family, openPhone, clock }) => {
  await family.addTask({ title: TITLE, icon: 'backpack', photoRequired: true });
  await family.completeTask(TITLE);
  await clock.setNow('2027-01-14T07:00:00-05:00');
  await family.renewParentToken();
  await family.completeTask(TITLE);
  await buyReward(family, await family.addReward({ title: 'Sticker', cost: 8 }));
  const { page } = await openParentPhone(openPhone);
  await openChildDay(page);

  await runInstanceAction(page, TITLE, 'Undo approval');
  await expect(page.getByText("You can't undo this approval")).toBeVisible();
  await captureScreen(page, 'undo-refused');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: /13.*Missed/ }).click();
  await captureScreen(page, 'child-day-earlier');
  await getTaskRow(page, TITLE).click();
  await captureScreen(page, 'mark-done');
});
