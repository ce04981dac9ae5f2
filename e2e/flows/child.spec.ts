import type { Page } from '@playwright/test';

import { denyPermission, getTaskRow, openChildHome, pickPhoto, submitWithPhoto } from '../support/childSteps';
import { fillField, openParentProfile, pressButton, signIn, switchProfile } from '../support/steps';
import { expect, test } from '../support/test';

const BRUSH_TEETH = { title: 'Brush teeth', photoRequired: true };

/** Resolves to the size of the next photo that `page` uploads, before the server re-encodes it. */
function measureNextUpload(page: Page): Promise<{ width: number; height: number; type: string }> {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const { send } = XMLHttpRequest.prototype;
        XMLHttpRequest.prototype.send = function (body) {
          const photo = body instanceof FormData && body.get('photo');
          if (photo instanceof Blob) {
            void createImageBitmap(photo).then(({ width, height }) => resolve({ width, height, type: photo.type }));
          }
          send.call(this, body);
        };
      }),
  );
}

function listReminderTimes(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const reminders: { fireAt: string }[] = JSON.parse(localStorage.getItem('tidystar.scheduledReminders') ?? '[]');
    return reminders.map(({ fireAt }) => new Date(fireAt).toISOString());
  });
}

test('acceptance 3: a photo makes the task pending and appears in the Review Queue', async ({ family, openPhone }) => {
  await family.addTask(BRUSH_TEETH);
  const [child, parent] = [await openPhone(), await openPhone()];
  await openChildHome(child);

  const upload = measureNextUpload(child.page);
  await submitWithPhoto(child.page, 'Brush teeth');

  await expect(getTaskRow(child.page, 'Brush teeth')).toContainText('Waiting for a parent');
  expect(await upload).toEqual({ width: 1600, height: 1200, type: 'image/jpeg' });
  await signIn(parent.page);
  await openParentProfile(parent.page);
  const photo = parent.page.getByRole('button', { name: "Mia's photo" }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
});

test('acceptance 5: a rejected task shows the note and can be resubmitted', async ({ family, openPhone }) => {
  await family.addTask(BRUSH_TEETH);
  const [child, parent] = [await openPhone(), await openPhone()];
  await openChildHome(child);
  await submitWithPhoto(child.page, 'Brush teeth');
  await signIn(parent.page);
  await openParentProfile(parent.page);

  await pressButton(parent.page, 'Reject Brush teeth for Mia');
  await fillField(parent.page, 'Note (optional)', 'Missed back teeth');
  await pressButton(parent.page, 'Send back');

  await expect(getTaskRow(child.page, 'Brush teeth')).toContainText('Try again');
  await getTaskRow(child.page, 'Brush teeth').click();
  await expect(child.page.getByText('Mom says: try again')).toBeVisible();
  await expect(child.page.getByText('Missed back teeth')).toBeVisible();
  await pickPhoto(child.page);
  await expect(child.page.getByRole('status')).toContainText('Waiting for a parent');
  await expect(parent.page.getByRole('button', { name: 'Approve Brush teeth for Mia' })).toBeVisible();
});

test('acceptance 9: an open task is missed after 23:59 and the streak resets', async ({ family, openPhone, clock }) => {
  await family.addTask({ title: 'Make your bed' });
  await family.completeTask('Make your bed');
  await family.skipCelebrations();
  await clock.setNow('2027-01-13T23:59:00-05:00');
  const phone = await openPhone();
  await openChildHome(phone);
  await expect(phone.page.getByRole('button', { name: '1 day in a row' })).toBeVisible();
  await getTaskRow(phone.page, 'Make your bed').click();

  await clock.setNow('2027-01-14T00:00:05-05:00');

  await expect(phone.page.getByRole('status')).toContainText('Missed');
  await pressButton(phone.page, 'Back to my day');
  await expect(phone.page.getByText('Thursday, January 14')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: '0 days in a row' })).toBeVisible();
  await family.renewParentToken();
  const { data } = await family.api.GET('/instances', { params: { query: { state: 'missed' } } });
  expect(data?.items.map(({ date }) => date)).toEqual(['2027-01-13']);
});

test('a task without a photo takes two taps', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Make your bed' });
  const phone = await openPhone();
  await openChildHome(phone);

  await getTaskRow(phone.page, 'Make your bed').click();
  await pressButton(phone.page, 'Done');

  await expect.poll(() => family.getInstance('Make your bed')).toMatchObject({ state: 'pending' });
});

test('the gallery replaces a denied camera', async ({ family, openPhone }) => {
  await family.addTask(BRUSH_TEETH);
  const phone = await openPhone();
  await openChildHome(phone);
  await denyPermission(phone.page, 'camera');

  await getTaskRow(phone.page, 'Brush teeth').click();
  await pressButton(phone.page, 'Done');
  await expect(phone.page.getByText('Pick a photo from the gallery instead')).toBeVisible();
  await pickPhoto(phone.page, 'Pick from gallery');

  await expect
    .poll(() => family.getInstance('Brush teeth'))
    .toMatchObject({ state: 'pending', photoSource: 'gallery' });
});

test('a denied camera and gallery explain how to enable access', async ({ family, openPhone }) => {
  await family.addTask(BRUSH_TEETH);
  const phone = await openPhone();
  await openChildHome(phone);
  await denyPermission(phone.page, 'camera');
  await denyPermission(phone.page, 'gallery');

  await getTaskRow(phone.page, 'Brush teeth').click();
  await pressButton(phone.page, 'Done');
  await expect(phone.page.getByText('Pick a photo from the gallery instead')).toBeVisible();
  await pressButton(phone.page, 'Pick from gallery');

  await expect(phone.page.getByText('allow Camera or Photos for Tidystar')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('reminders follow the permission, a submission and a deletion', async ({ family, openPhone }) => {
  const task = await family.addTask({ title: 'Make your bed', dueTime: '18:00', reminderMinutes: 15 });
  const phone = await openPhone();
  const getFirstTime = async (): Promise<string | undefined> => (await listReminderTimes(phone.page))[0];
  await openChildHome(phone);

  await pressButton(phone.page, 'Turn on reminders');
  await expect.poll(getFirstTime).toBe('2027-01-12T22:45:00.000Z');

  await family.submitTask('Make your bed');
  await expect.poll(getFirstTime).toBe('2027-01-13T22:45:00.000Z');

  await family.api.DELETE('/tasks/{id}', { params: { path: { id: task.id } } });
  await expect.poll(() => listReminderTimes(phone.page)).toEqual([]);
});

test('a tapped reminder opens the task from the Profile Picker', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Make your bed' });
  const { id, childId } = await family.getInstance('Make your bed');
  const phone = await openPhone();
  await openChildHome(phone);
  await switchProfile(phone.page);

  await phone.page.evaluate((detail) => dispatchEvent(new CustomEvent('tidystar.notificationTap', { detail })), {
    type: 'reminder',
    childId,
    instanceId: id,
  });

  await expect(phone.page.getByRole('heading', { name: 'Make your bed' })).toBeVisible();
});
