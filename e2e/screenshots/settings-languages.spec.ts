import type { Page } from '@playwright/test';

import { de } from '../../mobile/src/i18n/de';
import { captureScreen } from '../support/capture';
import { arrangeCrowdedFamily, LONG_TEXTS } from '../support/crowdedFamily';
import { openParentProfileWithTexts, signInWithTexts } from '../support/localizedSteps';
import { addSecondParent } from '../support/settingsSteps';
import { openTab, pressButton } from '../support/steps';
import { test } from '../support/test';

const { settings, common } = de;
let page: Page;

test.beforeEach(async ({ server, family, openPhone }) => {
  await arrangeCrowdedFamily(family);
  await addSecondParent(server, family);
  ({ page } = await openPhone({ locale: 'de-DE' }));
  await signInWithTexts(page, de);
  await openParentProfileWithTexts(page, de);
  await openTab(page, de.shell.tabs.settings);
});

test('settings and members of six children in german', async () => {
  await captureScreen(page, 'german-settings');
  await page.getByRole('switch', { name: settings.personal.label }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'german-settings-device');

  await pressButton(page, settings.members.title);
  await captureScreen(page, 'german-members');
  await pressButton(page, new RegExp(`^${LONG_TEXTS.childNames.longest}, `));
  await captureScreen(page, 'german-edit-child');
  await pressButton(page, settings.deleteChild.open);
  await captureScreen(page, 'german-delete-child');
});

test('the other settings in german', async () => {
  for (const [rowName, screenName] of [
    [settings.devices.title, 'german-devices'],
    [de.join.code, 'german-invite-code'],
    [de.dataExport.title, 'german-export'],
    [settings.notifications.title, 'german-notifications'],
    [settings.deleteFamily.title, 'german-delete-family'],
  ]) {
    await pressButton(page, rowName);
    await captureScreen(page, screenName);
    await pressButton(page, common.back);
  }
});
