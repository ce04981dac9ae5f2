import { openParentPhone } from '../support/parentPhone';
import { fillField, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

const NUMBER_FIELDS = [
  { tabTitle: 'Tasks', buttonName: 'Add first task', label: 'Stars', expectedMaximum: '100' },
  { tabTitle: 'Rewards', buttonName: 'Add first reward', label: 'Cost', expectedMaximum: '10000' },
  { tabTitle: 'Review', buttonName: 'Adjust stars', label: 'Stars', expectedMaximum: '500' },
];

const TASK_TEXT_FIELDS = [
  { label: 'Title', maxLength: 60 },
  { label: 'Description', maxLength: 300 },
];

for (const { tabTitle, buttonName, label, expectedMaximum } of NUMBER_FIELDS) {
  test(`${buttonName} limits ${label} to ${expectedMaximum}`, async ({ family: _family, openPhone }) => {
    const { page } = await openParentPhone(openPhone, tabTitle);
    await pressButton(page, buttonName);

    await fillField(page, label, '99999');

    await expect(page.getByRole('textbox', { name: label })).toHaveValue(expectedMaximum);
  });
}

for (const { label, maxLength } of TASK_TEXT_FIELDS) {
  test(`a task's ${label} is refused above ${maxLength} characters`, async ({ family: _family, openPhone }) => {
    const { page } = await openParentPhone(openPhone);
    await pressButton(page, 'Add first task');

    await fillField(page, label, 'a'.repeat(maxLength + 1));
    await pressButton(page, 'Save task');

    await expect(page.getByText(`Use ${maxLength} characters or fewer.`)).toBeVisible();
  });
}

test('a rejection note is refused above 200 characters', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Brush teeth' });
  await family.submitTask('Brush teeth');
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Reject Brush teeth for Mia');

  await fillField(page, 'Note (optional)', 'a'.repeat(201));
  await pressButton(page, 'Send back');

  await expect(page.getByText('Use 200 characters or fewer.')).toBeVisible();
});
