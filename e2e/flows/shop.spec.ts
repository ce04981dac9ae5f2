import type { Locator, Page } from '@playwright/test';

import { restartApp, waitForOfflineCache } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { buyReward, requirePurchasePin } from '../support/rewards';
import { enterPin, fillField, openChildTab, openTab, pressButton, selectOption } from '../support/steps';
import { expect, test } from '../support/test';

const ICE_CREAM = { title: 'Ice cream', icon: 'ice-cream', cost: 20 };

function getBalanceButton(page: Page): Locator {
  return page.getByRole('button', { name: /stars?\. Open star history/ });
}

test('acceptance 6: 10 stars disable Buy on a 20-star reward and fill half of the goal', async ({
  family,
  openPhone,
}) => {
  await family.addReward(ICE_CREAM);
  await family.grantStars(10);
  const { page } = await openPhone();
  await openChildTab(page, 'Shop');

  await expect(page.getByRole('button', { name: 'Buy Ice cream' })).toBeDisabled();
  await expect(page.getByText('10 to go')).toBeVisible();

  await selectOption(page, 'My goal');
  await pressButton(page, 'Pin Ice cream as my goal');

  await expect(page.getByRole('progressbar', { name: 'Progress to Ice cream' })).toHaveAttribute('aria-valuenow', '50');
  await expect(page.getByText('50%')).toBeVisible();
});

test('acceptance 7: buying a 20-star reward with 30 stars leaves 10 and shows in the feed', async ({
  family,
  openPhone,
}) => {
  await family.addReward(ICE_CREAM);
  await family.grantStars(30);
  const { page } = await openPhone();
  await openChildTab(page, 'Shop');

  await pressButton(page, 'Buy Ice cream');
  await pressButton(page, 'Yes, buy it');
  await pressButton(page, 'Hooray!');

  await expect(getBalanceButton(page)).toHaveText('10');
  await openTab(page, 'Family');
  await expect(page.getByText('Mia bought Ice cream')).toBeVisible();
});

test("a reward that a parent saves appears in the child's open shop", async ({ family: _family, openPhone }) => {
  const child = await openPhone();
  await openChildTab(child.page, 'Shop');
  const { page } = await openParentPhone(openPhone, 'Rewards');

  await pressButton(page, 'Add first reward');
  await fillField(page, 'Title', 'Movie night');
  await fillField(page, 'Cost', '60');
  await pressButton(page, 'Save reward');

  await expect(page.getByRole('button', { name: 'Movie night' })).toBeVisible();
  await expect(child.page.getByText('60 to go')).toBeVisible();
});

test('the Reward Editor saves the stock and the handover', async ({ family, openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Rewards');
  await pressButton(page, 'Add first reward');
  await fillField(page, 'Title', 'Sticker');

  await page.getByRole('switch', { name: 'Limit the stock' }).click();
  await fillField(page, 'In stock', '3');
  await page.getByRole('switch', { name: 'Needs handover' }).click();
  await pressButton(page, 'Save reward');

  await expect.poll(() => family.listRewards()).toMatchObject([{ stock: 3, handover: false }]);
});

test('buying the last unit sells a reward out', async ({ family, openPhone }) => {
  await family.addReward({ ...ICE_CREAM, stock: 1 });
  await family.grantStars(50);
  const { page } = await openPhone();
  await openChildTab(page, 'Shop');
  await expect(page.getByText('1 left')).toBeVisible();

  await pressButton(page, 'Buy Ice cream');
  await pressButton(page, 'Yes, buy it');
  await pressButton(page, 'Hooray!');

  await expect(page.getByText('Sold out')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy Ice cream' })).toBeDisabled();
});

test('an edit keeps the stock that a purchase used meanwhile', async ({ family, openPhone }) => {
  const reward = await family.addReward({ ...ICE_CREAM, stock: 3 });
  await family.grantStars(30);
  const { page } = await openParentPhone(openPhone, 'Rewards');
  await pressButton(page, /^Ice cream/);

  await buyReward(family, reward);
  await fillField(page, 'Title', 'Gelato');
  await pressButton(page, 'Save reward');

  await expect(page.getByRole('button', { name: 'Gelato' })).toContainText('2 left');
});

test('a parent hands a reward over from the link on Parent Home', async ({ family, openPhone }) => {
  await family.grantStars(30);
  await buyReward(family, await family.addReward({ ...ICE_CREAM, handover: true }));
  const { page } = await openParentPhone(openPhone, 'Review');

  await pressButton(page, /1 reward to hand over/);
  await pressButton(page, 'Handed over: Ice cream, Mia');

  await expect(page.getByText('Nothing to hand over')).toBeVisible();
});

test("a refund returns the stars and shows in the child's history", async ({ family, openPhone }) => {
  await family.grantStars(30);
  await buyReward(family, await family.addReward(ICE_CREAM));
  const child = await openPhone();
  await openChildTab(child.page, 'Shop');
  const { page } = await openParentPhone(openPhone, 'Rewards');

  await selectOption(page, 'History');
  await pressButton(page, 'Refund: Ice cream, Mia');
  await pressButton(page, 'Refund');

  await expect(page.getByText('Refunded by Mom')).toBeVisible();
  await expect(getBalanceButton(child.page)).toHaveText('30');
  await getBalanceButton(child.page).click();
  await expect(child.page.getByText('Refund · Mom')).toBeVisible();
});

test("each purchase needs a parent's PIN when that is required", async ({ family, openPhone }) => {
  await family.addReward(ICE_CREAM);
  await family.grantStars(50);
  await requirePurchasePin(family);
  const { page } = await openPhone();
  await openChildTab(page, 'Shop');

  for (const expectedBalance of ['30', '10']) {
    await pressButton(page, 'Buy Ice cream');
    await pressButton(page, 'Ask a parent');
    await enterPin(page);
    await pressButton(page, 'Hooray!');
    await expect(getBalanceButton(page)).toHaveText(expectedBalance);
  }
});

test('a price that changes during the confirmation is not charged', async ({ family, openPhone }) => {
  const { id } = await family.addReward(ICE_CREAM);
  await family.grantStars(30);
  const { page } = await openPhone();
  await openChildTab(page, 'Shop');
  await pressButton(page, 'Buy Ice cream');

  await family.api.PUT('/rewards/{id}', {
    params: { path: { id } },
    body: { ...ICE_CREAM, cost: 25, handover: false },
  });
  await pressButton(page, 'Yes, buy it');

  await expect(page.getByText('The price has just changed')).toBeVisible();
  await expect(getBalanceButton(page)).toHaveText('30');
});

test('the shop opens offline after a restart, without buying', async ({ family, openPhone }) => {
  await family.addReward(ICE_CREAM);
  await family.grantStars(30);
  const { page, goOffline } = await openPhone();
  await openChildTab(page, 'Today');
  await waitForOfflineCache(page, 'Ice cream');

  await goOffline();
  await restartApp(page);
  await openTab(page, 'Shop');

  await expect(page.getByText('Buying needs a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy Ice cream' })).toBeDisabled();
});
