import { expect, type Page } from '@playwright/test';

import { createApi, readBody } from './api';
import { PARENT, type TestFamily } from './family';
import type { Server } from './server';
import { enterPin, fillCredentials, fillField, openParentProfile, openTab, pressButton, signIn } from './steps';

export const SECOND_PARENT = { email: 'dad@example.com', password: 'battery staple', displayName: 'Dad', pin: '1357' };

/** From Welcome to the Settings tab. */
export async function signInToSettings(page: Page, account = PARENT): Promise<void> {
  await signIn(page, account);
  await openParentProfile(page, account);
  await openTab(page, 'Settings');
}

/** From Welcome to the waiting screen. `onStep` runs on each screen that only a joining parent sees. */
export async function askToJoin(page: Page, code: string, onStep?: (name: string) => Promise<void>): Promise<void> {
  await pressButton(page, 'Join family with code');
  await page.getByRole('radio', { name: 'Another parent' }).click();
  await fillField(page, 'Invite code', code);
  await onStep?.('code');
  await pressButton(page, 'Continue');
  await fillCredentials(page, SECOND_PARENT);
  await pressButton(page, 'Create account');
  await fillField(page, 'Your name', SECOND_PARENT.displayName);
  await onStep?.('profile');
  await pressButton(page, 'Continue');
  await enterPin(page, SECOND_PARENT.pin);
  await enterPin(page, SECOND_PARENT.pin);
  await expect(page.getByRole('heading', { name: 'Almost there' })).toBeVisible();
}

/** Sends SECOND_PARENT's request through the API and returns its ID. */
export async function createJoinRequest(server: Server, family: TestFamily): Promise<string> {
  const { email, password, displayName, pin } = SECOND_PARENT;
  const { parentToken } = await readBody(createApi(server.url).POST('/auth/signup', { body: { email, password } }));
  const api = createApi(server.url, parentToken);
  await api.POST('/families/join', { body: { code: family.inviteCode, parent: { displayName, avatar: 'bear', pin } } });
  const { joinRequest } = await readBody(api.GET('/me'));
  if (!joinRequest) throw new Error('GET /me returned no joinRequest');
  return joinRequest.id;
}

export async function addSecondParent(server: Server, family: TestFamily): Promise<void> {
  const id = await createJoinRequest(server, family);
  await family.api.POST('/join-requests/{id}/approve', { params: { path: { id } } });
}
