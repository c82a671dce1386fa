import { HOUR } from '../../functions/domain/time.js';
import { stored } from '../support/backend.js';
import { aStanding, withLeague } from '../support/league.js';
import { newPlayer, newPlayers, playGame, uniqueName } from '../support/players.js';
import { button, sheet, tab, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, savedOnDevice } from './support/network.js';

const rowOf = (scope, { displayName }, rank = '\\d+') =>
  button(scope, new RegExp(`^Rank ${rank}, ${displayName},`));
const pinnedRow = (page) => button(page, /^You, /);

/** Waits for each board in turn, since the emulator starts a process for each concurrent call. */
async function filterBy(page, ...filters) {
  for (const filter of filters) {
    await expect(button(page, 'Refresh')).toBeEnabled();
    await tab(page, filter).click();
  }
}

test('acceptance 6: a player is on the 2v2 Global board after a fifth verified game, not before', async ({
  openApp,
}) => {
  const [player, partner, ...rivals] = await newPlayers(4, { city: uniqueName('Marfa') });
  const play = () => playGame([player, partner], rivals);
  for (let games = 0; games < 4; games += 1) await play();

  const page = await openApp(player);
  await expect(text(page, player.displayName)).toBeVisible();
  await tab(page, 'Rankings').click();
  await filterBy(page, '2v2');
  await expect(text(page, 'No ranked players here yet.')).toBeVisible();
  await button(page, 'See the Global board').click();
  await expect(text(page, 'Worldwide')).toBeVisible();
  await expect(pinnedRow(page)).toContainText('1 more game to be ranked');
  await expect(rowOf(page, player)).toHaveCount(0);

  await play();
  await expect(rowOf(page, player)).toContainText('5-0');
  await expect(pinnedRow(page)).toHaveAccessibleName(/^You, rank \d+, rating 1067, won 5, lost 0/);
});

test('an approval that lands while the board is loading is not missed', async ({ openApp }) => {
  const [player, rival] = await newPlayers(2);
  const page = await openApp(player);
  const asked = new Promise((hold) => page.route('**/getLeaderboard', hold, { times: 1 }));
  await expect(text(page, player.displayName)).toBeVisible();
  await tab(page, 'Rankings').click();
  const route = await asked;
  const outdated = await route.fetch();

  await playGame([player], [rival]);
  await savedOnDevice(page, ':1016');
  await route.fulfill({ response: outdated });
  await expect(pinnedRow(page)).toContainText('4 more games to be ranked');
});

test('an approval that lands before your own profile has loaded is not missed', async ({
  openApp,
}) => {
  const [player, rival] = await newPlayers(2);
  const page = await openApp(player, 'about:blank');
  let release;
  const approved = new Promise((resolve) => (release = resolve));
  await page.route('**/Listen/channel*', async (route) => {
    if (route.request().postData()?.includes(`players%2F${player.playerId}`)) await approved;
    await route.continue();
  });
  await page.goto('/rankings');
  await expect(pinnedRow(page)).toContainText('0-0');

  await playGame([player], [rival]);
  release();
  await expect(pinnedRow(page)).toContainText('4 more games to be ranked');
});

test('a long board pages, finds you, and is still there after a restart with no signal', async ({
  openApp,
}) => {
  const home = { city: uniqueName('Casper'), state: 'WY', country: 'US' };
  const player = await newPlayer(home);
  const rivals = Array.from({ length: 60 }, (_, place) =>
    aStanding({ ...home, rating: 1079 - 2 * place }),
  );

  await withLeague('4v4', [aStanding(player), ...rivals], async () => {
    const page = await openApp(player, '/rankings');
    await filterBy(page, '4v4', 'State');
    await expect(text(page, 'Wyoming')).toBeVisible();
    await expect(pinnedRow(page)).toHaveAccessibleName(/^You, rank 41,/);

    await pinnedRow(page).click();
    await expect(button(sheet(page), /^Rank /)).toContainText(
      [...rivals.slice(35, 40), player, ...rivals.slice(40, 45)].map((row) => row.displayName),
    );
    await button(page, 'Close').click();

    await expect(async () => {
      await button(page, /^Rank /)
        .last()
        .scrollIntoViewIfNeeded();
      expect(await rowOf(page, rivals.at(-1), 61).count()).toBe(1);
    }).toPass({ intervals: [100] });

    await savedOnDevice(page, rivals.at(-1).displayName);
    await goOffline(page);
    await page.clock.setSystemTime(Date.now() + 2.5 * HOUR);
    await page.reload();
    await expect(text(page, 'Wyoming')).toBeVisible();
    await expect(rowOf(page, rivals[0], 1)).toBeVisible();
    await expect(text(page, 'Last updated 2 hours ago')).toBeVisible();
  });
});

test('Local is your city until you allow location, then follows you, and is fresh on your return', async ({
  openApp,
}) => {
  const home = { city: uniqueName('Fargo'), state: 'ND', country: 'US' };
  const lastSeen = { lat: 48.23, lng: -101.3 };
  const player = await newPlayer({ ...home, position: lastSeen });
  const acrossTheRiver = aStanding({
    ...home,
    city: 'Moorhead',
    state: 'MN',
    lat: 46.87,
    lng: -96.75,
    rating: 1050,
  });

  await withLeague('4v4', [aStanding({ ...player, ...lastSeen }), acrossTheRiver], async () => {
    const page = await openApp(player, '/rankings', {
      geolocation: { latitude: 46.87719, longitude: -96.7898 },
    });
    await filterBy(page, '4v4');
    await expect(page.getByRole('heading', { name: home.city })).toBeVisible();
    await expect(rowOf(page, player, 1)).toBeVisible();

    await page.context().grantPermissions(['geolocation']);
    await button(page, 'Use my location, not my city').click();
    await expect(text(page, 'Within 25 km')).toBeVisible();
    await expect(rowOf(page, acrossTheRiver, 1)).toBeVisible();
    await expect(rowOf(page, player, 2)).toBeVisible();
    expect(await stored(`players/${player.playerId}`)).toMatchObject({ lat: 46.88, lng: -96.79 });

    await tab(page, 'Inbox').click();
    await withLeague('4v4', [aStanding({ ...home, rating: 1020 })], async () => {
      await tab(page, 'Rankings').click();
      await expect(rowOf(page, player, 3)).toBeVisible();
    });
  });
});
