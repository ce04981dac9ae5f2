import { test as base, type BrowserContextOptions, expect } from '@playwright/test';

import { TestFamily } from './family';
import { type Phone, startPhone } from './phone';
import { type Server, startServer } from './server';
import { START_TIME } from './time';

export interface Clock {
  getNow(): Date;
  /** Moves the server's clock and every open phone's clock, which run on from there. */
  setNow(instant: string): Promise<void>;
}

interface Fixtures {
  server: Server;
  phones: Phone[];
  clock: Clock;
  /** A signed-up parent with the child Mia and no tasks. */
  family: TestFamily;
  /** Opens a freshly installed app on Welcome. */
  openPhone(options?: BrowserContextOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  async server({}, use, testInfo) {
    const server = await startServer(testInfo.outputDir);
    await server.setClock(START_TIME);
    await use(server);
    await server.stop();
  },

  async phones({}, use) {
    const phones: Phone[] = [];
    await use(phones);
    await Promise.all(phones.map((phone) => phone.close()));
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },

  async clock({ server, phones }, use) {
    let offsetMs = Date.parse(START_TIME) - Date.now();
    await use({
      getNow: () => new Date(Date.now() + offsetMs),
      async setNow(instant) {
        offsetMs = Date.parse(instant) - Date.now();
        await server.setClock(instant);
        await Promise.all(phones.map((phone) => phone.page.clock.setSystemTime(instant)));
      },
    });
  },

  async family({ server }, use) {
    await use(await TestFamily.create(server.url));
  },

  async openPhone({ browser, server, phones, clock }, use) {
    await use(async (options) => {
      const phone = await startPhone(await browser.newContext(options), server.port, clock.getNow());
      phones.push(phone);
      return phone;
    });
  },
});

export { expect };
