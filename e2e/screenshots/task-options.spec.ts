import { captureScreen } from '../support/capture';
import { getTaskRow, openChildHome, waitForOfflineCache } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { chooseOption, fillField, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test.beforeEach(async ({ family }) => {
  const leo = await family.addChild('Leo', 'panda');
  const assigneeIds = [family.childId, leo.id];
  await family.addTask({ title: 'Walk Biscuit', icon: 'dog', assigneeIds, assignmentMode: 'first_to_finish' });
  await family.addTask({ title: 'Bring in the mail', icon: 'mail', assigneeIds, assignmentMode: 'first_to_finish' });
  await family.addTask({
    title: 'Take out the recycling',
    icon: 'recycling',
    assigneeIds,
    assignmentMode: 'take_turns',
    repeat: 'weekly',
    repeatDays: [2],
    intervalWeeks: 2,
  });
});

test('more options in the Task Editor', async ({ openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Tasks');
  await expect(page.getByText('Take turns')).toBeVisible();
  await captureScreen(page, 'tasks-shared');

  await pressButton(page, /Take out the recycling/);
  await captureScreen(page, 'task-editor-every-2-weeks');

  await chooseOption(page, 'Less often', 'Monthly');
  await fillField(page, 'Day of the month', '31');
  await pressButton(page, 'More options');
  await pressButton(page, 'More options');
  await expect(page.getByRole('textbox', { name: 'Day of the month' })).toBeInViewport();
  await captureScreen(page, 'task-editor-more-options');

  await pressButton(page, /^Sharing/);
  await captureScreen(page, 'task-editor-sharing');
});

test("shared tasks on the child's side", async ({ family, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await openChildHome(phone);
  await captureScreen(page, 'child-home-shared');
  await waitForOfflineCache(page);

  await getTaskRow(page, 'Walk Biscuit').click();
  await captureScreen(page, 'task-detail-first-to-finish');

  await phone.goOffline();
  await pressButton(page, 'Done');
  const { data: tasks } = await family.api.GET('/tasks');
  await family.submitTask('Walk Biscuit', tasks?.items[0].assigneeIds[1]);
  await phone.goOnline();
  await expect(page.getByText('Leo did this one')).toBeVisible();
  await captureScreen(page, 'task-detail-claimed');
});
