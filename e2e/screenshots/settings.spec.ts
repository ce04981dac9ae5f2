import type { Page } from '@playwright/test';

import { createApi, readBody } from '../support/api';
import { captureScreen } from '../support/capture';
import { captureWhenVisible } from '../support/captureSteps';
import { openParentPhone } from '../support/parentPhone';
import { captureLoadingAndError, captureOffline, failRequests, suspendRequests } from '../support/screenStates';
import { addSecondParent, createJoinRequest } from '../support/settingsSteps';
import {
  fillField,
  openChildProfile,
  openParentProfile,
  openTab,
  pressButton,
  signIn,
  switchProfile,
} from '../support/steps';
import { expect, test } from '../support/test';

async function captureSubscreen(page: Page, rowName: string | RegExp, screenName: string): Promise<void> {
  await pressButton(page, rowName);
  await captureScreen(page, screenName);
  await pressButton(page, 'Back');
}

test('the Settings tab', async ({ server, family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  await addSecondParent(server, family);
  const phone = await openParentPhone(openPhone, 'Settings');
  const { page } = phone;
  await captureScreen(page, 'settings');

  await page.getByText(/^Tidystar \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');

  await phone.goOffline();
  await page.getByText("You're offline. Changes need a connection.").scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');
  await captureSubscreen(page, 'Devices', 'devices-offline');
});

test('members', async ({ server, family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  await family.grantStars(28);
  await createJoinRequest(server, family);
  const { page } = await openParentPhone(openPhone, 'Settings');
  await pressButton(page, 'Members');
  await captureScreen(page, 'members-join-request');

  await pressButton(page, 'Approve Dad as a parent');
  await captureScreen(page, 'members-approve-parent');
  await pressButton(page, 'Yes, let them in');
  await expect(page.getByRole('button', { name: 'Remove Dad' })).toBeVisible();
  await expect(page.getByText('Dad has joined the family')).toBeHidden();
  await captureScreen(page, 'members');

  await pressButton(page, /^Mia, Level/);
  await captureScreen(page, 'edit-child');
  await pressButton(page, 'Delete this child');
  await captureScreen(page, 'delete-child');
});

test('a family without children adds one', async ({ family, openPhone }) => {
  await family.api.DELETE('/members/{id}', { params: { path: { id: family.childId } } });
  const phone = await openParentPhone(openPhone, 'Settings');
  const { page } = phone;
  await pressButton(page, 'Members');
  await captureScreen(page, 'members-empty');

  await pressButton(page, 'Add a child');
  await fillField(page, "Child's name", 'Leo');
  const requests = await suspendRequests(phone, /^\/members$/);
  await pressButton(page, 'Save child');
  await captureScreen(page, 'add-child-busy');

  requests.fail();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'add-child-error');
});

test('devices', async ({ server, family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  const body = { code: family.inviteCode, deviceName: "Mia's tablet" };
  const joined = await readBody(createApi(server.url).POST('/families/join', { body }));
  const tablet = createApi(server.url, 'sessionToken' in joined ? joined.sessionToken : undefined);
  await tablet.PUT('/me/children', { body: { allowedChildIds: [family.childId] } });
  const phone = await openParentPhone(openPhone, 'Settings');
  const { page } = phone;
  await captureLoadingAndError(phone, 'devices', /^\/devices/, () => pressButton(page, 'Devices'));

  await pressButton(page, 'Back');
  await pressButton(page, 'Devices');
  await captureWhenVisible(page, "Mia's tablet", 'devices');
  await pressButton(page, /Mia's tablet/);
  await captureScreen(page, 'edit-device');
});

test('family details', async ({ family: _family, clock, openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Settings');
  await captureSubscreen(page, 'Invite code', 'invite-code');
  await captureSubscreen(page, 'Family name', 'family-name');

  await pressButton(page, /^Time zone/);
  await captureScreen(page, 'timezone');
  await fillField(page, 'Search for a city or country', 'Atlantis');
  await captureScreen(page, 'timezone-empty');

  await clock.setNow('2027-01-20T07:00:00-05:00');
  await page.reload();
  await openParentProfile(page);
  await openTab(page, 'Settings');
  await captureSubscreen(page, 'Invite code', 'invite-code-expired');
});

test('the invite code is loading and fails', async ({ family: _family, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await signIn(page);
  await captureLoadingAndError(phone, 'invite-code', /^\/me$/, async () => {
    await openParentProfile(page);
    await openTab(page, 'Settings');
    await pressButton(page, 'Invite code');
  });
});

test('export', async ({ family: _family, openPhone }) => {
  const phone = await openParentPhone(openPhone, 'Settings');
  const { page } = phone;
  await pressButton(page, 'Export data');
  await captureScreen(page, 'export');

  await failRequests(phone, /\/export/);
  await pressButton(page, 'Share as JSON');
  await page.getByRole('alert').waitFor();
  await captureOffline(phone, 'export-error');
});

test('notifications', async ({ family: _family, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await signIn(page);
  await captureLoadingAndError(phone, 'notifications', /^\/account$/, async () => {
    await openParentProfile(page);
    await openTab(page, 'Settings');
    await pressButton(page, 'Notifications');
  });

  await pressButton(page, 'Back');
  await switchProfile(page);
  await openChildProfile(page);
  await switchProfile(page);
  await openParentProfile(page);
  await openTab(page, 'Settings');
  await captureSubscreen(page, 'Notifications', 'notifications');
});

test('account', async ({ family: _family, openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Settings');
  await captureSubscreen(page, /^My profile/, 'own-profile');
  await captureSubscreen(page, 'Change PIN', 'change-pin');
  await captureSubscreen(page, 'Delete account', 'delete-account');
  await captureSubscreen(page, 'Delete family', 'delete-family');

  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', 'wrong horse');
  await fillField(page, 'New password', 'battery staple');
  await pressButton(page, 'Save');
  await captureWhenVisible(page, "That password isn't right.", 'change-password-error');
});
