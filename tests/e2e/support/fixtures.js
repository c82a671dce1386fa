import { test as base, expect } from '@playwright/test';
import { phone } from '../../../scripts/lib/browser.js';
import { closeClients } from '../../../scripts/lib/client.js';

export { expect };

export const test = base.extend({
  /** `openApp(player, path, contextOptions)` gives a page on that player's own phone. */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const crashes = [];

    await provide(async (player, path = '/', options = {}) => {
      const context = await browser.newContext({ ...phone(player), ...options });
      contexts.push(context);
      context.on('weberror', (crash) => crashes.push(crash.error()));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    for (const context of contexts) {
      // A route that is still fetching would fail the test as its context closes.
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    await closeClients();
    expect(crashes).toEqual([]);
  },
});
