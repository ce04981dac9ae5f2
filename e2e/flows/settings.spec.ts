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

const test = base.extend<{ parentPage: Page; childPage: Page }>({
  async parentPage({ family: _family, openPhone }, use) {
    const { page } = await openPhone();
    await signInToSettings(page);
    await use(page);
  },
  async childPage({ family, openPhone }, use) {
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

test('a revoked device returns to Welcome', async ({ childPage, parentPage }) => {
  await pressButton(parentPage, 'Devices');
  await pressButton(parentPage, /Joined by code/);

  await pressButton(parentPage, 'Sign out this device');
  await pressButton(parentPage, 'Sign it out');

  await expect(childPage.getByText(/This device was signed out/)).toBeVisible();
});

test('a device limited to one child stops showing the other', async ({ family, childPage, parentPage }) => {
  await family.addChild('Leo', 'panda');
  await expect(childPage.getByText('Leo')).toBeVisible();
  await pressButton(parentPage, 'Devices');
  await pressButton(parentPage, /Joined by code/);

  await parentPage.getByRole('switch', { name: 'Every child' }).click();
  await parentPage.getByRole('switch', { name: 'Leo' }).click();
  await pressButton(parentPage, 'Save');

  await expect(childPage.getByText('Leo')).toBeHidden();
  await expect(childPage.getByText('Mia')).toBeVisible();
});

test("a child's device reaches its reminder switches without a PIN", async ({ childPage }) => {
  await openChildProfile(childPage);
  await switchProfile(childPage);

  await pressButton(childPage, 'Reminders');

  await expect(childPage.getByRole('switch', { name: /Mia/ })).toBeVisible();
});

test("a parent signs a child's device out on that device", async ({ childPage }) => {
  await openParentProfile(childPage);
  await openTab(childPage, 'Settings');

  await signOut(childPage);

  await expect(getWelcomeButton(childPage)).toBeVisible();
});

test('a changed PIN opens the parent profile', async ({ parentPage }) => {
  await pressButton(parentPage, 'Change PIN');
  await enterPin(parentPage, '9753');
  await enterPin(parentPage, '9753');
  await expect(parentPage.getByText('PIN changed')).toBeVisible();
  await switchProfile(parentPage);

  await openParentProfile(parentPage, { ...PARENT, pin: '9753' });

  await expect(parentPage.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('a changed password signs in', async ({ parentPage }) => {
  await pressButton(parentPage, 'Change password');
  await fillField(parentPage, 'Current password', PARENT.password);
  await fillField(parentPage, 'New password', 'a brand new password');
  await pressButton(parentPage, 'Save');
  await signOut(parentPage);

  await signIn(parentPage, { ...PARENT, password: 'a brand new password' });

  await expect(parentPage.getByText('The Parkers')).toBeVisible();
});

test('a new invite code replaces the old one', async ({ family, parentPage }) => {
  await pressButton(parentPage, 'Invite code');

  await pressButton(parentPage, 'Get a new code');
  await pressButton(parentPage, 'Replace code');

  await expect(parentPage.getByText(family.inviteCode)).toHaveCount(0);
  const me = await readBody(family.api.GET('/me'));
  await expect(parentPage.getByText(String(me.family?.inviteCode)).last()).toBeVisible();
});

test('a parent switches the review e-mail off', async ({ family, parentPage }) => {
  await pressButton(parentPage, 'Notifications');

  await parentPage.getByRole('switch', { name: 'E-mail me about reviews' }).click();

  await expect.poll(() => readBody(family.api.GET('/account'))).toMatchObject({ reviewEmails: false });
});

test('a time zone is found by its country', async ({ parentPage }) => {
  await pressButton(parentPage, /^Time zone/);

  await fillField(parentPage, 'Search for a city or country', 'germany');
  await parentPage.getByRole('radio', { name: /Berlin/ }).click();
  await pressButton(parentPage, 'Switch time zone');

  await expect(parentPage.getByRole('button', { name: 'Time zone, Berlin' })).toBeVisible();
});

test('the chosen theme survives a restart', async ({ parentPage }) => {
  await parentPage.getByRole('radio', { name: 'Dark' }).click();

  await parentPage.reload();

  await expect(parentPage.getByRole('heading', { name: "Who's here?" })).toHaveCSS('color', 'rgb(245, 245, 245)');
});

test("a deleted child's open profile closes on the other device", async ({ childPage, parentPage }) => {
  await openChildProfile(childPage);
  await pressButton(parentPage, 'Members');
  await pressButton(parentPage, /^Mia, Level/);

  await pressButton(parentPage, 'Delete this child');
  await fillField(parentPage, 'Type Mia to confirm', 'mia');
  await pressButton(parentPage, 'Delete for good');

  await expect(parentPage.getByRole('heading', { name: 'No children yet' })).toBeVisible();
  await expect(childPage.getByRole('heading', { name: "Who's here?" })).toBeVisible();
  await expect(childPage.getByText('Mia')).toBeHidden();
});

test('a removed parent loses the family at once', async ({ server, family, parentPage, openPhone }) => {
  await addSecondParent(server, family);
  const { page: dadPage } = await openPhone();
  await signInToSettings(dadPage, SECOND_PARENT);
  await pressButton(parentPage, 'Members');

  await pressButton(parentPage, 'Remove Dad');
  await pressButton(parentPage, 'Remove parent');

  await expect(dadPage.getByText('The Parkers')).toHaveCount(0);
});

test("deleting the family leaves the owner an account and signs out the child's device", async ({
  childPage,
  parentPage,
}) => {
  await confirmDeletion(parentPage, 'Delete family');

  await expect(parentPage.getByRole('heading', { name: 'Name your family' })).toBeVisible();
  await expect(getWelcomeButton(childPage)).toBeVisible();
});

test("deleting the only parent's account returns every device to Welcome", async ({ childPage, parentPage }) => {
  await confirmDeletion(parentPage, 'Delete account');

  await expect(parentPage.getByText('Little jobs, big stars')).toBeVisible();
  await expect(getWelcomeButton(childPage)).toBeVisible();
});
