import type { Page } from '@playwright/test';

import { openChildHome } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import type { Phone } from '../support/phone';
import { listReminders } from '../support/reminders';
import { chooseOption, fillField, openChildProfile, pressButton, switchProfile } from '../support/steps';
import { expect, test } from '../support/test';

const TASK = { title: 'Make your bed', dueTime: '18:00', reminderMinutes: 15 };
const TODAY_REMINDER_TIME = Date.parse('2027-01-12T17:45:00-05:00');
const TOMORROW_REMINDER_TIME = Date.parse('2027-01-13T17:45:00-05:00');

async function getNextReminderTime(page: Page): Promise<number | undefined> {
  const [reminder] = await listReminders(page);
  return reminder && Date.parse(reminder.fireAt);
}

/** From Welcome to Child Home with today's reminder scheduled. */
async function enableReminders(phone: Phone): Promise<void> {
  await openChildHome(phone);
  await pressButton(phone.page, 'Turn on reminders');
  await expect.poll(() => getNextReminderTime(phone.page)).toBe(TODAY_REMINDER_TIME);
}

test("the Task Editor's reminder is scheduled that long before the due time", async ({
  family: _family,
  openPhone,
}) => {
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Add first task');
  await fillField(page, 'Title', TASK.title);
  await chooseOption(page, 'Reminder', '15 min before');
  await pressButton(page, 'Save task');
  await switchProfile(page);
  await openChildProfile(page);

  await pressButton(page, 'Turn on reminders');

  await expect.poll(() => getNextReminderTime(page)).toBe(TODAY_REMINDER_TIME);
});

test("a submission cancels that day's reminder", async ({ family, openPhone }) => {
  await family.addTask(TASK);
  const phone = await openPhone();
  await enableReminders(phone);

  await family.submitTask(TASK.title);

  await expect.poll(() => getNextReminderTime(phone.page)).toBe(TOMORROW_REMINDER_TIME);
});

test('deleting a task cancels all of its reminders', async ({ family, openPhone }) => {
  const { id } = await family.addTask(TASK);
  const phone = await openPhone();
  await enableReminders(phone);

  await family.api.DELETE('/tasks/{id}', { params: { path: { id } } });

  await expect.poll(() => listReminders(phone.page)).toEqual([]);
});

test('a tapped reminder opens the task from the Profile Picker', async ({ family, openPhone }) => {
  await family.addTask(TASK);
  const { id, childId } = await family.getInstance(TASK.title);
  const phone = await openPhone();
  await openChildHome(phone);
  await switchProfile(phone.page);

  await phone.page.evaluate((detail) => dispatchEvent(new CustomEvent('tidystar.notificationTap', { detail })), {
    type: 'reminder',
    childId,
    instanceId: id,
  });

  await expect(phone.page.getByRole('heading', { name: TASK.title })).toBeVisible();
});
