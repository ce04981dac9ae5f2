import { openParentPhone } from '../support/parentPhone';
import { buyReward } from '../support/rewards';
import { openChildTab, selectOption } from '../support/steps';
import { expect, test } from '../support/test';

/** More than two pages. */
const EVENT_COUNT = 120;

test('the feed filters by child', async ({ family, openPhone }) => {
  const leo = await family.addChild('Leo', 'panda');
  await family.grantStars(5);
  await family.grantStars(5, leo.id);
  const { page } = await openParentPhone(openPhone, 'Feed');
  await expect(page.getByText('Mia got a bonus')).toBeVisible();

  await selectOption(page, 'Leo');

  await expect(page.getByText('Leo got a bonus')).toBeVisible();
  await expect(page.getByText('Mia got a bonus')).toBeHidden();
});

test('the feed lists a completion, a medal and a purchase, newest first', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Brush teeth' });
  await family.completeTask('Brush teeth');
  await buyReward(family, await family.addReward({ title: 'Sticker', cost: 3 }));

  const { page } = await openParentPhone(openPhone, 'Feed');

  await expect(page.getByText(/^Mia (bought|earned|finished) /)).toHaveText([/Sticker/, /a medal/, /Brush teeth/]);
});

test('scrolling loads the feed down to its oldest event', async ({ family, openPhone }) => {
  const body = { childId: family.childId, kind: 'bonus', amount: 1, reason: 'The oldest event' } as const;
  await family.api.POST('/adjustments', { body });
  for (let index = 0; index < EVENT_COUNT; index += 1) await family.grantStars(1);
  const { page } = await openParentPhone(openPhone, 'Feed');
  await page.getByText('Mia got a bonus').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(body.reason)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a new event appears at the top of an open feed', async ({ family, openPhone }) => {
  for (let index = 0; index < 20; index += 1) await family.grantStars(1);
  const { page } = await openPhone();
  await openChildTab(page, 'Family');
  await expect(page.getByText('Mia got a bonus').first()).toBeVisible();

  await family.grantStars(7);

  await expect(page.getByText('+7')).toBeInViewport();
});
