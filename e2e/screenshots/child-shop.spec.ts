import { captureScreen } from '../support/capture';
import { captureWhenVisible } from '../support/captureSteps';
import type { TestFamily } from '../support/family';
import { buyReward } from '../support/rewards';
import { captureLoadingAndError, captureOffline, suspendRequests } from '../support/screenStates';
import { openChildTab, pressButton, selectOption } from '../support/steps';
import { test } from '../support/test';

/** Leaves Mia with 128 stars, a goal, and a purchase in each state. */
async function arrangeShop(family: TestFamily): Promise<void> {
  await family.grantStars(208);
  const iceCream = await family.addReward({ title: 'Ice cream', icon: 'ice-cream', cost: 20, stock: 4 });
  const games = await family.addReward({ title: '30 min of games', icon: 'video-game', cost: 40 });
  const movie = await family.addReward({ title: 'Pick the movie', icon: 'movie', cost: 60, handover: true });
  await family.addReward({ title: 'Pizza night', icon: 'pizza', cost: 150, stock: 1, handover: true });
  await family.addReward({ title: 'Water park', icon: 'beach', cost: 300, stock: 0 });
  const goal = await family.addReward({ title: 'Camping weekend', icon: 'camping', cost: 400 });
  await family.api.PUT('/members/{id}/goal', { params: { path: { id: family.childId } }, body: { rewardId: goal.id } });
  const { id } = await buyReward(family, games);
  await family.api.POST('/purchases/{id}/refund', { params: { path: { id } } });
  await buyReward(family, iceCream);
  await buyReward(family, movie);
  await family.skipCelebrations();
}

test('the sections', async ({ family, openPhone }) => {
  await arrangeShop(family);
  const phone = await openPhone();
  const { page } = phone;
  await openChildTab(page, 'Shop');
  await captureWhenVisible(page, '32%', 'shop');

  await selectOption(page, 'My goal');
  await captureWhenVisible(page, 'Unpin goal', 'shop-goal');
  await selectOption(page, 'Bought');
  await captureWhenVisible(page, 'Stars given back', 'shop-bought');
  await selectOption(page, 'Prizes');
  await captureOffline(phone, 'shop');
});

test('a purchase', async ({ family, openPhone }) => {
  await arrangeShop(family);
  const phone = await openPhone();
  const { page } = phone;
  await openChildTab(page, 'Shop');
  await pressButton(page, 'Buy Ice cream');
  await captureScreen(page, 'shop-confirm');

  await pressButton(page, 'Yes, buy it');
  await captureWhenVisible(page, "It's yours!", 'celebration-purchase');

  await pressButton(page, 'Hooray!');
  await suspendRequests(phone, /^\/purchases/);
  await pressButton(page, 'Buy Ice cream');
  await pressButton(page, 'Yes, buy it');
  await captureScreen(page, 'shop-busy');
});

test('loading and error states', async ({ family: _family, openPhone }) => {
  const phone = await openPhone();
  await captureLoadingAndError(phone, 'shop', /^\/rewards/, () => openChildTab(phone.page, 'Shop'));
  await captureLoadingAndError(phone, 'shop-bought', /^\/purchases/, () => selectOption(phone.page, 'Bought'));
});

test('empty states', async ({ family: _family, openPhone }) => {
  const { page } = await openPhone();
  await openChildTab(page, 'Shop');

  for (const [section, text, screenName] of [
    ['Prizes', 'No prizes yet', 'shop-empty'],
    ['My goal', 'What are you saving for?', 'shop-goal-empty'],
    ['Bought', 'Nothing bought yet', 'shop-bought-empty'],
  ]) {
    await selectOption(page, section);
    await captureWhenVisible(page, text, screenName);
  }
});
