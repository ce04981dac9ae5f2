import { captureScreen } from '../support/capture';
import { captureBusyAndError, captureWhenVisible } from '../support/captureSteps';
import { openParentPhone } from '../support/parentPhone';
import { captureLoadingAndError, captureOffline } from '../support/screenStates';
import { pressButton } from '../support/steps';
import { test } from '../support/test';

test('Days off', async ({ family, openPhone }) => {
  const leo = await family.addChild('Leo', 'panda');
  for (const body of [
    { childId: family.childId, reason: 'sick', startDate: '2027-01-11', endDate: '2027-01-13' },
    { childId: leo.id, reason: 'other_home', startDate: '2027-01-15', endDate: '2027-01-17', intervalWeeks: 2 },
    { reason: 'vacation', startDate: '2027-02-13', endDate: '2027-02-21' },
  ] as const) {
    await family.api.POST('/days-off', { body });
  }
  const phone = await openParentPhone(openPhone, 'Settings');
  const { page } = phone;
  await pressButton(page, 'Days off');
  await captureWhenVisible(page, 'Everyone · Vacation', 'days-off');

  await pressButton(page, /^Remove Mia/);
  await captureScreen(page, 'days-off-remove');
  await pressButton(page, 'Close');

  await captureOffline(phone, 'days-off');
});

test('a child on a day off', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Make your bed', icon: 'bed' });
  await family.api.POST('/days-off', { body: { reason: 'sick', startDate: '2027-01-12', endDate: '2027-01-13' } });
  const { page } = await openParentPhone(openPhone);
  await captureWhenVisible(page, 'Day off', 'parent-home-day-off');

  await pressButton(page, /^Mia Day off/);
  await captureWhenVisible(page, 'Excused', 'child-day-excused');
});

test('Days off: loading, error and empty', async ({ family: _family, openPhone }) => {
  const phone = await openParentPhone(openPhone, 'Settings');
  await captureLoadingAndError(phone, 'days-off', /^\/days-off/, () => pressButton(phone.page, 'Days off'));

  await pressButton(phone.page, 'Try again');
  await captureWhenVisible(phone.page, 'No days off', 'days-off-empty');
});

test('the editor of days off', async ({ family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  const phone = await openParentPhone(openPhone, 'Settings');
  await pressButton(phone.page, 'Days off');
  await pressButton(phone.page, 'Add days off');
  await captureScreen(phone.page, 'day-off-editor');

  await captureBusyAndError(phone, 'day-off-editor', /^\/days-off/, 'Save days off');
  await captureOffline(phone, 'day-off-editor');
});
