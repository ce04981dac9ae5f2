import { countInputs } from '../support/inputCounts';
import { openParentPhone } from '../support/parentPhone';
import { fillField, openChildProfile, openTab, pressButton, selectOption, signIn } from '../support/steps';
import { expect, test } from '../support/test';

const APPROVE_BUTTON = 'Approve Brush teeth for Mia';
/** The server shrinks the fixture photo to this width. */
const PHOTO_WIDTH = 1600;

test.describe('with a pending submission', () => {
  test.beforeEach(async ({ family }) => {
    await family.addTask({ title: 'Brush teeth', stars: 5, photoRequired: true });
    await family.submitTask('Brush teeth');
  });

  test('acceptance 4: an approval pays 5 stars and appears in the feed', async ({ openPhone }) => {
    const { page: childPage } = await openPhone();
    await signIn(childPage);
    await openChildProfile(childPage);
    await expect(childPage.getByRole('button', { name: /My stars\D*0\b/ })).toBeVisible();
    const { page: parentPage } = await openParentPhone(openPhone);

    await pressButton(parentPage, APPROVE_BUTTON);

    await expect(parentPage.getByText('All caught up')).toBeVisible();
    await openTab(parentPage, 'Feed');
    await expect(parentPage.getByText('Mia finished Brush teeth')).toBeVisible();
    await pressButton(childPage, 'Hooray!');
    await expect(childPage.getByRole('button', { name: /My stars\D*5\b/ })).toBeVisible();
    await openTab(childPage, 'Family');
    await expect(childPage.getByText('Mia finished Brush teeth')).toBeVisible();
  });

  test('an approval takes one tap from Parent Home, without scrolling', async ({ family, openPhone }) => {
    await family.addChild('Leo', 'panda');
    await family.addChild('Ava', 'owl');
    const { page } = await openParentPhone(openPhone);
    await expect(page.getByRole('button', { name: APPROVE_BUTTON })).toBeInViewport({ ratio: 1 });

    const { tapCount } = await countInputs(page, () => pressButton(page, APPROVE_BUTTON));

    expect(tapCount).toBe(1);
    await expect.poll(() => family.getInstance('Brush teeth')).toMatchObject({ state: 'approved' });
  });

  test('an approval needs a connection', async ({ openPhone }) => {
    const { page, goOffline } = await openParentPhone(openPhone);
    await expect(page.getByRole('button', { name: APPROVE_BUTTON })).toBeEnabled();

    await goOffline();

    await expect(page.getByText('Reviewing needs a connection')).toBeVisible();
    await expect(page.getByRole('button', { name: APPROVE_BUTTON })).toBeDisabled();
  });

  test('it is still in the Review Queue after midnight', async ({ clock, openPhone }) => {
    await clock.setNow('2027-01-13T07:00:00-05:00');

    const { page } = await openParentPhone(openPhone);

    await expect(page.getByText('For Tue, Jan 12')).toBeVisible();
    await expect(page.getByRole('button', { name: APPROVE_BUTTON })).toBeEnabled();
  });

  test('the photo opens full screen', async ({ openPhone }) => {
    const { page } = await openParentPhone(openPhone);

    await pressButton(page, "Mia's photo");

    await expect(page.getByRole('dialog', { name: "Mia's photo" }).locator('img')).toHaveJSProperty(
      'naturalWidth',
      PHOTO_WIDTH,
    );
  });

  test("a rejection note appears in the child's day", async ({ openPhone }) => {
    const { page } = await openParentPhone(openPhone);

    await pressButton(page, 'Reject Brush teeth for Mia');
    await fillField(page, 'Note (optional)', 'Missed back teeth');
    await pressButton(page, 'Send back');
    await pressButton(page, /^Mia 0\/1/);

    await expect(page.getByText('“Missed back teeth”')).toBeVisible();
  });

  test('an approval that another parent preceded pays nothing more', async ({ family, openPhone }) => {
    const { page, apiUrl } = await openParentPhone(openPhone);
    await page.route(`${apiUrl}/instances/*/review`, async (route) => {
      await family.reviewTask('Brush teeth', { decision: 'approve' });
      await route.continue();
    });

    await pressButton(page, APPROVE_BUTTON);

    await expect(page.getByText('That one was already reviewed or taken back.')).toBeVisible();
    expect((await family.getChildToday()).starBalance).toBe(5);
  });
});

test('acceptance 8: a penalty of 10 on a balance of 4 is capped', async ({ family, openPhone }) => {
  await family.grantStars(4);
  const { page } = await openParentPhone(openPhone);

  await pressButton(page, 'Adjust stars');
  await selectOption(page, 'Penalty');
  await fillField(page, 'Stars', '10');
  await fillField(page, 'Reason', 'Left the bike out in the rain');
  await expect(page.getByText('Mia has 4 stars, so only 4 will be taken.')).toBeVisible();
  await pressButton(page, 'Take 4 stars');

  await expect(page.getByText('Mia had only 4 stars, so the penalty was capped at 4.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mia 0/0 done 0 stars' })).toBeVisible();
});

test('an adjustment needs a reason', async ({ family, openPhone }) => {
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Adjust stars');

  await pressButton(page, 'Give 5 stars');

  await expect(page.getByText('Please fill this in.')).toBeVisible();
  expect(await family.getChildToday()).toMatchObject({ starBalance: 0 });
});

test('an added child gets a card on Parent Home', async ({ family: _family, openPhone }) => {
  const { page } = await openParentPhone(openPhone);

  await pressButton(page, 'Add child');
  await fillField(page, "Child's name", 'Leo');
  await pressButton(page, 'Save child');

  await expect(page.getByRole('button', { name: 'Leo 0/0 done' })).toBeVisible();
});

test('an expired invite code can be replaced', async ({ family, clock, openPhone }) => {
  await clock.setNow('2027-01-20T07:00:00-05:00');
  const { page } = await openParentPhone(openPhone);

  await pressButton(page, 'Get a new one');

  await expect(page.getByRole('button', { name: 'Share invite code' })).toBeVisible();
  await expect(page.getByText(family.inviteCode)).toBeHidden();
});
