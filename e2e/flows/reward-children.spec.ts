import { openParentPhone } from '../support/parentPhone';
import { openChildTab, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test("a reward that a parent limits to a sibling leaves the child's shop", async ({ family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  await family.addReward({ title: 'Ice cream', cost: 20 });
  await family.addReward({ title: 'Driving lesson', cost: 500 });
  const childPage = (await openPhone()).page;
  await openChildTab(childPage, 'Shop');
  await expect(childPage.getByText('Driving lesson')).toBeVisible();
  const { page } = await openParentPhone(openPhone, 'Rewards');

  await pressButton(page, /Driving lesson/);
  await page.getByRole('checkbox', { name: 'Leo' }).click();
  await pressButton(page, 'Save reward');

  await expect(page.getByRole('button', { name: 'Driving lesson' })).toContainText('Only Leo');
  await expect(childPage.getByText('Driving lesson')).toBeHidden();
  await expect(childPage.getByText('Ice cream')).toBeVisible();
});
