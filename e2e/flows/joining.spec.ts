import { PARENT } from '../support/family';
import { askToJoin, SECOND_PARENT } from '../support/settingsSteps';
import {
  enterPin,
  fillField,
  joinByCode,
  openParentProfile,
  pressButton,
  selectProfile,
  signIn,
} from '../support/steps';
import { expect, test } from '../support/test';

test("a child's device joins with the code as it is typed and shows only that child", async ({ family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  const { page } = await openPhone();
  const typedCode = `${family.inviteCode.slice(0, 3)} - ${family.inviteCode.slice(3)} `.toLowerCase();

  await joinByCode(page, typedCode, ['Leo']);

  await expect(page.getByText('Leo')).toBeVisible();
  await expect(page.getByText('Mia')).toBeHidden();
});

test('a second parent gets in after the first approves', async ({ family, openPhone }) => {
  const [{ page: mom }, { page: dad }] = await Promise.all([openPhone(), openPhone()]);
  await signIn(mom);
  await openParentProfile(mom);
  await askToJoin(dad, family.inviteCode);

  await pressButton(mom, 'Approve Dad as a parent');
  await pressButton(mom, 'Yes, let them in');

  await openParentProfile(dad, SECOND_PARENT);
  await expect(dad.getByText(family.inviteCode)).toBeVisible();
});

test('a declined parent is told so', async ({ family, openPhone }) => {
  const [{ page: mom }, { page: dad }] = await Promise.all([openPhone(), openPhone()]);
  await askToJoin(dad, family.inviteCode);
  await signIn(mom);
  await openParentProfile(mom);

  await pressButton(mom, 'Decline Dad as a parent');

  await expect(dad.getByRole('heading', { name: 'Not this time' })).toBeVisible();
});

test('a withdrawn request no longer waits for approval', async ({ family, openPhone }) => {
  const { page } = await openPhone();
  await askToJoin(page, family.inviteCode);

  await pressButton(page, 'Withdraw request');
  await pressButton(page, 'Withdraw');

  await expect(page.getByRole('heading', { name: 'Join as a parent' })).toBeVisible();
  expect((await family.api.GET('/join-requests')).data?.items).toEqual([]);
});

test('a parent resets the password with the e-mailed code', async ({ family, server, openPhone }) => {
  const { page } = await openPhone();
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', PARENT.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect.poll(() => server.listMails()).toHaveLength(1);
  const [mail] = await server.listMails();

  await fillField(page, 'Code from the e-mail', mail?.text.match(/\d{4}[ -]?\d{4}/)?.[0] ?? '');
  await fillField(page, 'New password', 'a brand new password');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('heading', { name: "Who's here?" })).toBeVisible();
  await expect(family.api.GET('/me')).rejects.toThrow('session_expired');
});

for (const device of ["a parent's phone", "a child's device"]) {
  test(`a parent who forgot the PIN and the password resets both on ${device}`, async ({
    family,
    server,
    openPhone,
  }) => {
    const { page } = await openPhone();
    await (device === "a parent's phone" ? signIn(page) : joinByCode(page, family.inviteCode, ['Mia']));
    await selectProfile(page, PARENT.displayName);
    await pressButton(page, 'Forgot PIN?');
    await pressButton(page, 'Forgot password?');
    await fillField(page, 'E-mail', PARENT.email);
    await pressButton(page, 'Send code');
    await expect.poll(() => server.listMails()).toHaveLength(1);
    const [mail] = await server.listMails();

    await fillField(page, 'Code from the e-mail', mail?.text.match(/\d{4}[ -]?\d{4}/)?.[0] ?? '');
    await fillField(page, 'New password', 'a brand new password');
    await pressButton(page, 'Save');
    await expect(page.getByLabel('Code from the e-mail')).toBeHidden();
    if (device === "a parent's phone") {
      await selectProfile(page, PARENT.displayName);
      await pressButton(page, 'Forgot PIN?');
    }
    await fillField(page, 'Password', 'a brand new password');
    await pressButton(page, 'Continue');
    await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
    await enterPin(page, '13571357');

    await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  });
}
