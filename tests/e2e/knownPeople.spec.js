import { doc } from '../../functions/lib/firestore.js';
import { stored } from '../support/backend.js';
import { AUSTIN, newPlayers } from '../support/players.js';
import { block } from '../support/social.js';
import { follow } from '../support/ties.js';
import { expect, test } from './support/fixtures.js';
import { deviceStorage, savedOnDevice } from './support/network.js';
import { resultFor } from './support/picker.js';

/** Changes a player's followed list without giving it a new revision. */
const listQuietly = (owner, { playerId, displayName }) =>
  doc('knownPeople', `${owner.playerId}_followed`).set(
    {
      ownerId: owner.playerId,
      kind: 'followed',
      people: { [playerId]: { displayName, ...AUSTIN, at: 1 } },
    },
    { merge: true },
  );

test('a restart downloads only the lists that have changed', async ({ openApp }) => {
  const [me, idol, foe, unsent] = await newPlayers(4);
  await follow(me, idol);
  const page = await openApp(me, '/new-message');
  await savedOnDevice(page, idol.displayName);
  await page.goto('about:blank');
  await listQuietly(me, unsent);
  await block(me, foe);
  await expect.poll(() => stored(`knownPeople/${me.playerId}_blocked`)).not.toBeNull();

  await page.goto('/new-message');
  await savedOnDevice(page, foe.displayName);
  await expect(resultFor(page, idol)).toBeVisible();
  expect(await deviceStorage(page)).not.toContain(unsent.displayName);
});

test('lists and a device from before revisions open whole, and stay current', async ({
  openApp,
}) => {
  const [me, first, second, third] = await newPlayers(4);
  await listQuietly(me, first);
  const page = await openApp(me, '/new-message');
  await savedOnDevice(page, first.displayName);
  await page.evaluate((key) => {
    const { lists } = JSON.parse(localStorage.getItem(key)).state;
    localStorage.setItem(key, JSON.stringify({ state: { lists }, version: 0 }));
  }, `${me.playerId}/knownPeople`);
  await page.goto('about:blank');
  await listQuietly(me, second);

  await page.goto('/new-message');
  await savedOnDevice(page, second.displayName);
  await follow(me, third);
  await savedOnDevice(page, third.displayName);
  await page.reload();
  for (const known of [third, second, first]) await expect(resultFor(page, known)).toBeVisible();
});
