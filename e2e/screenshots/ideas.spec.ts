import { captureScreen } from '../support/capture';
import { openChildHome } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { enablePictureMode } from '../support/pictureMode';
import { selectOption } from '../support/rewards';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test('ideas', async ({ family, openPhone, clock }) => {
  await family.addChild('Leo', 'panda');
  await family.addReward({ title: 'Ice cream', cost: 20 });
  await clock.setNow('2027-01-12T08:15:00-05:00');
  const { page } = await openParentPhone(openPhone);
  await captureScreen(page, 'ideas-offer');

  await pressButton(page, 'Browse ideas');
  for (const name of ['Brush teeth in the morning', 'Tidy your toys'])
    await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'ideas-tasks');

  await selectOption(page, 'Rewards');
  await page.getByRole('checkbox', { name: 'Pick the movie' }).click();
  await page.route('**/tasks', (route) => route.fulfill({ status: 503 }));
  await pressButton(page, 'Add 2 tasks and 1 reward');
  await expect(page.getByText('Not everything was added')).toBeVisible();
  await captureScreen(page, 'ideas-rewards-error');
});

test('ideas in the Task Editor', async ({ family: _family, openPhone }) => {
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Add first task');
  await pressButton(page, 'Ideas');
  await captureScreen(page, 'ideas-sheet');
});

test('rewards for chosen children', async ({ family, openPhone }) => {
  const leo = await family.addChild('Leo', 'panda');
  await family.addReward({ title: 'Ice cream', icon: 'ice-cream', cost: 20 });
  await family.addReward({ title: 'A movie ticket', icon: 'ticket', cost: 200, handover: true, childIds: [leo.id] });
  const { page } = await openParentPhone(openPhone, 'Rewards');
  await captureScreen(page, 'rewards-chosen-children');

  await pressButton(page, /A movie ticket/);
  await captureScreen(page, 'reward-editor-chosen-children');
});

test('picture mode', async ({ family, openPhone }) => {
  await enablePictureMode(family);
  await family.addTask({ title: 'Brush teeth', icon: 'toothbrush', dueTime: '07:30', stars: 2 });
  await family.addTask({
    title: 'Get dressed',
    icon: 'shirt',
    dueTime: '08:00',
    steps: ['Shirt', 'Trousers', 'Socks'],
  });
  await family.addTask({ title: 'Put your shoes away', icon: 'shoes', dueTime: '15:00', stars: 1 });
  await family.addTask({ title: 'Feed Biscuit', icon: 'dog', dueTime: '16:00', stars: 3 });
  await family.addTask({ title: 'Tidy your toys', icon: 'teddy', dueTime: '18:30', stars: 3 });
  await family.completeTask('Brush teeth');
  await family.submitTask('Feed Biscuit');
  await family.reviewTask('Feed Biscuit', { decision: 'reject' });
  await family.skipCelebrations();
  const phone = await openPhone();
  await openChildHome(phone);
  await captureScreen(phone.page, 'picture-mode-home');

  await pressButton(phone.page, /^Get dressed/);
  await captureScreen(phone.page, 'picture-mode-task');
});

test('export', async ({ family: _family, openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Settings');
  await pressButton(page, 'Export data');
  await captureScreen(page, 'export');

  await page.route('**/export/*', (route) => route.fulfill({ status: 503 }));
  await pressButton(page, 'Share as JSON');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'export-error');
});
