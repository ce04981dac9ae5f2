import { openParentPhone } from '../support/parentPhone';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test.beforeEach(async ({ family, clock }) => {
  await family.addTask({ title: 'Brush teeth', stars: 5 });
  await family.addTask({ title: 'Make your bed', stars: 3 });
  await family.completeTask('Brush teeth');
  await clock.setNow('2027-01-13T07:00:00-05:00');
  await family.renewParentToken();
  await family.completeTask('Brush teeth');
});

test("a tap on a bar shows that day's completion rate", async ({ openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Stats');
  await expect(page.getByText('Tasks completed67%')).toBeVisible();

  await pressButton(page, 'Tuesday, January 12: 1 of 2 done');

  await expect(page.getByText('Tuesday, January 1250%')).toBeVisible();
});

test('the 30-day window has its own summary', async ({ openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Stats');

  await page.getByRole('radio', { name: '30 days' }).click();

  await expect(
    page.getByRole('img', { name: 'Chart of stars in the last 30 days: 10 earned, 0 spent.' }),
  ).toBeVisible();
});
