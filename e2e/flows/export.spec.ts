import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openParentPhone } from '../support/parentPhone';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

async function shareExport(page: Page, buttonName: string): Promise<{ fileName: string; content: string }> {
  await pressButton(page, 'Export data');
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
}

test.beforeEach(async ({ family }) => {
  await family.addTask({ title: '=Zoë, "tidy"' });
  await family.completeTask('=Zoë, "tidy"');
});

test('a parent shares the star history as CSV, in which a title stays text', async ({ openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Settings');

  const { fileName, content } = await shareExport(page, 'Share as CSV');

  expect(fileName).toBe('tidystar-stars-2027-01-12.csv');
  expect(content).toMatch(/^\uFEFFDate,.*\r\n2027-01-12,07:0\d,Mia,task,5,5,"'=Zoë, ""tidy""",/);
});

test("a parent shares the family's data as JSON", async ({ openPhone }) => {
  const { page } = await openParentPhone(openPhone, 'Settings');

  const { content } = await shareExport(page, 'Share as JSON');

  expect(JSON.parse(content)).toMatchObject({
    families: [{ name: 'The Parkers' }],
    members: [{ displayName: 'Mom' }, { displayName: 'Mia', starBalance: 5 }],
    starTransactions: [{ title: '=Zoë, "tidy"', amount: 5 }],
  });
});
