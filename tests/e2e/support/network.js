import { localStack } from '../../../scripts/lib/localStack.js';

const isAppFile = ({ origin }) => origin === localStack().webUrl;

/** No signal. The app's own files still load, since a phone has them installed. */
export async function goOffline(page) {
  // Chromium takes a page served this way for a public one, which must ask to reach the emulators.
  await page.context().grantPermissions(['local-network-access']);
  await page
    .context()
    .route(isAppFile, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
}

/** One bar: the device thinks that it is online, and new requests get no answer. */
export async function stallRequests(page) {
  const stalled = [];
  await page.context().route(
    (url) => !isAppFile(url),
    (route) => void stalled.push(route),
  );
  return async function recover() {
    await Promise.allSettled(stalled.map((route) => route.abort()));
    await goOnline(page);
  };
}

/** Requests to `url` reach the server, and their replies are lost on the way back. */
export const loseReplies = (page, url) =>
  page.context().route(url, async (route) => {
    await route.fetch();
    await route.abort();
  });

export async function goOnline(page) {
  await page.context().setOffline(false);
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
}

/** The cache is saved about once a second, so a test waits for this before it restarts the app. */
export const savedOnDevice = (page, words) =>
  page.waitForFunction((wanted) => JSON.stringify(localStorage).includes(wanted), words);

export const deviceStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
