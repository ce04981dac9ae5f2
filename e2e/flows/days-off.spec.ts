import { openChildDay, runInstanceAction } from '../support/childDaySteps';
import { getTaskRow, openChildHome, submitWithPhoto, waitForOfflineCache } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { pickDateOrTime, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

const TITLE = 'Brush teeth';

test.beforeEach(({ family }) => family.addTask({ title: TITLE, photoRequired: true }));

test("a sick day reaches the child's phone, and so does its removal", async ({ openPhone }) => {
  const childPhone = await openPhone();
  await openChildHome(childPhone);
  const { page } = await openParentPhone(openPhone);

  await openChildDay(page);
  await pressButton(page, /^Days off/);
  await pressButton(page, 'Add days off');
  await pressButton(page, 'Save days off');
  await expect(childPhone.page.getByText('Get well soon!')).toBeVisible();
  await expect(getTaskRow(childPhone.page, TITLE)).toContainText('Excused');

  await pressButton(page, /^Remove Mia/);
  await pressButton(page, 'Remove');
  await expect(getTaskRow(childPhone.page, TITLE)).toContainText('To do');
});

test('a day off for yesterday repairs the streak', async ({ family, clock, openPhone }) => {
  await family.completeTask(TITLE);
  await clock.setNow('2027-01-14T07:00:00-05:00');
  await family.renewParentToken();
  expect(await family.getChildToday()).toMatchObject({ currentStreak: 0 });
  const { page } = await openParentPhone(openPhone, 'Settings');

  await pressButton(page, 'Days off');
  await pressButton(page, 'Add days off');
  await pickDateOrTime(page, 'First day', '2027-01-13');
  await pressButton(page, 'Save days off');

  await expect(page.getByText('Wed, Jan 13', { exact: true })).toBeVisible();
  expect(await family.getChildToday()).toMatchObject({ currentStreak: 1, totalCount: 1 });
});

test('a parent excuses one task and takes that back', async ({ openPhone }) => {
  const { page } = await openParentPhone(openPhone);
  await openChildDay(page);

  await runInstanceAction(page, TITLE, 'Excuse');
  await expect(getTaskRow(page, TITLE)).toContainText('Excused');

  await runInstanceAction(page, TITLE, 'Take back the excuse');
  await expect(getTaskRow(page, TITLE)).toContainText('To do');
});

test('an evening rejection can excuse instead', async ({ family, clock, openPhone }) => {
  await clock.setNow('2027-01-12T18:30:00-05:00');
  await family.submitTask(TITLE);
  const { page } = await openParentPhone(openPhone);

  await pressButton(page, `Reject ${TITLE} for Mia`);
  await pressButton(page, 'Excuse instead');

  await expect(page.getByText(`“${TITLE}” is excused`)).toBeVisible();
  expect(await family.getInstance(TITLE)).toMatchObject({ state: 'rejected', excuse: 'single' });
});

test('a queued submission of an excused task still reaches the parent', async ({ family, openPhone }) => {
  const phone = await openPhone();
  await openChildHome(phone);
  await waitForOfflineCache(phone.page);
  await phone.goOffline();
  await submitWithPhoto(phone.page, TITLE);
  await family.api.POST('/days-off', { body: { reason: 'sick', startDate: '2027-01-12', endDate: '2027-01-12' } });

  await phone.goOnline();

  await expect(getTaskRow(phone.page, TITLE)).toContainText('Waiting for a parent');
  expect(await family.getInstance(TITLE)).toMatchObject({ state: 'pending', photoUrl: expect.any(String) });
});
