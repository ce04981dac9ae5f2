import { captureScreen } from '../support/capture';
import { captureWhenVisible } from '../support/captureSteps';
import { getColumnCenter } from '../support/chart';
import { openParentPhone } from '../support/parentPhone';
import { buyReward } from '../support/rewards';
import { captureLoadingAndError, captureOffline } from '../support/screenStates';
import { openTab, pressButton, selectOption } from '../support/steps';
import { test } from '../support/test';

test('Statistics', async ({ family, clock, openPhone }) => {
  await family.addChild('Leo', 'panda');
  const titles = ['Brush teeth', 'Make your bed', 'Feed Biscuit'];
  for (const title of titles) await family.addTask({ title, stars: 8 });
  const reward = await family.addReward({ title: 'Ice cream', cost: 30 });
  for (let day = 12; day <= 26; day += 1) {
    await clock.setNow(`2027-01-${day}T07:00:00-05:00`);
    await family.renewParentToken();
    const doneCount = day > 20 ? 3 : 2 - (day % 2);
    for (const title of titles.slice(0, doneCount)) await family.completeTask(title);
    if (day % 4 === 0) await family.grantStars(day - 10);
    if (day % 3 === 0 && day > 12) await buyReward(family, reward);
  }
  await family.api.POST('/adjustments', {
    body: { childId: family.childId, kind: 'penalty', amount: 5, reason: 'Late' },
  });
  const { page } = await openParentPhone(openPhone, 'Stats');
  await captureWhenVisible(page, 'Tasks completed', 'stats');

  await selectOption(page, '30 days');
  for (const name of [/30 days.*tasks completed/, /stars in the last 30 days/]) {
    const chart = page.getByRole('slider', { name });
    await chart.click({ position: await getColumnCenter(chart, 21, 30) });
  }
  await captureScreen(page, 'stats-month');
});

test('Statistics: loading, error, empty and offline', async ({ family: _family, openPhone }) => {
  const phone = await openParentPhone(openPhone);
  await captureLoadingAndError(phone, 'stats', /^\/stats/, () => openTab(phone.page, 'Stats'));

  await pressButton(phone.page, 'Try again');
  await captureWhenVisible(phone.page, 'Tasks completed', 'stats-empty');
  await captureOffline(phone, 'stats');
});
