import { captureScreen } from '../support/capture';
import { captureWhenVisible } from '../support/captureSteps';
import { denyPermission, getTaskRow, openChildHome, submitWithPhoto } from '../support/childSteps';
import { enablePictureMode } from '../support/pictureMode';
import { captureLoadingAndError, failRequests } from '../support/screenStates';
import { openChildProfile, pressButton, signIn } from '../support/steps';
import { test } from '../support/test';

const BRUSH_TEETH = { title: 'Brush teeth', icon: 'toothbrush', dueTime: '08:00', photoRequired: true };
const READ = { title: 'Read for 20 minutes', icon: 'books', stars: 10, dueTime: '17:00', reminderMinutes: 15 };
const MAKE_BED = { title: 'Make your bed', icon: 'bed', stars: 3, dueTime: '08:00' };
const FEED_DOG = { title: 'Feed Biscuit', icon: 'dog', dueTime: '09:00' };
const TIDY_TOYS = { title: 'Tidy your toys', icon: 'teddy', stars: 8 };

test('a task in each state', async ({ family, openPhone }) => {
  for (const task of [BRUSH_TEETH, READ, MAKE_BED, FEED_DOG, TIDY_TOYS]) await family.addTask(task);
  await family.grantStars(161);
  await family.submitTask(BRUSH_TEETH.title);
  await family.reviewTask(BRUSH_TEETH.title, { decision: 'reject' });
  await family.submitTask(TIDY_TOYS.title);
  await family.completeTask(MAKE_BED.title);
  await family.skipCelebrations();
  const phone = await openPhone();
  await openChildHome(phone);

  await failRequests(phone, /\/submit$/);
  await getTaskRow(phone.page, FEED_DOG.title).click();
  await pressButton(phone.page, 'Done');
  await pressButton(phone.page, 'Back');
  await captureScreen(phone.page, 'child-home');
});

test('loading, error and empty states', async ({ family, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await signIn(page);
  await captureLoadingAndError(phone, 'child-home', /\/today$/, () => openChildProfile(page));

  await page.reload();
  await openChildProfile(page);
  await page.getByText('No tasks yet').waitFor();
  await phone.goOffline();
  await captureWhenVisible(page, "You're offline", 'child-home-empty-offline');

  await family.addTask({ ...MAKE_BED, startDate: '2027-01-13' });
  await phone.goOnline();
  await captureWhenVisible(page, 'Nothing to do today', 'child-home-free-day');
});

test('a finished day and denied reminders', async ({ family, openPhone }) => {
  await family.addTask(MAKE_BED);
  await family.addTask({ ...READ, title: 'Finish the library book', repeat: 'none', deadlineDate: '2027-01-15' });
  await family.completeTask(MAKE_BED.title);
  await family.skipCelebrations();
  const phone = await openPhone();
  await openChildHome(phone);
  await captureScreen(phone.page, 'child-home-all-done');

  await denyPermission(phone.page, 'notifications');
  await pressButton(phone.page, 'Turn on reminders');
  await captureWhenVisible(phone.page, 'Reminders are off', 'child-home-reminders-denied');
});

test('shared tasks and a goal', async ({ family, openPhone }) => {
  const assigneeIds = [family.childId, (await family.addChild('Leo', 'panda')).id];
  await family.addTask({ ...FEED_DOG, assigneeIds, assignmentMode: 'first_to_finish' });
  await family.addTask({ ...MAKE_BED, assigneeIds, assignmentMode: 'take_turns' });
  await family.completeTask(MAKE_BED.title);
  await family.grantStars(45);
  const { id: rewardId } = await family.addReward({ title: 'Pizza night', icon: 'pizza', cost: 150 });
  await family.api.PUT('/members/{id}/goal', { params: { path: { id: family.childId } }, body: { rewardId } });
  await family.skipCelebrations();
  const phone = await openPhone();
  await openChildHome(phone);
  await captureWhenVisible(phone.page, 'extra stars', 'child-home-shared');
});

test('a refused submission and a day off', async ({ family, openPhone }) => {
  const { id } = await family.addTask(BRUSH_TEETH);
  await family.addTask(MAKE_BED);
  const phone = await openPhone();
  await openChildHome(phone);
  await phone.goOffline();
  await submitWithPhoto(phone.page, BRUSH_TEETH.title);
  await family.api.DELETE('/tasks/{id}', { params: { path: { id } } });
  await phone.goOnline();
  await captureWhenVisible(phone.page, 'A parent took it off your list.', 'child-home-refusal');

  await pressButton(phone.page, 'OK');
  await enablePictureMode(family);
  await family.api.POST('/days-off', { body: { reason: 'vacation', startDate: '2027-01-12', endDate: '2027-01-15' } });
  await captureWhenVisible(phone.page, 'Enjoy your vacation!', 'picture-mode-day-off');
});

test('picture mode', async ({ family, openPhone }) => {
  await enablePictureMode(family);
  const getDressed = { title: 'Get dressed', icon: 'shirt', dueTime: '08:30', steps: ['Shirt', 'Trousers', 'Socks'] };
  const tasks = [BRUSH_TEETH, getDressed, { ...FEED_DOG, dueTime: '15:00' }, { ...READ, dueTime: '16:00' }, TIDY_TOYS];
  for (const task of tasks) await family.addTask(task);
  await family.completeTask(BRUSH_TEETH.title);
  await family.submitTask(FEED_DOG.title);
  await family.reviewTask(FEED_DOG.title, { decision: 'reject' });
  await family.skipCelebrations();
  const phone = await openPhone();
  await openChildHome(phone);
  await captureScreen(phone.page, 'picture-mode-home');

  await pressButton(phone.page, /^Get dressed/);
  await captureScreen(phone.page, 'picture-mode-task');
});
