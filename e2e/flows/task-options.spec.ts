import type { Page } from '@playwright/test';

import type { Schemas } from '../support/api';
import { getTaskRow, openChildHome, waitForOfflineCache } from '../support/childSteps';
import type { TestFamily } from '../support/family';
import { openParentPhone } from '../support/parentPhone';
import { chooseOption, fillField, pickDateOrTime, pressButton, toggleCheckboxes } from '../support/steps';
import { expect, test } from '../support/test';

const TITLE = 'Take out the trash';

async function startTask(page: Page): Promise<void> {
  await pressButton(page, 'Add first task');
  await fillField(page, 'Title', TITLE);
  await pressButton(page, 'More options');
}

/** Returns the instances that saving has created. */
async function saveTask(page: Page, family: TestFamily): Promise<Schemas['Instance'][]> {
  await pressButton(page, 'Save task');
  await expect(page.getByText('Task saved')).toBeVisible();
  return family.listInstances();
}

test('children take turns, starting with the one chosen first', async ({ family, openPhone }) => {
  const leo = await family.addChild('Leo', 'panda');
  const { page } = await openParentPhone(openPhone, 'Tasks');
  await startTask(page);

  await toggleCheckboxes(page, ['Leo', 'Mia']);
  await chooseOption(page, 'Sharing', 'Take turns');
  await expect(page.getByText('The children take turns. Leo has the first turn.')).toBeVisible();

  const instances = await saveTask(page, family);
  expect(instances.slice(0, 3).map(({ childId }) => childId)).toEqual([leo.id, family.childId, leo.id]);
});

test('a late offline sibling is thanked, and told who finished first', async ({ family, openPhone }) => {
  const leo = await family.addChild('Leo', 'panda');
  await family.addTask({ title: TITLE, assigneeIds: [family.childId, leo.id], assignmentMode: 'first_to_finish' });
  const phone = await openPhone();
  const { page } = phone;
  await openChildHome(phone);
  await waitForOfflineCache(page);
  await phone.goOffline();
  await getTaskRow(page, TITLE).click();
  await pressButton(page, 'Done');
  await family.submitTask(TITLE, leo.id);

  await phone.goOnline();

  await expect(page.getByText('Thank you for helping!').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Leo did this one')).toBeVisible();
});

test('a task repeats every 2 weeks from the chosen date', async ({ family, openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Tasks');
  await startTask(page);

  await chooseOption(page, 'Less often', 'Every 2 weeks');
  await pickDateOrTime(page, 'Starting', '2027-01-19');
  await expect(page.getByText(/^Every 2 weeks on Tue at 6:00.PM.*Next: Tue, Jan 19/)).toBeVisible();

  expect(await saveTask(page, family)).toMatchObject([{ date: '2027-01-19' }]);
});

test("a monthly task on the 31st falls on February's last day", async ({ family, clock, openPhone }) => {
  await clock.setNow('2027-02-20T07:00:00-05:00');
  await family.renewParentToken();
  const { page } = await openParentPhone(openPhone, 'Tasks');
  await startTask(page);

  await chooseOption(page, 'Less often', 'Monthly');
  await fillField(page, 'Day of the month', '31');
  await expect(page.getByText('Next: Sun, Feb 28.')).toBeVisible();

  expect(await saveTask(page, family)).toMatchObject([{ date: '2027-02-28' }]);
});
