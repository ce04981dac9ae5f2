import { readFileSync } from 'node:fs';

import { arrangeBusyDay } from '../support/busyDay';
import { captureScreen } from '../support/capture';
import { captureBusyAndError, captureWhenVisible } from '../support/captureSteps';
import { PROOF_PHOTO_PATH, type TestFamily } from '../support/family';
import { openParentPhone } from '../support/parentPhone';
import { captureLoadingAndError, captureOffline, failRequests } from '../support/screenStates';
import { fillField, openParentProfile, openTab, pressButton, selectOption, signIn } from '../support/steps';
import { expect, test } from '../support/test';

async function submitLateFromGallery(family: TestFamily, instanceId: string, completedAt: string): Promise<void> {
  const path = { id: instanceId };
  const form = new FormData();
  form.append('photo', new Blob([readFileSync(PROOF_PHOTO_PATH)], { type: 'image/jpeg' }), 'proof.jpg');
  await family.api.POST('/instances/{id}/photo', {
    params: { path, query: { source: 'gallery' } },
    body: { photo: '' },
    bodySerializer: () => form,
  });
  await family.api.POST('/instances/{id}/submit', { params: { path }, body: { completedAt } });
}

test('Parent Home, the photo and Approve all', async ({ family, clock, openPhone }) => {
  await arrangeBusyDay(family);
  await clock.setNow('2027-01-12T07:12:30-05:00');
  const phone = await openParentPhone(openPhone);
  const { page } = phone;
  await expect(page.getByRole('button', { name: "Mia's photo" })).toHaveAttribute('aria-busy', 'false');
  await captureScreen(page, 'parent-home');

  await pressButton(page, "Mia's photo");
  await captureScreen(page, 'review-photo');
  await pressButton(page, 'Close');

  await pressButton(page, 'Approve all (2)');
  await captureScreen(page, 'approve-all');
  await pressButton(page, 'Cancel');

  await captureOffline(phone, 'parent-home');
});

test('Parent Home: loading, error and empty', async ({ family: _family, openPhone }) => {
  const phone = await openPhone();
  await signIn(phone.page);
  await captureLoadingAndError(phone, 'parent-home', /\/today$/, () => openParentProfile(phone.page));

  await pressButton(phone.page, 'Try again');
  await captureWhenVisible(phone.page, 'Add first task', 'parent-home-empty');
});

test('a family without children', async ({ family, openPhone }) => {
  await family.api.DELETE('/members/{id}', { params: { path: { id: family.childId } } });
  const { page } = await openParentPhone(openPhone);
  await captureWhenVisible(page, 'Add child', 'parent-home-no-children');
  await openTab(page, 'Stats');
  await captureWhenVisible(page, 'Add a child to follow their progress here.', 'stats-no-children');
});

test('Review Queue: labels, a failed photo and an expired code', async ({ family, clock, openPhone }) => {
  await family.addTask({ title: 'Tidy your toys', icon: 'teddy', stars: 8, photoRequired: true });
  const { id } = await family.getInstance('Tidy your toys');
  await clock.setNow('2027-01-19T08:00:00-05:00');
  await family.renewParentToken();
  await submitLateFromGallery(family, id, '2027-01-12T23:40:00-05:00');
  const phone = await openPhone();
  const { page } = phone;
  await failRequests(phone, /^\/photos\//);
  await signIn(page);
  await openParentProfile(page);
  await expect(page.getByText('Sent late')).toBeVisible();
  await captureWhenVisible(page, "The photo didn't load", 'review-labels');

  await pressButton(page, 'Approve Tidy your toys for Mia');
  await captureWhenVisible(page, 'All caught up', 'review-empty');
});

test('rejecting', async ({ family, clock, openPhone }) => {
  await family.addTask({ title: 'Brush teeth', icon: 'toothbrush' });
  await clock.setNow('2027-01-12T18:30:00-05:00');
  await family.submitTask('Brush teeth');
  const phone = await openParentPhone(openPhone);
  await pressButton(phone.page, 'Reject Brush teeth for Mia');
  await captureScreen(phone.page, 'review-reject');

  await fillField(phone.page, 'Note (optional)', 'Missed back teeth');
  await captureBusyAndError(phone, 'review-reject', /\/review$/, 'Send back');
  await captureOffline(phone, 'review-reject');
});

test('Adjust Stars', async ({ family, openPhone }) => {
  await arrangeBusyDay(family);
  const phone = await openParentPhone(openPhone);
  const { page } = phone;
  await pressButton(page, 'Adjust stars');
  await selectOption(page, 'Leo');
  await selectOption(page, 'Penalty');
  await fillField(page, 'Stars', '10');
  await fillField(page, 'Reason', 'Left the bike out in the rain');
  await page.getByRole('textbox', { name: 'Reason' }).blur();
  await captureScreen(page, 'adjust-stars');

  await captureBusyAndError(phone, 'adjust-stars', /^\/adjustments/, 'Take 4 stars');
  await captureOffline(phone, 'adjust-stars');
});
