import { openParentPhone } from '../support/parentPhone';
import { askToJoin, SECOND_PARENT } from '../support/settingsSteps';
import { joinByCode, openParentProfile, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test("a child's device joins with a code in lower case and with separators", async ({ family, openPhone }) => {
  const { page } = await openPhone();
  const typedCode = `${family.inviteCode.slice(0, 3)} - ${family.inviteCode.slice(3)} `.toLowerCase();

  await joinByCode(page, typedCode);

  await expect(page.getByText('The Parkers')).toBeVisible();
});

test('a device that joins for one child shows only that child', async ({ family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  const { page } = await openPhone();

  await joinByCode(page, family.inviteCode, ['Leo']);

  await expect(page.getByText('Leo')).toBeVisible();
  await expect(page.getByText('Mia')).toBeHidden();
});

test('a second parent gets in after the first approves', async ({ family, openPhone }) => {
  const { page: momPage } = await openParentPhone(openPhone);
  const { page: dadPage } = await openPhone();
  await askToJoin(dadPage, family.inviteCode);

  await pressButton(momPage, 'Approve Dad as a parent');
  await pressButton(momPage, 'Yes, let them in');

  await openParentProfile(dadPage, SECOND_PARENT);
  await expect(dadPage.getByText(family.inviteCode)).toBeVisible();
});

test('a declined parent is told so', async ({ family, openPhone }) => {
  const { page: dadPage } = await openPhone();
  await askToJoin(dadPage, family.inviteCode);
  const { page: momPage } = await openParentPhone(openPhone);

  await pressButton(momPage, 'Decline Dad as a parent');

  await expect(dadPage.getByRole('heading', { name: 'Not this time' })).toBeVisible();
});

test('a withdrawn request no longer waits for approval', async ({ family, openPhone }) => {
  const { page } = await openPhone();
  await askToJoin(page, family.inviteCode);

  await pressButton(page, 'Withdraw request');
  await pressButton(page, 'Withdraw');

  await expect(page.getByRole('heading', { name: 'Join as a parent' })).toBeVisible();
  expect((await family.api.GET('/join-requests')).data?.items).toEqual([]);
});
