import type { Page } from '@playwright/test';

import { createApi, readBody } from '../support/api';
import { captureScreen } from '../support/capture';
import { addSecondParent, createJoinRequest, signInToSettings } from '../support/settingsSteps';
import { fillField, openChildProfile, openParentProfile, openTab, pressButton, switchProfile } from '../support/steps';
import { expect, test } from '../support/test';

async function captureSubscreen(page: Page, rowName: string | RegExp, screenName: string) {
  await pressButton(page, rowName);
  await captureScreen(page, screenName);
  await pressButton(page, 'Back');
}

test('the Settings tab', async ({ server, family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  await addSecondParent(server, family);
  const phone = await openPhone();
  const { page } = phone;
  await signInToSettings(page);
  await captureScreen(page, 'settings');

  await page.getByText(/^Tidystar \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');

  await phone.goOffline();
  await page.getByText("You're offline. Changes need a connection.").scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');
});

test('members', async ({ server, family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  await family.grantStars(28);
  await createJoinRequest(server, family);
  const { page } = await openPhone();
  await signInToSettings(page);
  await openTab(page, 'Review');
  await captureScreen(page, 'parent-home-join-request');

  await openTab(page, 'Settings');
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

test('devices', async ({ server, family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  const { page } = await openPhone();
  const body = { code: family.inviteCode, deviceName: "Mia's tablet" };
  const joined = await readBody(createApi(server.url).POST('/families/join', { body }));
  const tablet = createApi(server.url, 'sessionToken' in joined ? joined.sessionToken : undefined);
  await tablet.PUT('/me/children', { body: { allowedChildIds: [family.childId] } });
  await signInToSettings(page);

  const response = Promise.withResolvers<void>();
  await page.route('**/devices?*', (route) => response.promise.then(() => route.fulfill({ status: 503 })));
  await pressButton(page, 'Devices');
  await captureScreen(page, 'devices-loading');

  response.resolve();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'devices-error');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await captureScreen(page, 'devices');

  await pressButton(page, /Mia's tablet/);
  await captureScreen(page, 'edit-device');
});

test('family details', async ({ family: _family, clock, openPhone }) => {
  const { page } = await openPhone();
  await signInToSettings(page);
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

test('account', async ({ family: _family, openPhone }) => {
  const { page } = await openPhone();
  await signInToSettings(page);
  await switchProfile(page);
  await openChildProfile(page);
  await switchProfile(page);
  await openParentProfile(page);
  await openTab(page, 'Settings');

  await captureSubscreen(page, /^My profile/, 'own-profile');
  await captureSubscreen(page, 'Notifications', 'notifications');
  await captureSubscreen(page, 'Change PIN', 'change-pin');
  await captureSubscreen(page, 'Change password', 'change-password');
  await captureSubscreen(page, 'Delete account', 'delete-account');
  await captureSubscreen(page, 'Delete family', 'delete-family');
});
