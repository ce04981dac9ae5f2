import { openChildTab } from '../support/steps';
import { expect, test } from '../support/test';

const CHILD_EMPTY_STATES = [
  { tabTitle: 'Today', expectedText: 'Ask a parent to add tasks' },
  { tabTitle: 'Shop', expectedText: 'No prizes yet' },
  { tabTitle: 'Family', expectedText: 'No news yet' },
];

for (const { tabTitle, expectedText } of CHILD_EMPTY_STATES) {
  test(`a new child's ${tabTitle} tab says "${expectedText}"`, async ({ family: _family, openPhone }) => {
    const { page } = await openPhone();

    await openChildTab(page, tabTitle);

    await expect(page.getByText(expectedText)).toBeVisible();
  });
}
