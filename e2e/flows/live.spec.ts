import type { Page } from '@playwright/test';

import { getTaskRow } from '../support/childSteps';
import { joinByCode, openChildProfile, openParentProfile, openTab, setAppVisibility, signIn } from '../support/steps';
import { expect, test } from '../support/test';

/** Resolves when a new socket of `page` has been authenticated. Sockets that close before that are skipped. */
async function waitForLiveConnection(page: Page): Promise<void> {
  await new Promise((resolve) => page.on('websocket', (socket) => socket.on('framereceived', resolve)));
}

async function openConnectedChildHome(page: Page, inviteCode: string): Promise<void> {
  await Promise.all([waitForLiveConnection(page), joinByCode(page, inviteCode, ['Mia'])]);
  await openChildProfile(page);
}

async function openConnectedParentHome(page: Page): Promise<void> {
  await signIn(page);
  await Promise.all([waitForLiveConnection(page), openParentProfile(page)]);
}

test("a submission is announced on the parent's open phone", async ({ family, openPhone }) => {
  await family.addTask({ title: 'Make your bed' });
  const { page } = await openPhone();
  await openConnectedParentHome(page);
  await openTab(page, 'Tasks');

  await family.submitTask('Make your bed');

  await expect(page.getByText('A finished task is ready for review')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Review' })).toContainText('1');
});

test("an approval appears on the child's open task", async ({ family, openPhone }) => {
  await family.addTask({ title: 'Make your bed' });
  await family.submitTask('Make your bed');
  const { page } = await openPhone();
  await openConnectedChildHome(page, family.inviteCode);
  await getTaskRow(page, 'Make your bed').click();

  await family.reviewTask('Make your bed', { decision: 'approve' });

  await expect(page.getByText('You earned 5 stars!')).toBeVisible();
});

test('a change made during an outage arrives after reconnecting', async ({ family, openPhone }) => {
  const phone = await openPhone();
  await openConnectedChildHome(phone.page, family.inviteCode);
  await phone.goOffline();
  await family.addTask({ title: 'Feed the cat' });

  await phone.goOnline();

  await expect(phone.page.getByText('Feed the cat')).toBeVisible();
});

test('live updates resume after a dropped connection', async ({ family, openPhone }) => {
  const phone = await openPhone();
  await openConnectedChildHome(phone.page, family.inviteCode);
  const reconnection = waitForLiveConnection(phone.page);
  await phone.goOffline();
  await phone.goOnline();
  await reconnection;

  await family.addTask({ title: 'Feed the cat' });

  await expect(phone.page.getByText('Feed the cat')).toBeVisible();
});

test('a change made while in the background shows on return', async ({ family, openPhone }) => {
  const { page } = await openPhone();
  await openConnectedChildHome(page, family.inviteCode);
  await setAppVisibility(page, 'hidden');
  await family.addTask({ title: 'Feed the cat' });

  await setAppVisibility(page, 'visible');

  await expect(page.getByText('Feed the cat')).toBeVisible();
});

test("a submission is pushed to the parent's registered phone", async ({ family, server, openPhone }) => {
  await family.addTask({ title: 'Make your bed' });
  const { page } = await openPhone();
  await signIn(page);
  const registration = page.waitForResponse((response) => response.request().method() === 'PUT');
  await openParentProfile(page);
  const { token } = (await registration).request().postDataJSON();

  await family.submitTask('Make your bed');

  await expect.poll(() => server.listPushes()).toMatchObject([{ token, data: { type: 'review_pending' } }]);
});
