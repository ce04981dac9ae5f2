import type { Locator, Page } from '@playwright/test';

import { readBody } from '../support/api';
import { PARENT } from '../support/family';
import { addSecondParent, SECOND_PARENT, signInToSettings } from '../support/settingsSteps';
import {
  enterPin,
  fillField,
  joinByCode,
  openChildProfile,
  openParentProfile,
  openTab,
  pressButton,
  signIn,
  switchProfile,
} from '../support/steps';
import { test as base, expect } from '../support/test';

const test = base.extend<{ parent: Page; child: Page }>({
  async parent({ family: _family, openPhone }, use) {
    const { page } = await openPhone();
    await signInToSettings(page);
    await use(page);
  },
  async child({ family, openPhone }, use) {
    const { page } = await openPhone();
    await joinByCode(page, family.inviteCode);
    await use(page);
  },
});

function getWelcomeButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Create a family' });
}

async function signOut(page: Page): Promise<void> {
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
}

async function confirmDeletion(page: Page, title: string): Promise<void> {
  await pressButton(page, title);
  await fillField(page, 'Your password', PARENT.password);
  await pressButton(page, title);
  await pressButton(page, 'Delete for good');
}

test('a revoked device returns to Welcome', async ({ child, parent }) => {
  await pressButton(parent, 'Devices');
  await pressButton(parent, /Joined by code/);

  await pressButton(parent, 'Sign out this device');
  await pressButton(parent, 'Sign it out');

  await expect(child.getByText(/This device was signed out/)).toBeVisible();
});

test('a device limited to one child stops showing the other', async ({ family, child, parent }) => {
  await family.addChild('Leo', 'panda');
  await expect(child.getByText('Leo')).toBeVisible();
  await pressButton(parent, 'Devices');
  await pressButton(parent, /Joined by code/);

  await parent.getByRole('switch', { name: 'Every child' }).click();
  await parent.getByRole('switch', { name: 'Leo' }).click();
  await pressButton(parent, 'Save');

  await expect(child.getByText('Leo')).toBeHidden();
  await expect(child.getByText('Mia')).toBeVisible();
});

test("a child's device reaches its reminder switches without a PIN", async ({ child }) => {
  await openChildProfile(child);
  await switchProfile(child);

  await pressButton(child, 'Reminders');

  await expect(child.getByRole('switch', { name: /Mia/ })).toBeVisible();
});

test("a parent signs a child's device out on that device", async ({ child }) => {
  await openParentProfile(child);
  await openTab(child, 'Settings');

  await signOut(child);

  await expect(getWelcomeButton(child)).toBeVisible();
});

test('a changed PIN opens the parent profile', async ({ parent }) => {
  await pressButton(parent, 'Change PIN');
  await enterPin(parent, '9753');
  await enterPin(parent, '9753');
  await expect(parent.getByText('PIN changed')).toBeVisible();
  await switchProfile(parent);

  await openParentProfile(parent, { ...PARENT, pin: '9753' });

  await expect(parent.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('a changed password signs in', async ({ parent }) => {
  await pressButton(parent, 'Change password');
  await fillField(parent, 'Current password', PARENT.password);
  await fillField(parent, 'New password', 'a brand new password');
  await pressButton(parent, 'Save');
  await signOut(parent);

  await signIn(parent, { ...PARENT, password: 'a brand new password' });

  await expect(parent.getByText('The Parkers')).toBeVisible();
});

test('a new invite code replaces the old one', async ({ family, parent }) => {
  await pressButton(parent, 'Invite code');

  await pressButton(parent, 'Get a new code');
  await pressButton(parent, 'Replace code');

  await expect(parent.getByText(family.inviteCode)).toHaveCount(0);
  const me = await readBody(family.api.GET('/me'));
  await expect(parent.getByText(String(me.family?.inviteCode)).last()).toBeVisible();
});

test('a parent switches the review e-mail off', async ({ family, parent }) => {
  await pressButton(parent, 'Notifications');

  await parent.getByRole('switch', { name: 'E-mail me about reviews' }).click();

  await expect.poll(() => readBody(family.api.GET('/account'))).toMatchObject({ reviewEmails: false });
});

test('a time zone is found by its country', async ({ parent }) => {
  await pressButton(parent, /^Time zone/);

  await fillField(parent, 'Search for a city or country', 'germany');
  await parent.getByRole('radio', { name: /Berlin/ }).click();
  await pressButton(parent, 'Switch time zone');

  await expect(parent.getByRole('button', { name: 'Time zone, Berlin' })).toBeVisible();
});

test('the chosen theme survives a restart', async ({ parent }) => {
  await parent.getByRole('radio', { name: 'Dark' }).click();

  await parent.reload();

  await expect(parent.getByRole('heading', { name: "Who's here?" })).toHaveCSS('color', 'rgb(245, 245, 245)');
});

test("a deleted child's open profile closes on the other device", async ({ child, parent }) => {
  await openChildProfile(child);
  await pressButton(parent, 'Members');
  await pressButton(parent, /^Mia, Level/);

  await pressButton(parent, 'Delete this child');
  await fillField(parent, 'Type Mia to confirm', 'mia');
  await pressButton(parent, 'Delete for good');

  await expect(parent.getByRole('heading', { name: 'No children yet' })).toBeVisible();
  await expect(child.getByRole('heading', { name: "Who's here?" })).toBeVisible();
  await expect(child.getByText('Mia')).toBeHidden();
});

test('a removed parent loses the family at once', async ({ server, family, parent, openPhone }) => {
  await addSecondParent(server, family);
  const { page: dad } = await openPhone();
  await signInToSettings(dad, SECOND_PARENT);
  await pressButton(parent, 'Members');

  await pressButton(parent, 'Remove Dad');
  await pressButton(parent, 'Remove parent');

  await expect(dad.getByText('The Parkers')).toHaveCount(0);
});

test("deleting the family leaves the owner an account and signs out the child's device", async ({ child, parent }) => {
  await confirmDeletion(parent, 'Delete family');

  await expect(parent.getByRole('heading', { name: 'Name your family' })).toBeVisible();
  await expect(getWelcomeButton(child)).toBeVisible();
});

test("deleting the only parent's account returns every device to Welcome", async ({ child, parent }) => {
  await confirmDeletion(parent, 'Delete account');

  await expect(parent.getByText('Little jobs, big stars')).toBeVisible();
  await expect(getWelcomeButton(child)).toBeVisible();
});
