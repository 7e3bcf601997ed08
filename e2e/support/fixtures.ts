import { test as baseTest, expect } from '@playwright/test';
import { Backend } from './backend';
import { Phone } from './phone';

export { expect };

interface Fixtures {
  seed: string;
  backend: Backend;
  phone: Phone;
  secondPhone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  seed: ['agency', { option: true }],

  backend: async ({ request, seed }, use) => {
    const backend = await Backend.start(request, seed);
    await use(backend);
    await backend.stop();
  },

  /** Drives `page`. An uncaught error in the app fails the test. */
  phone: async ({ page, backend }, use) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await use(await Phone.connect(page, backend));
    await page.context().close();
    expect(uncaughtErrors).toEqual([]);
  },

  /** Another person's phone, with storage of its own. */
  secondPhone: async ({ browser, backend }, use) => {
    const context = await browser.newContext();
    await use(await Phone.connect(await context.newPage(), backend));
    await context.close();
  },
});
