import type { Page } from '@playwright/test';

import { captureWhenVisible } from '../support/captureSteps';
import { buyReward } from '../support/rewards';
import { captureLoadingAndError, captureOffline, enterOfflineState } from '../support/screenStates';
import { openChildProfile, openChildTab, openTab, pressButton, signIn } from '../support/steps';
import { test } from '../support/test';

const TASKS = [
  { title: 'Feed Biscuit', icon: 'dog', stars: 5 },
  { title: 'Reading', icon: 'books', stars: 10 },
  { title: 'Make your bed', icon: 'bed', stars: 3 },
];

async function openStarHistory(page: Page): Promise<void> {
  await openTab(page, 'Today');
  await pressButton(page, /^My stars/);
}

test('a week of finished tasks', async ({ family, clock, openPhone }) => {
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
  const phone = await openPhone();
  const { page } = phone;
  await signIn(page);
  await openChildProfile(page);
  await captureWhenVisible(page, '7-day streak!', 'celebration-medal');

  await pressButton(page, 'Hooray!');
  await openTab(page, 'Medals');
  await captureWhenVisible(page, '21 of 50', 'medals');
  await pressButton(page, /^50 tasks/);
  await captureWhenVisible(page, 'Finish 50 tasks.', 'medal-detail');
  await pressButton(page, 'Close');

  await openTab(page, 'Family');
  await captureWhenVisible(page, 'Mia earned a medal', 'feed');
  await openStarHistory(page);
  await captureWhenVisible(page, 'Total 126', 'star-history');

  await captureOffline(phone, 'star-history');
  await pressButton(page, 'Back');
  await openTab(page, 'Family');
  await captureOffline(phone, 'feed');
});

test('empty states', async ({ family: _family, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await openChildTab(page, 'Family');
  await captureWhenVisible(page, 'No news yet', 'feed-empty');
  await openStarHistory(page);
  await captureWhenVisible(page, 'No stars yet', 'star-history-empty');

  await pressButton(page, 'Back');
  await openTab(page, 'Medals');
  await enterOfflineState(phone);
  await captureWhenVisible(page, '0 of 9', 'medals-empty-offline');
});

test('loading and error states', async ({ family: _family, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await captureLoadingAndError(phone, 'medals', /\/achievements$/, () => openChildTab(page, 'Medals'));
  await captureLoadingAndError(phone, 'feed', /^\/feed/, () => openTab(page, 'Family'));
  await captureLoadingAndError(phone, 'star-history', /\/transactions$/, () => openStarHistory(page));
});
