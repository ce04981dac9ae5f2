import type { Page } from '@playwright/test';

import type { TestFamily } from './family';

export async function enablePictureMode(family: TestFamily): Promise<void> {
  const body = { displayName: 'Mia', avatar: 'fox', pictureMode: true };
  await family.api.PUT('/members/{id}', { params: { path: { id: family.childId } }, body });
}

/** Returns a list that grows by each text that the speech stand-in reads aloud. */
export function recordSpeech(page: Page): string[] {
  const texts: string[] = [];
  page.on('console', (message) => {
    const text = /^Speaking: (.*)/s.exec(message.text())?.[1];
    if (text) texts.push(text);
  });
  return texts;
}
