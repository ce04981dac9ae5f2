import { captureScreen } from '../support/capture';
import { captureWhenVisible } from '../support/captureSteps';
import { denyPermission, getTaskRow, openChildHome } from '../support/childSteps';
import type { TestFamily } from '../support/family';
import type { Phone } from '../support/phone';
import { captureOffline, failRequests, waitForErrorState } from '../support/screenStates';
import { openParentProfile, pressButton, signIn } from '../support/steps';
import { test } from '../support/test';

const BRUSH_TEETH = {
  title: 'Brush teeth',
  description: "Two whole minutes. Don't forget the ones at the back!",
  icon: 'toothbrush',
  dueTime: '08:00',
  photoRequired: true,
};
const FEED_DOG = { title: 'Feed Biscuit', icon: 'dog', dueTime: '09:00' };

async function openTask(family: TestFamily, openPhone: () => Promise<Phone>, title: string): Promise<Phone> {
  await family.skipCelebrations();
  const phone = await openPhone();
  await openChildHome(phone);
  await getTaskRow(phone.page, title).click();
  return phone;
}

test('a review', async ({ family, openPhone }) => {
  const { title } = await family.addTask(BRUSH_TEETH);
  await family.addTask(FEED_DOG);
  // The first approval earns a medal, whose celebration would cover the screen.
  await family.completeTask(FEED_DOG.title);
  await family.submitTask(title);
  const { page } = await openTask(family, openPhone, title);
  await captureWhenVisible(page, 'once a parent says yes', 'task-detail-pending');

  await family.reviewTask(title, { decision: 'reject', note: 'Missed back teeth' });
  await captureWhenVisible(page, 'Missed back teeth', 'task-detail-rejected');

  await family.completeTask(title);
  await captureWhenVisible(page, 'Mom said yes.', 'task-detail-approved');
});

test('a first-to-finish task that a sibling sends first', async ({ family, openPhone }) => {
  const leo = await family.addChild('Leo', 'panda');
  await family.addTask({ ...FEED_DOG, assigneeIds: [family.childId, leo.id], assignmentMode: 'first_to_finish' });
  const phone = await openTask(family, openPhone, FEED_DOG.title);
  await captureOffline(phone, 'task-detail-first-to-finish');

  await pressButton(phone.page, 'Done');
  await captureWhenVisible(phone.page, "It's saved.", 'task-detail-waiting-to-send');

  await family.submitTask(FEED_DOG.title, leo.id);
  await phone.goOnline();
  await captureWhenVisible(phone.page, 'Leo did this one', 'task-detail-claimed');
});

test('a task that is open, overdue and missed', async ({ family, openPhone, clock }) => {
  await family.addTask(FEED_DOG);
  const { page } = await openTask(family, openPhone, FEED_DOG.title);
  await captureScreen(page, 'task-detail-open');

  await clock.setNow('2027-01-12T10:00:00-05:00');
  await captureWhenVisible(page, "There's still time", 'task-detail-overdue');

  await clock.setNow('2027-01-13T00:00:30-05:00');
  await captureWhenVisible(page, 'This day is over', 'task-detail-missed');
});

test('a checklist that is excused, and a deleted task', async ({ family, openPhone }) => {
  const steps = ['Books and homework', 'Lunch box', 'Water bottle', 'Gym clothes, if it is a Tuesday or a Thursday'];
  const { id, title } = await family.addTask({ title: 'Pack school bag', icon: 'backpack', steps });
  const { page } = await openTask(family, openPhone, title);
  for (const name of steps.slice(0, 2)) await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'task-detail-checklist');

  await family.api.DELETE('/tasks/{id}', { params: { path: { id } } });
  await captureWhenVisible(page, "This task isn't on your list", 'task-detail-deleted');

  await family.addTask(FEED_DOG);
  await family.api.POST('/days-off', { body: { reason: 'sick', startDate: '2027-01-12', endDate: '2027-01-12' } });
  await pressButton(page, 'Back');
  await getTaskRow(page, FEED_DOG.title).click();
  await captureWhenVisible(page, 'You can skip this one', 'task-detail-excused');
});

test('denied photo permissions', async ({ family, openPhone }) => {
  await family.addTask(BRUSH_TEETH);
  const { page } = await openTask(family, openPhone, BRUSH_TEETH.title);
  await denyPermission(page, 'camera');
  await denyPermission(page, 'gallery');

  await pressButton(page, 'Done');
  await captureScreen(page, 'task-detail-camera-denied');
  await pressButton(page, 'Pick from gallery');
  await captureScreen(page, 'task-detail-photos-denied');
});

test('a photo that fails to load', async ({ family, openPhone }) => {
  await family.addTask(BRUSH_TEETH);
  await family.submitTask(BRUSH_TEETH.title);
  const phone = await openPhone();
  const photoRequests = await failRequests(phone, /photo/);
  await signIn(phone.page);
  await openParentProfile(phone.page);
  await waitForErrorState(phone.page);
  await captureScreen(phone.page, 'photo-error');

  photoRequests.resume();
  await pressButton(phone.page, 'Try again');
  await pressButton(phone.page, "Mia's photo");
  await captureScreen(phone.page, 'photo-full-screen');
});
