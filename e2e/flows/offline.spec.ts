import { getTaskRow, openChildHome, restartApp, submitWithPhoto, waitForOfflineCache } from '../support/childSteps';
import { interceptNextPost } from '../support/interception';
import { openParentPhone } from '../support/parentPhone';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

const TITLE = 'Brush teeth';

async function submitOffline(phone: Phone): Promise<void> {
  await openChildHome(phone);
  await waitForOfflineCache(phone.page);
  await phone.goOffline();
  await submitWithPhoto(phone.page, TITLE);
  await expect(getTaskRow(phone.page, TITLE)).toContainText('Waiting to send');
}

test.beforeEach(({ family }) => family.addTask({ title: TITLE, photoRequired: true }));

test('acceptance 11: an offline submission waits and turns pending on reconnect', async ({ family, openPhone }) => {
  const phone = await openPhone();
  await submitOffline(phone);
  expect(await family.getInstance(TITLE)).toMatchObject({ state: 'open' });

  await phone.goOnline();

  await expect(getTaskRow(phone.page, TITLE)).toContainText('Waiting for a parent');
  expect(await family.getInstance(TITLE)).toMatchObject({ state: 'pending', photoUrl: expect.any(String) });
});

test('acceptance 11: the submission survives a restart while offline', async ({ family, openPhone }) => {
  const phone = await openPhone();
  await submitOffline(phone);

  await restartApp(phone.page);
  await expect(getTaskRow(phone.page, TITLE)).toContainText('Waiting to send');
  await phone.goOnline();

  await expect(getTaskRow(phone.page, TITLE)).toContainText('Waiting for a parent');
  expect(await family.getInstance(TITLE)).toMatchObject({ state: 'pending', photoUrl: expect.any(String) });
});

test('acceptance 11: a submission from before midnight counts for its own date', async ({ openPhone, clock }) => {
  await clock.setNow('2027-01-12T23:40:00-05:00');
  const phone = await openPhone();
  await submitOffline(phone);

  await clock.setNow('2027-01-13T07:00:00-05:00');
  await restartApp(phone.page);
  await expect(phone.page.getByText('Wednesday, January 13')).toBeVisible();
  await expect(getTaskRow(phone.page, TITLE)).toContainText([/Waiting to send.*Yesterday/, /To do/]);
  await phone.goOnline();

  await expect(getTaskRow(phone.page, TITLE)).toHaveText([/To do/]);
  const parent = await openParentPhone(openPhone);
  await expect(parent.page.getByText('Sent late')).toBeVisible();
  await expect(parent.page.getByText('Tue, Jan 12')).toBeVisible();
});

test('a submission whose response is lost is applied once', async ({ family, openPhone }) => {
  const phone = await openPhone();
  await openChildHome(phone);
  await interceptNextPost(phone, '/instances/*/submit', async (route) => {
    await route.fetch();
    await family.reviewTask(TITLE, { decision: 'reject' });
    await route.abort();
  });

  const retry = phone.page.waitForResponse((response) => response.url().endsWith('/submit') && response.ok());
  await submitWithPhoto(phone.page, TITLE);
  await retry;

  await expect(getTaskRow(phone.page, TITLE)).toContainText('Try again');
  expect(await family.getInstance(TITLE)).toMatchObject({ state: 'rejected' });
});
