import { dropResponse, interceptNextPost } from '../support/interception';
import { openParentPhone } from '../support/parentPhone';
import {
  fillField,
  openChildProfile,
  pickDateOrTime,
  pressButton,
  selectOption,
  signIn,
  toggleCheckboxes,
} from '../support/steps';
import { expect, test } from '../support/test';

test("acceptance 2: a new daily task is open on Mia's Child Home", async ({ family, openPhone }) => {
  const { page: parentPage } = await openParentPhone(openPhone);

  await pressButton(parentPage, 'Add first task');
  await fillField(parentPage, 'Title', 'Brush teeth');
  await selectOption(parentPage, 'Daily');
  await fillField(parentPage, 'Stars', '5');
  await parentPage.getByRole('switch', { name: 'Photo required' }).click();
  await pressButton(parentPage, 'Save task');
  await expect(parentPage.getByRole('button', { name: 'Mia 0/1 done' })).toBeVisible();

  const { page: childPage } = await openPhone();
  await signIn(childPage);
  await openChildProfile(childPage);
  await expect(childPage.getByRole('button', { name: 'Brush teeth 5 stars To do' })).toBeVisible();
  expect(await family.listTasks()).toMatchObject([{ repeat: 'daily', photoRequired: true }]);
});

test('an edit changes the schedule in the task list', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Practice piano' });
  const { page } = await openParentPhone(openPhone, 'Tasks');

  await pressButton(page, /Practice piano/);
  await selectOption(page, 'Weekly');
  await toggleCheckboxes(page, ['Friday', 'Monday']);
  await pickDateOrTime(page, 'Due time', '17:30');
  await pickDateOrTime(page, 'Deadline', '2027-03-01');
  await pressButton(page, 'Save task');

  await expect(page.getByText('Mon, Fri at 5:30 PM, until Mar 1')).toBeVisible();
});

test('an edit changes the next 14 days and leaves a submitted instance', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Practice piano', stars: 5 });
  await family.submitTask('Practice piano');
  const { page } = await openParentPhone(openPhone, 'Tasks');

  await pressButton(page, /Practice piano.*Every day/);
  await fillField(page, 'Stars', '8');
  await pressButton(page, 'Save task');

  await expect(page.getByText('Task saved')).toBeVisible();
  expect((await family.listInstances()).map(({ stars }) => stars)).toEqual([5, ...Array(14).fill(8)]);
});

test('a deleted task leaves the list', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Practice piano' });
  const { page } = await openParentPhone(openPhone, 'Tasks');

  await pressButton(page, /Practice piano/);
  await pressButton(page, 'Delete task');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: 'Add first task' })).toBeVisible();
  expect(await family.listTasks()).toEqual([]);
});

test('a task that starts tomorrow has no instance today', async ({ family, clock, openPhone }) => {
  await clock.setNow('2027-01-12T18:30:00-05:00');
  const { page } = await openParentPhone(() => openPhone({ timezoneId: 'America/Los_Angeles' }), 'Tasks');

  await pressButton(page, 'Add first task');
  await fillField(page, 'Title', 'Set the table');
  await page.getByRole('switch', { name: 'Start tomorrow' }).click();
  await pressButton(page, 'Save task');

  await expect(page.getByText('Every day at 6:00 PM, from Jan 13')).toBeVisible();
  expect((await family.getChildToday()).instances).toEqual([]);
});

test("the server's field error appears beside the field and the input stays", async ({ family, openPhone }) => {
  await family.addTask({ title: 'Water the plants', startDate: '2027-02-01' });
  const { page } = await openParentPhone(openPhone, 'Tasks');

  await pressButton(page, /Water the plants/);
  await fillField(page, 'Title', 'Water the garden');
  await pickDateOrTime(page, 'Deadline', '2027-01-20');
  await pressButton(page, 'Save task');

  await expect(page.getByText('Choose a later date.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Water the garden');
});

test('a save that is retried after a lost response creates one task', async ({ family, openPhone }) => {
  const phone = await openParentPhone(openPhone);
  const { page } = phone;
  await pressButton(page, 'Add first task');
  await fillField(page, 'Title', 'Brush teeth');
  await interceptNextPost(phone, '/tasks', dropResponse);

  await pressButton(page, 'Save task');
  await expect(page.getByText("We can't reach Tidystar.")).toBeVisible();
  await pressButton(page, 'Save task');

  await expect(page.getByText('Task saved')).toBeVisible();
  expect(await family.listTasks()).toHaveLength(1);
});
