import { captureScreen } from '../support/capture';
import { captureBusyAndError, captureWhenVisible } from '../support/captureSteps';
import type { TestFamily } from '../support/family';
import { openParentPhone } from '../support/parentPhone';
import { buyReward } from '../support/rewards';
import { captureLoadingAndError, captureOffline } from '../support/screenStates';
import { fillField, openParentProfile, openTab, pressButton, selectOption, signIn } from '../support/steps';
import { test } from '../support/test';

/** Adds five rewards, and a purchase in each state. */
async function arrangeRewards(family: TestFamily): Promise<void> {
  const leo = await family.addChild('Leo', 'panda');
  await family.grantStars(208);
  const iceCream = await family.addReward({ title: 'Ice cream', icon: 'ice-cream', cost: 20, stock: 1 });
  const games = await family.addReward({ title: '30 min of games', icon: 'video-game', cost: 40 });
  const movie = await family.addReward({ title: 'Pick the movie', icon: 'movie', cost: 60, handover: true });
  await family.addReward({ title: 'Pizza night', icon: 'pizza', cost: 150, stock: 1, childIds: [leo.id] });
  await family.addReward({ title: 'Camping weekend', icon: 'camping', cost: 400 });
  const { id } = await buyReward(family, games);
  await family.api.POST('/purchases/{id}/refund', { params: { path: { id } } });
  await buyReward(family, iceCream);
  await buyReward(family, movie);
}

test('Rewards', async ({ family, openPhone }) => {
  await arrangeRewards(family);
  const phone = await openParentPhone(openPhone, 'Rewards');
  const { page } = phone;
  await captureWhenVisible(page, 'Pizza night', 'rewards');
  await selectOption(page, 'To hand over');
  await captureWhenVisible(page, 'Handed over', 'rewards-handover');
  await selectOption(page, 'History');
  await captureWhenVisible(page, 'Refunded by Mom', 'rewards-history');
  await selectOption(page, 'Shop');
  await captureOffline(phone, 'rewards');
});

test('Rewards: loading, error and empty', async ({ family: _family, openPhone }) => {
  const phone = await openParentPhone(openPhone);
  const { page } = phone;
  await captureLoadingAndError(phone, 'rewards', /^\/rewards/, () => openTab(page, 'Rewards'));

  await pressButton(page, 'Try again');
  await captureWhenVisible(page, 'No rewards yet', 'rewards-empty');
  await selectOption(page, 'To hand over');
  await captureWhenVisible(page, 'Nothing to hand over', 'rewards-handover-empty');
  await selectOption(page, 'History');
  await captureWhenVisible(page, 'Nothing bought yet', 'rewards-history-empty');
});

test('purchases: loading and error', async ({ family: _family, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await signIn(page);
  await captureLoadingAndError(phone, 'rewards-handover', /^\/purchases/, async () => {
    await openParentProfile(page);
    await openTab(page, 'Rewards');
    await selectOption(page, 'To hand over');
  });
  await captureLoadingAndError(phone, 'rewards-history', /^\/purchases/, () => selectOption(page, 'History'));
});

test('Reward Editor', async ({ family, openPhone }) => {
  await arrangeRewards(family);
  const phone = await openParentPhone(openPhone, 'Rewards');
  const { page } = phone;
  await pressButton(page, /^Pizza night/);
  await captureWhenVisible(page, 'Edit reward', 'reward-editor');
  await captureBusyAndError(phone, 'reward-editor', /^\/rewards/, 'Save reward');

  await fillField(page, 'Title', 'A whole weekend at the water park with Grandma and Grandpa!!!');
  await fillField(page, 'Cost', '10000');
  await pressButton(page, 'Save reward');
  await captureScreen(page, 'reward-editor-invalid');
  await captureOffline(phone, 'reward-editor');
});
