import type { Page } from '@playwright/test';

import { denyPermission, getTaskRow, openChildHome, pickPhoto, submitWithPhoto } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { fillField, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

const TITLE = 'Brush teeth';
const UPLOAD_URL_PATTERN = /\/instances\/[^/]+\/photo/;
const RETRY_TIMEOUT_MS = 60_000;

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

test.beforeEach(({ family }) => family.addTask({ title: TITLE, photoRequired: true }));

test('acceptance 3: a photo makes the task pending and appears in the Review Queue', async ({ openPhone }) => {
  const child = await openPhone();
  await openChildHome(child);

  await submitWithPhoto(child.page, TITLE);

  await expect(getTaskRow(child.page, TITLE)).toContainText('Waiting for a parent');
  const parent = await openParentPhone(openPhone);
  const photo = parent.page.getByRole('button', { name: "Mia's photo" }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
});

test('a photo is shrunk before its upload', async ({ openPhone }) => {
  const phone = await openPhone();
  await openChildHome(phone);

  const [upload] = await Promise.all([measureNextUpload(phone.page), submitWithPhoto(phone.page, TITLE)]);

  expect(upload).toEqual({ width: 1600, height: 1200, type: 'image/jpeg' });
});

test('acceptance 5: a rejected task shows the note and can be resubmitted', async ({ openPhone }) => {
  const child = await openPhone();
  await openChildHome(child);
  await submitWithPhoto(child.page, TITLE);
  const parent = await openParentPhone(openPhone);

  await pressButton(parent.page, 'Reject Brush teeth for Mia');
  await fillField(parent.page, 'Note (optional)', 'Missed back teeth');
  await pressButton(parent.page, 'Send back');

  await expect(getTaskRow(child.page, TITLE)).toContainText('Try again');
  await getTaskRow(child.page, TITLE).click();
  await expect(child.page.getByText('Mom says: try again')).toBeVisible();
  await expect(child.page.getByText('Missed back teeth')).toBeVisible();
  await pickPhoto(child.page);
  await expect(child.page.getByRole('status')).toContainText('Waiting for a parent');
  await expect(parent.page.getByRole('button', { name: 'Approve Brush teeth for Mia' })).toBeVisible();
});

test('the gallery replaces a denied camera', async ({ family, openPhone }) => {
  const phone = await openPhone();
  await openChildHome(phone);
  await denyPermission(phone.page, 'camera');

  await getTaskRow(phone.page, TITLE).click();
  await pressButton(phone.page, 'Done');
  await expect(phone.page.getByText('Pick a photo from the gallery instead')).toBeVisible();
  await pickPhoto(phone.page, 'Pick from gallery');

  await expect.poll(() => family.getInstance(TITLE)).toMatchObject({ state: 'pending', photoSource: 'gallery' });
});

test('a denied camera and gallery explain how to enable access', async ({ openPhone }) => {
  const phone = await openPhone();
  await openChildHome(phone);
  await denyPermission(phone.page, 'camera');
  await denyPermission(phone.page, 'gallery');

  await getTaskRow(phone.page, TITLE).click();
  await pressButton(phone.page, 'Done');
  await expect(phone.page.getByText('Pick a photo from the gallery instead')).toBeVisible();
  await pressButton(phone.page, 'Pick from gallery');

  await expect(phone.page.getByText('allow Camera or Photos for Tidystar')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('a failed upload stays queued and is retried', async ({ family, openPhone }) => {
  const phone = await openPhone();
  await openChildHome(phone);
  await phone.page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await Promise.all([phone.page.waitForRequest(UPLOAD_URL_PATTERN), submitWithPhoto(phone.page, TITLE)]);
  await expect(getTaskRow(phone.page, TITLE)).toContainText('Waiting to send');

  await phone.page.unroute(UPLOAD_URL_PATTERN);

  await expect.poll(() => family.getInstance(TITLE), { timeout: RETRY_TIMEOUT_MS }).toMatchObject({ state: 'pending' });
});
