import { captureScreen } from '../support/capture';
import { denyPermission, getTaskRow, openChildHome, submitWithPhoto } from '../support/childSteps';
import { openChildProfile, pressButton, signIn } from '../support/steps';
import { expect, test } from '../support/test';

const BRUSH_TEETH = {
  title: 'Brush teeth',
  description: "Two whole minutes. Don't forget the ones at the back!",
  icon: 'toothbrush',
  dueTime: '08:00',
  photoRequired: true,
};
const READ = { title: 'Read for 20 minutes', icon: 'books', stars: 10, dueTime: '17:00', reminderMinutes: 15 };
const MAKE_BED = { title: 'Make your bed', icon: 'bed', stars: 3, dueTime: '08:00' };
const LONG_TITLE = 'Put every single toy back in its box and vacuum your bedroom';

test('child home and task detail in each review state', async ({ family, openPhone }) => {
  await family.addTask(BRUSH_TEETH);
  await family.addTask(READ);
  await family.addTask(MAKE_BED);
  await family.addTask({ title: 'Feed Biscuit', icon: 'dog', dueTime: '09:00' });
  await family.addTask({ title: 'Tidy your toys', icon: 'teddy', stars: 8 });
  await family.grantStars(161);
  await family.submitTask('Brush teeth');
  await family.reviewTask('Brush teeth', { decision: 'reject', note: 'Missed back teeth' });
  await family.submitTask('Tidy your toys');
  await family.completeTask('Make your bed');
  await family.skipCelebrations();
  const phone = await openPhone();
  const { page } = phone;
  await openChildHome(phone);

  await page.route('**/submit', (route) => route.abort());
  await getTaskRow(page, 'Feed Biscuit').click();
  await captureScreen(page, 'task-detail-open');
  await pressButton(page, 'Done');
  await captureScreen(page, 'task-detail-waiting-to-send');
  await pressButton(page, 'Back');
  await captureScreen(page, 'child-home');

  const screenNamesByTitle = {
    'Brush teeth': 'task-detail-rejected',
    'Tidy your toys': 'task-detail-pending',
    'Make your bed': 'task-detail-approved',
  };
  for (const [title, screenName] of Object.entries(screenNamesByTitle)) {
    await getTaskRow(page, title).click();
    await captureScreen(page, screenName);
    await pressButton(page, 'Back');
  }
});

test('child home without tasks', async ({ family, openPhone }) => {
  const phone = await openPhone();
  await openChildHome(phone);
  await phone.goOffline();
  await expect(phone.page.getByText("You're offline")).toBeVisible();
  await captureScreen(phone.page, 'child-home-empty-offline');

  await family.addTask({ ...MAKE_BED, startDate: '2027-01-13' });
  await phone.goOnline();
  await expect(phone.page.getByText('Nothing to do today')).toBeVisible();
  await captureScreen(phone.page, 'child-home-free-day');
});

test('child home when all is done', async ({ family, openPhone }) => {
  await family.addTask(MAKE_BED);
  await family.addTask({ ...READ, title: 'Finish the library book', repeat: 'none', deadlineDate: '2027-01-15' });
  await family.completeTask('Make your bed');
  await family.skipCelebrations();
  const phone = await openPhone();
  await openChildHome(phone);
  await captureScreen(phone.page, 'child-home-all-done');

  await denyPermission(phone.page, 'notifications');
  await pressButton(phone.page, 'Turn on reminders');
  await expect(phone.page.getByText('Reminders are off')).toBeVisible();
  await captureScreen(phone.page, 'child-home-reminders-denied');
});

test('a 60-character title, overdue and then missed', async ({ family, openPhone, clock }) => {
  await family.addTask({ ...BRUSH_TEETH, title: LONG_TITLE, icon: 'broom', stars: 100, dueTime: '06:30' });
  const phone = await openPhone();
  await openChildHome(phone);
  await captureScreen(phone.page, 'child-home-long-title');
  await getTaskRow(phone.page, LONG_TITLE).click();
  await captureScreen(phone.page, 'task-detail-overdue-long-title');

  await clock.setNow('2027-01-13T00:00:30-05:00');
  await expect(phone.page.getByText('This day is over')).toBeVisible();
  await captureScreen(phone.page, 'task-detail-missed');
});

test('photo permissions are denied', async ({ family, openPhone }) => {
  await family.addTask(BRUSH_TEETH);
  const phone = await openPhone();
  const { page } = phone;
  await openChildHome(phone);
  await denyPermission(page, 'camera');
  await denyPermission(page, 'gallery');
  await getTaskRow(page, 'Brush teeth').click();
  await pressButton(page, 'Done');
  await captureScreen(page, 'task-detail-camera-denied');
  await pressButton(page, 'Pick from gallery');
  await captureScreen(page, 'task-detail-photos-denied');
});

test('a queued submission is refused', async ({ family, openPhone }) => {
  const task = await family.addTask(BRUSH_TEETH);
  await family.addTask(MAKE_BED);
  const phone = await openPhone();
  await openChildHome(phone);
  await phone.goOffline();
  await submitWithPhoto(phone.page, 'Brush teeth');
  await family.api.DELETE('/tasks/{id}', { params: { path: { id: task.id } } });
  await phone.goOnline();
  await expect(phone.page.getByText('A parent took it off your list.')).toBeVisible();
  await captureScreen(phone.page, 'child-home-refusal');
});

test('child home is loading and fails', async ({ family, openPhone }) => {
  await family.addTask(MAKE_BED);
  const { page } = await openPhone();
  await signIn(page);
  const failure = Promise.withResolvers<void>();
  await page.route('**/today', async (route) => {
    await failure.promise;
    await route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await openChildProfile(page);
  await captureScreen(page, 'child-home-loading');
  failure.resolve();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'child-home-error');
});
