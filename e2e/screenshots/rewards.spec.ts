import type { Page } from '@playwright/test';

import type { Schemas } from '../support/api';
import { captureScreen } from '../support/capture';
import type { TestFamily } from '../support/family';
import { openParentPhone } from '../support/parentPhone';
import { buyReward, openChildTab, selectOption } from '../support/rewards';
import { fillField, openChildProfile, openTab, pressButton, signIn } from '../support/steps';
import { expect, test } from '../support/test';

const LONG_TITLE = 'A whole weekend at the water park with Grandma and Grandpa!!';
const TASKS = [
  { title: 'Feed Biscuit', icon: 'dog', stars: 5 },
  { title: 'Reading', icon: 'books', stars: 10 },
  { title: 'Make your bed', icon: 'bed', stars: 3 },
];

async function pinGoal(family: TestFamily, reward: Schemas['Reward']): Promise<void> {
  const params = { path: { id: family.childId } };
  await family.api.PUT('/members/{id}/goal', { params, body: { rewardId: reward.id } });
}

/** Leaves Mia with 128 stars, a goal, and a purchase in each state. */
async function stockShop(family: TestFamily): Promise<void> {
  await family.grantStars(208);
  const iceCream = await family.addReward({ title: 'Ice cream', icon: 'ice-cream', cost: 20, stock: 4 });
  const games = await family.addReward({ title: '30 min of games', icon: 'video-game', cost: 40 });
  const movie = await family.addReward({ title: 'Pick the movie', icon: 'movie', cost: 60, handover: true });
  await family.addReward({ title: 'Pizza night', icon: 'pizza', cost: 150, stock: 1, handover: true });
  await pinGoal(family, await family.addReward({ title: 'Camping weekend', icon: 'camping', cost: 400 }));
  const { id } = await buyReward(family, games);
  await family.api.POST('/purchases/{id}/refund', { params: { path: { id } } });
  await buyReward(family, iceCream);
  await buyReward(family, movie);
  await family.skipCelebrations();
}

async function captureWhenVisible(page: Page, text: string, screenName: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, screenName);
}

test('shop', async ({ family, openPhone }) => {
  await stockShop(family);
  const { page, goOffline } = await openPhone();
  await openChildTab(page, 'Shop');
  await captureWhenVisible(page, '32%', 'shop');
  await selectOption(page, 'My goal');
  await captureWhenVisible(page, 'Unpin goal', 'shop-goal');
  await selectOption(page, 'Bought');
  await captureWhenVisible(page, 'Stars given back', 'shop-bought');
  await selectOption(page, 'Prizes');
  await pressButton(page, 'Buy Ice cream');
  await captureWhenVisible(page, 'Yes, buy it', 'shop-confirm');
  await pressButton(page, 'Yes, buy it');
  await captureWhenVisible(page, "It's yours!", 'celebration-purchase');
  await pressButton(page, 'Hooray!');
  await goOffline();
  await captureWhenVisible(page, 'Buying needs a connection', 'shop-offline');
});

test('rewards', async ({ family, openPhone }) => {
  await stockShop(family);
  const { page } = await openParentPhone(openPhone, 'Review');
  await captureWhenVisible(page, '1 prize to hand over', 'parent-home-handover');
  await openTab(page, 'Rewards');
  await captureWhenVisible(page, 'Pizza night', 'rewards');
  await selectOption(page, 'To hand over');
  await captureWhenVisible(page, 'Handed over', 'rewards-handover');
  await selectOption(page, 'History');
  await captureWhenVisible(page, 'Refunded by Mom', 'rewards-history');
  await selectOption(page, 'Prizes');
  await pressButton(page, /^Pizza night/);
  await captureWhenVisible(page, 'Edit reward', 'reward-editor');
  await fillField(page, 'Title', `${LONG_TITLE}!`);
  await fillField(page, 'Cost', '10000');
  await pressButton(page, 'Save reward');
  await captureWhenVisible(page, 'Use 60 characters or fewer', 'reward-editor-invalid');
});

test('long titles and large costs', async ({ family, openPhone }) => {
  for (let index = 0; index < 25; index += 1) await family.grantStars(500);
  await family.addReward({ title: 'Donut', icon: 'donut', cost: 15, stock: 0 });
  const reward = await family.addReward({ title: LONG_TITLE, icon: 'beach', cost: 10000, stock: 9999, handover: true });
  await buyReward(family, reward);
  await pinGoal(family, reward);
  await family.skipCelebrations();

  const { page } = await openPhone();
  await openChildTab(page, 'Shop');
  await captureWhenVisible(page, '7,500 to go', 'shop-long');
  await pressButton(page, /stars\. Open star history/);
  await captureWhenVisible(page, 'Total 2,500', 'star-history-long');

  const parent = await openParentPhone(openPhone, 'Rewards');
  await captureWhenVisible(parent.page, 'Sold out', 'rewards-long');
  await openTab(parent.page, 'Feed');
  await captureWhenVisible(parent.page, 'Mia bought', 'feed-long');
});

test('medals, feed and star history', async ({ family, clock, openPhone }) => {
  const leo = await family.addChild('Leo', 'panda');
  const iceCream = await family.addReward({ title: 'Ice cream', icon: 'ice-cream', cost: 20 });
  for (const task of TASKS) await family.addTask(task);
  for (let day = 12; day <= 18; day += 1) {
    await family.skipCelebrations();
    for (const [index, { title }] of TASKS.entries()) {
      await clock.setNow(`2027-01-${day}T0${7 + index}:${day + index * 11}:00-05:00`);
      if (index === 0) await family.renewParentToken();
      await family.completeTask(title);
    }
    if (day === 17) {
      await family.grantStars(25, leo.id);
      await buyReward(family, iceCream, leo.id);
    }
  }

  const { page } = await openPhone();
  await signIn(page);
  await openChildProfile(page);
  await captureWhenVisible(page, '7-day streak!', 'celebration-medal');
  await pressButton(page, 'Hooray!');
  await openTab(page, 'Medals');
  await captureWhenVisible(page, '21 of 50', 'medals');
  await pressButton(page, /^50 tasks/);
  await captureWhenVisible(page, 'Finish 50 tasks.', 'medal-detail');
  await pressButton(page, 'Close');
  await openTab(page, 'Shop');
  await pressButton(page, /stars\. Open star history/);
  await captureWhenVisible(page, 'Total 126', 'star-history');

  const parent = await openParentPhone(openPhone, 'Feed');
  await captureWhenVisible(parent.page, 'Mia earned a medal', 'feed');
});

test('empty states', async ({ family: _family, openPhone }) => {
  const { page } = await openPhone();
  await openChildTab(page, 'Shop');
  await captureWhenVisible(page, 'No prizes yet', 'shop-empty');
  await selectOption(page, 'My goal');
  await captureWhenVisible(page, 'What are you saving for?', 'shop-goal-empty');
  await openTab(page, 'Family');
  await captureWhenVisible(page, 'No news yet', 'feed-empty');

  const parent = await openParentPhone(openPhone, 'Rewards');
  await captureWhenVisible(parent.page, 'No rewards yet', 'rewards-empty');
});

for (const { tab, screenName } of [
  { tab: 'Shop', screenName: 'shop' },
  { tab: 'Medals', screenName: 'medals' },
  { tab: 'Family', screenName: 'feed' },
]) {
  test(`${screenName} is loading and fails`, async ({ family: _family, openPhone }) => {
    const { page, apiUrl } = await openPhone();
    const { promise: responsesReleased, resolve: releaseResponses } = Promise.withResolvers<void>();
    await page.route(new RegExp(`^${apiUrl}/(rewards|feed|members/[^/]+/achievements)`), async (route) => {
      await responsesReleased;
      await route.fulfill({ status: 503, json: { code: 'service_unavailable' } });
    });
    await openChildTab(page, tab);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, `${screenName}-loading`);
    releaseResponses();
    await captureWhenVisible(page, "That didn't load", `${screenName}-error`);
  });
}
