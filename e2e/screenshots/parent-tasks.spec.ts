import { arrangeBusyDay } from '../support/busyDay';
import { captureScreen } from '../support/capture';
import { captureBusyAndError, captureWhenVisible } from '../support/captureSteps';
import { openParentPhone } from '../support/parentPhone';
import { captureLoadingAndError, captureOffline } from '../support/screenStates';
import { chooseOption, fillField, openTab, pressButton, selectOption } from '../support/steps';
import { test } from '../support/test';

test('Tasks', async ({ family, openPhone }) => {
  await arrangeBusyDay(family);
  const phone = await openParentPhone(openPhone, 'Tasks');
  const { page } = phone;
  await captureWhenVisible(page, 'Science project', 'tasks');
  await captureOffline(phone, 'tasks');

  await pressButton(page, /Science project/);
  await captureScreen(page, 'task-editor-offline');
  await pressButton(page, 'Delete task');
  await captureScreen(page, 'task-delete');
});

test('Tasks: loading, error and empty', async ({ family: _family, openPhone }) => {
  const phone = await openParentPhone(openPhone);
  await captureLoadingAndError(phone, 'tasks', /^\/tasks/, () => openTab(phone.page, 'Tasks'));

  await pressButton(phone.page, 'Try again');
  await captureWhenVisible(phone.page, 'Add first task', 'tasks-empty');
});

test('Task Editor', async ({ family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  const phone = await openParentPhone(openPhone);
  const { page } = phone;
  await pressButton(page, 'Add first task');
  await selectOption(page, 'Weekly');
  await pressButton(page, 'Save task');
  await captureScreen(page, 'task-editor-invalid');

  await fillField(page, 'Title', 'Practice piano');
  await pressButton(page, /^Change picture/);
  await selectOption(page, 'Piano');
  for (const name of ['Mia', 'Monday', 'Wednesday', 'Friday']) await page.getByRole('checkbox', { name }).click();
  await fillField(page, 'Stars', '10');
  await page.getByRole('switch', { name: 'Photo required' }).click();
  await pressButton(page, /^Reminder/);
  await captureScreen(page, 'task-reminder');
  await selectOption(page, '15 min before');
  await page.getByRole('textbox', { name: 'Title' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-editor');

  await captureBusyAndError(phone, 'task-editor', /^\/tasks/, 'Save task');
});

test('Task Editor: more options', async ({ family, openPhone }) => {
  const leo = await family.addChild('Leo', 'panda');
  await family.addTask({
    title: 'Take out the recycling',
    icon: 'recycling',
    assigneeIds: [family.childId, leo.id],
    assignmentMode: 'take_turns',
    repeat: 'weekly',
    repeatDays: [2],
    intervalWeeks: 2,
    steps: ['Paper and cardboard', 'Glass, if the box in the kitchen is full'],
  });
  const { page } = await openParentPhone(openPhone, 'Tasks');
  await pressButton(page, /Take out the recycling/);
  await captureScreen(page, 'task-editor-every-2-weeks');

  await chooseOption(page, 'Less often', 'Monthly');
  await fillField(page, 'Day of the month', '31');
  await page.getByRole('button', { name: 'Add a step' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-editor-more-options');

  await pressButton(page, /^Sharing/);
  await captureScreen(page, 'task-editor-sharing');
});
