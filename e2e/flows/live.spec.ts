import type { Page } from '@playwright/test';

import {
  joinByCode,
  openChildProfile,
  openParentProfile,
  pressButton,
  setAppVisibility,
  signIn,
} from '../support/steps';
import { expect, test } from '../support/test';

/** Resolves when a new socket of `page` has been authenticated. Sockets that close before that are skipped. */
async function waitForLiveConnection(page: Page) {
  await new Promise((resolve) => page.on('websocket', (socket) => socket.on('framereceived', resolve)));
}

async function openChildHome(page: Page, inviteCode: string) {
  await Promise.all([waitForLiveConnection(page), joinByCode(page, inviteCode, ['Mia'])]);
  await openChildProfile(page);
}

async function openParentHome(page: Page) {
  await signIn(page);
  await Promise.all([waitForLiveConnection(page), openParentProfile(page)]);
}

test("a submission and its approval cross between the child's and the parent's phone", async ({
  family,
  openPhone,
}) => {
  await family.addTask({ title: 'Make your bed' });
  const [{ page: child }, { page: parent }] = await Promise.all([openPhone(), openPhone()]);
  await openChildHome(child, family.inviteCode);
  await openParentHome(parent);

  await pressButton(child, /Make your bed/);
  await pressButton(child, 'Done');

  await expect(parent.getByText('A finished task is ready for review')).toBeVisible();
  await expect(parent.getByRole('tab', { name: 'Review' })).toContainText('1');

  await pressButton(parent, 'Approve Make your bed for Mia');

  await expect(child.getByText('You earned 5 stars!')).toBeVisible();
});

test('a change made during an outage arrives after reconnecting', async ({ family, openPhone }) => {
  const phone = await openPhone();
  await openChildHome(phone.page, family.inviteCode);
  await phone.goOffline();
  await family.addTask({ title: 'Feed the cat' });

  await phone.goOnline();

  await expect(phone.page.getByText('Feed the cat')).toBeVisible();
});

test('live updates resume after a dropped connection', async ({ family, openPhone }) => {
  const phone = await openPhone();
  await openChildHome(phone.page, family.inviteCode);
  const reconnection = waitForLiveConnection(phone.page);
  await phone.goOffline();
  await phone.goOnline();
  await reconnection;

  await family.addTask({ title: 'Feed the cat' });

  await expect(phone.page.getByText('Feed the cat')).toBeVisible();
});

test('a change made while in the background shows on return', async ({ family, openPhone }) => {
  const { page } = await openPhone();
  await openChildHome(page, family.inviteCode);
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
