import { getColumnCenter } from '../support/chart';
import { openParentPhone } from '../support/parentPhone';
import { selectOption } from '../support/steps';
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

  const chart = page.getByRole('slider', { name: /tasks completed/ });
  await chart.click({ position: await getColumnCenter(chart, 5, 7) });

  await expect(page.getByText('1 of 2 done50%')).toBeVisible();
});

test('a drag across the 30-day chart selects the day under the finger', async ({ openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Stats');
  await selectOption(page, '30 days');
  const chart = page.getByRole('slider', { name: /30 days.*tasks completed/ });

  await chart.dragTo(chart, {
    sourcePosition: await getColumnCenter(chart, 10, 30),
    targetPosition: await getColumnCenter(chart, 28, 30),
    steps: 10,
  });

  await expect(chart).toHaveAttribute('aria-valuetext', 'Tuesday, January 12: 1 of 2 done');
});

test('the 30-day window has its own summary', async ({ openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Stats');

  await selectOption(page, '30 days');

  await expect(
    page.getByRole('slider', { name: 'Chart of stars in the last 30 days: 10 earned, 0 spent.' }),
  ).toBeVisible();
});

test('an insight names the task that is missed most often', async ({ clock, openPhone }) => {
  await clock.setNow('2027-01-14T07:00:00-05:00');

  const { page } = await openParentPhone(openPhone, 'Stats');

  await expect(page.getByText('“Make your bed” is missed most often')).toBeVisible();
});
