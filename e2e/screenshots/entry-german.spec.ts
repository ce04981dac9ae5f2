import { de } from '../../mobile/src/i18n/de';
import { captureScreen } from '../support/capture';
import { arrangeCrowdedFamily, LONG_TEXTS } from '../support/crowdedFamily';
import { PARENT } from '../support/family';
import { SECOND_PARENT } from '../support/settingsSteps';
import { enterPin, fillField, pressButton, selectProfile } from '../support/steps';
import { expect, test } from '../support/test';

const { auth, common, join } = de;
const LONG_PARENT_NAME = 'Urgroßmutter Annemarie-Elisabeth Leutheusser-Schnarrenberger';
const LONG_EMAIL = 'annemarie-elisabeth.leutheusser-schnarrenberger@example.com';

test('family setup and the PIN sheet with long names', async ({ openPhone }) => {
  const { page } = await openPhone({ locale: 'de-DE' });
  await expect(page.getByText(auth.welcome.title)).toBeVisible();
  await captureScreen(page, 'german-welcome');

  await pressButton(page, auth.welcome.createFamily);
  await fillField(page, auth.email, LONG_EMAIL);
  await fillField(page, auth.password, PARENT.password);
  await captureScreen(page, 'german-sign-up');

  await pressButton(page, auth.signUp.submit);
  await fillField(page, auth.setup.familyName, LONG_TEXTS.familyName);
  await captureScreen(page, 'german-family-setup');

  await pressButton(page, common.continue);
  await fillField(page, auth.member.parentName, LONG_PARENT_NAME);
  await pressButton(page, common.continue);
  await enterPin(page, PARENT.pin.repeat(2));
  await fillField(page, auth.member.childName, LONG_TEXTS.childNames.longest);
  await pressButton(page, auth.setup.submit);
  await expect(page.getByText(auth.created.inviteCode)).toBeVisible();
  await captureScreen(page, 'german-family-created');

  await pressButton(page, auth.created.continue);
  await pressButton(page, de.shell.switchProfile);
  await selectProfile(page, LONG_PARENT_NAME);
  await captureScreen(page, 'german-pin-sheet');

  await pressButton(page, auth.pin.forgot);
  await pressButton(page, auth.forgotPassword);
  await fillField(page, auth.email, LONG_EMAIL);
  await pressButton(page, de.reset.send);
  await expect(page.getByText(de.reset.codeTitle)).toBeVisible();
  await captureScreen(page, 'german-pin-sheet-reset-code');
});

test("joining six children as a child's device", async ({ family, openPhone }) => {
  await arrangeCrowdedFamily(family);
  const { page } = await openPhone({ locale: 'de-DE' });
  await pressButton(page, auth.welcome.joinFamily);
  await fillField(page, join.code, family.inviteCode);
  await pressButton(page, join.submit);
  await page.getByRole('checkbox', { name: LONG_TEXTS.childNames.longest }).click();
  await captureScreen(page, 'german-device-children');
});

test('joining a family with a long name as a parent', async ({ family, openPhone }) => {
  await arrangeCrowdedFamily(family);
  const { page } = await openPhone({ locale: 'de-DE' });
  await pressButton(page, auth.welcome.joinFamily);
  await page.getByRole('radio', { name: join.asParent }).click();
  await fillField(page, join.code, family.inviteCode);
  await captureScreen(page, 'german-join');

  await pressButton(page, common.continue);
  await fillField(page, auth.email, SECOND_PARENT.email);
  await fillField(page, auth.password, SECOND_PARENT.password);
  await pressButton(page, auth.signUp.submit);
  await fillField(page, auth.member.parentName, LONG_PARENT_NAME);
  await pressButton(page, common.continue);
  await enterPin(page, SECOND_PARENT.pin.repeat(2));
  await expect(page.getByRole('heading', { name: join.waiting.title })).toBeVisible();
  await captureScreen(page, 'german-join-waiting');

  await pressButton(page, join.waiting.withdraw);
  await captureScreen(page, 'german-join-withdraw');
});
