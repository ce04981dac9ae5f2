import { captureScreen } from '../support/capture';
import { getTaskRow, openChildHome } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test('days off: empty, editor, list and removal', async ({ family, openPhone }) => {
  const leo = await family.addChild('Leo', 'panda');
  const { page } = await openParentPhone(openPhone, 'Settings');
  await pressButton(page, 'Days off');
  await expect(page.getByText('No days off')).toBeVisible();
  await captureScreen(page, 'days-off-empty');

  await pressButton(page, 'Add days off');
  await captureScreen(page, 'day-off-editor');

  for (const body of [
    { childId: family.childId, reason: 'sick', startDate: '2027-01-11', endDate: '2027-01-13' },
    { childId: leo.id, reason: 'other_home', startDate: '2027-01-15', endDate: '2027-01-17', intervalWeeks: 2 },
    { reason: 'vacation', startDate: '2027-02-13', endDate: '2027-02-21' },
  ] as const) {
    await family.api.POST('/days-off', { body });
  }
  await pressButton(page, 'Close');
  await expect(page.getByText('Everyone · Vacation')).toBeVisible();
  await captureScreen(page, 'days-off');

  await pressButton(page, /^Remove Mia/);
  await captureScreen(page, 'days-off-remove');
});

test('days off: loading and error', async ({ family: _family, openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Settings');
  const response = Promise.withResolvers<void>();
  await page.route('**/days-off', (route) => response.promise.then(() => route.fulfill({ status: 503 })));
  await pressButton(page, 'Days off');
  await captureScreen(page, 'days-off-loading');

  response.resolve();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'days-off-error');
});

test('days off: offline', async ({ family, openPhone }) => {
  await family.api.POST('/days-off', { body: { reason: 'vacation', startDate: '2027-02-13', endDate: '2027-02-21' } });
  const phone = await openParentPhone(openPhone, 'Settings');
  await pressButton(phone.page, 'Days off');
  await expect(phone.page.getByText('Everyone · Vacation')).toBeVisible();

  await phone.goOffline();
  await captureScreen(phone.page, 'days-off-offline');
});

test("a child's day off", async ({ family, openPhone }) => {
  await family.addTask({ title: 'Make your bed', icon: 'bed', dueTime: '08:00' });
  await family.addTask({ title: 'Practice piano', icon: 'piano', stars: 10 });
  await family.api.POST('/days-off', { body: { reason: 'vacation', startDate: '2027-01-12', endDate: '2027-01-15' } });
  const phone = await openPhone();
  await openChildHome(phone);
  await captureScreen(phone.page, 'child-home-day-off');

  await getTaskRow(phone.page, 'Practice piano').click();
  await captureScreen(phone.page, 'task-detail-excused');
});

test('an evening rejection', async ({ family, clock, openPhone }) => {
  await family.addTask({ title: 'Brush teeth', icon: 'toothbrush' });
  await clock.setNow('2027-01-12T18:30:00-05:00');
  await family.submitTask('Brush teeth');
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Reject Brush teeth for Mia');
  await captureScreen(page, 'reject-sheet-evening');
});
