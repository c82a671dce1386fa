import fc from 'fast-check';
import { BOARD_PAGE_SIZE, NEIGHBOURS, SCOPES } from '../../functions/domain/board.js';
import { db } from '../../functions/lib/admin.js';
import { collection } from '../../functions/lib/firestore.js';
import { refusal, stored } from '../support/backend.js';
import { bruteForceBoard, kmBetween } from '../support/bruteForce.js';
import {
  aStanding,
  generateLeague,
  positionsAround,
  ratingDocument,
  withLeague,
} from '../support/league.js';
import { connect, newPlayer, newUser, uniqueName } from '../support/players.js';

const mode = '4v4';
const KANSAS_CITY = { city: 'Kansas City', state: 'MO', country: 'US' };
const ACROSS_THE_LINE = { ...KANSAS_CITY, state: 'KS' };
const HOMES = [
  KANSAS_CITY,
  ACROSS_THE_LINE,
  { ...KANSAS_CITY, city: 'kansas-city' },
  { ...KANSAS_CITY, city: 'Liberty' },
  { ...KANSAS_CITY, country: 'IE' },
];

let viewer;
beforeAll(async () => {
  viewer = await newPlayer(KANSAS_CITY);
});

const board = (request, player = viewer) => player.call('getLeaderboard', { mode, ...request });
const idsOf = (rows) => rows.map(({ playerId }) => playerId);
const levelPlayers = (length, fields) =>
  Array.from({ length }, () => aStanding({ ...KANSAS_CITY, ...fields }));

async function allPages(request) {
  const pages = [await board(request)];
  while (pages.at(-1).nextCursor)
    pages.push(await board({ ...request, cursor: pages.at(-1).nextCursor }));
  return pages;
}

describe('agrees with a brute-force sort', () => {
  const leagueAround = (centre, spread) => [
    aStanding(viewer),
    ...generateLeague(160, {
      home: fc.constantFrom(...HOMES),
      position: fc.option(positionsAround(centre, spread)),
      // Narrow, so that most ranks are shared.
      rating: fc.integer({ min: 995, max: 1005 }),
      wins: fc.integer({ min: 2, max: 4 }),
      losses: fc.integer({ min: 2, max: 9 }),
    }),
  ];

  async function expectExact(request) {
    const { docs } = await collection('modeRatings').where('mode', '==', mode).get();
    const home = await stored(`players/${viewer.playerId}`);
    const expected = bruteForceBoard(
      docs.map((rating) => rating.data()),
      request,
      home,
    );
    const mine = idsOf(expected).indexOf(viewer.playerId);
    expect(expected.length).toBeGreaterThan(BOARD_PAGE_SIZE);

    const pages = await allPages(request);
    expect(pages.flatMap(({ rows }) => rows)).toEqual(expected);
    for (const { me } of pages) expect(me).toEqual(expected[mine]);
    const { rows } = await board({ ...request, aroundMe: true });
    expect(rows).toEqual(expected.slice(mine - NEIGHBOURS, mine + NEIGHBOURS + 1));
  }

  test('in every scope, with and without a position', async () => {
    const centre = { lat: 39.1, lng: -94.6 };
    await withLeague(mode, leagueAround(centre, { lat: 0.25, lng: 0.35 }), async () => {
      for (const scope of SCOPES) await expectExact({ scope, ...centre });
      await expectExact({ scope: 'local' });
    });
  });

  test.each([
    ['where the equator meets Greenwich', { lat: 0, lng: 0 }, { lat: 0.25, lng: 0.25 }],
    ['on the 180th meridian', { lat: -16.8, lng: 180 }, { lat: 0.25, lng: 0.25 }],
    ['in Svalbard', { lat: 78.22, lng: 15.63 }, { lat: 0.25, lng: 1.25 }],
    ['around the South Pole', { lat: -89.9, lng: 139 }, { lat: 0.25, lng: 180 }],
  ])('%s', (_place, centre, spread) =>
    withLeague(mode, leagueAround(centre, spread), () =>
      expectExact({ scope: 'local', ...centre }),
    ),
  );
});

test('a tie across a page break has one rank on both pages, in the pinned row and on the profile', async () => {
  const leaders = levelPlayers(BOARD_PAGE_SIZE - 2, { rating: 3000, wins: 9 });
  const tie = { rating: 3000, wins: 8 };
  const tied = [aStanding({ ...viewer, ...tie }), ...levelPlayers(3, { ...tie, losses: 40 })];
  const league = [...leaders, ...tied, ...levelPlayers(1, { rating: 2999, wins: 99 })];

  await withLeague(mode, league, async () => {
    const [first, second] = await allPages({ scope: 'state' });
    const rows = [...first.rows, ...second.rows];
    expect(rows.slice(-6).map(({ rank }) => rank)).toEqual([1, 24, 24, 24, 24, 28]);
    expect(idsOf(rows).sort()).toEqual(idsOf(league).sort());
    expect([first.me.rank, second.me.rank]).toEqual([24, 24]);

    const total = (await allPages({ scope: 'global' })).flatMap((page) => page.rows).length;
    const profile = await viewer.call('getRank', { playerId: viewer.playerId, mode });
    expect(profile).toEqual({ rank: 24, total });
  });
});

test.each([
  ['a state line', { lat: 39.1, lng: -94.58 }, -94.86, -94.88],
  ['the 180th meridian', { lat: -16.8, lng: 179.9 }, -179.87, -179.86],
])('24 km across %s is Local, and 26 km is not', async (_line, centre, ...longitudes) => {
  const rivals = longitudes.map((lng) => aStanding({ ...ACROSS_THE_LINE, lat: centre.lat, lng }));
  expect(rivals.map((rival) => Math.round(kmBetween(centre, rival)))).toEqual([24, 26]);
  const { rows } = await withLeague(mode, rivals, () => board({ scope: 'local', ...centre }));
  expect(idsOf(rows)).toEqual([rivals[0].playerId]);
});

test('every board follows a player who renames, moves state or stops sharing', async () => {
  const position = { lat: 39.1, lng: -94.6 };
  const mover = await newPlayer({ ...KANSAS_CITY, position });
  const displayName = uniqueName('Moved');
  async function namesByScope() {
    const names = {};
    for (const scope of SCOPES) {
      const { rows } = await board({ scope, ...position });
      names[scope] = rows.find(({ playerId }) => playerId === mover.playerId)?.displayName;
    }
    return names;
  }

  await withLeague(mode, [aStanding({ ...mover, ...position, rating: 3000 })], async () => {
    expect(Object.values(await namesByScope())).toEqual(SCOPES.map(() => mover.displayName));
    await mover.call('updateProfile', { displayName, ...ACROSS_THE_LINE });
    const wider = { national: displayName, global: displayName };
    expect(await namesByScope()).toEqual({ local: displayName, ...wider });
    await mover.call('updateProfile', { shareLocation: false });
    expect(await namesByScope()).toEqual(wider);
  });
});

test('rows and ranks come from one moment, while ratings move', async () => {
  const climbers = levelPlayers(BOARD_PAGE_SIZE, { rating: 900 });
  const league = [aStanding(viewer), ...climbers];
  let isReading = true;
  async function swingRatings() {
    for (let rating = 1100; isReading; rating = 2000 - rating) {
      const batch = db().batch();
      for (const climber of climbers) batch.set(...ratingDocument(mode, { ...climber, rating }));
      await batch.commit();
    }
  }
  async function readPages() {
    const pages = [];
    while (pages.length < 15) pages.push(await board({ scope: 'state' }));
    return pages;
  }

  const [pages] = await withLeague(mode, league, () =>
    Promise.all([readPages().finally(() => (isReading = false)), swingRatings()]),
  );
  for (const { rows, me } of pages) expect(me.rank).toBe(rows[0].rating === 1100 ? 26 : 1);
});

test('a player has no rank or neighbours before their fifth game', async () => {
  const { playerId, displayName } = viewer;
  expect(await board({ scope: 'state' })).toEqual({
    rows: [],
    me: { rank: null, playerId, displayName, rating: 1000, wins: 0, losses: 0 },
    nextCursor: null,
    region: 'Missouri',
  });

  const fourGames = { rating: 1060, wins: 4, losses: 0 };
  await withLeague(mode, [aStanding({ ...viewer, ...fourGames }), ...levelPlayers(1)], async () => {
    const around = await board({ scope: 'state', aroundMe: true });
    expect(around).toMatchObject({ rows: [], me: { rank: null, ...fourGames } });
    expect(await viewer.call('getRank', { playerId, mode })).toMatchObject({ rank: null });
  });
});

test('a cursor still leads to exact ranks after its player has left the board', async () => {
  const stayers = [...levelPlayers(2, { rating: 1300 }), ...levelPlayers(2, { rating: 1100 })];
  const { rows } = await withLeague(mode, stayers, async () => {
    const leavers = levelPlayers(BOARD_PAGE_SIZE - 2, { rating: 1200 });
    const { nextCursor } = await withLeague(mode, leavers, () => board({ scope: 'state' }));
    return board({ scope: 'state', cursor: nextCursor });
  });
  expect(rows.map(({ rank }) => rank)).toEqual([3, 3]);
});

test('a full last page offers no further one', async () => {
  const pages = await withLeague(mode, levelPlayers(BOARD_PAGE_SIZE), () =>
    allPages({ scope: 'state' }),
  );
  expect(pages).toHaveLength(1);
});

describe('refuses', () => {
  test('a cursor that was altered, or is from another board', async () => {
    const request = { scope: 'local', lat: 39.1, lng: -94.6 };
    const neighbour = await newPlayer(ACROSS_THE_LINE);
    const { nextCursor: cursor } = await withLeague(mode, levelPlayers(BOARD_PAGE_SIZE + 1), () =>
      board(request),
    );
    const refused = refusal('invalid-argument', 'wrong-board-cursor', { field: 'cursor' });

    await expect(board({ ...request, cursor })).resolves.toMatchObject({ rows: [] });
    await expect(board({ ...request, cursor }, neighbour)).rejects.toMatchObject(refused);
    for (const change of [
      { cursor: 'page-2' },
      { cursor: `9${cursor}` },
      { cursor: cursor.slice(0, -1) },
      { mode: '1v1' },
      { scope: 'state' },
      { lat: 39.11 },
      { aroundMe: true },
    ]) {
      await expect(board({ ...request, cursor, ...change })).rejects.toMatchObject(refused);
    }
  });

  test.each([
    [{ mode: '6v6' }, 'mode'],
    [{ scope: 'city' }, 'scope'],
    [{ lat: 39.1 }, 'lng'],
    [{ lat: '39.1', lng: 0 }, 'lat'],
    [{ lat: 0, lng: -181 }, 'lng'],
    [{ cursor: 25 }, 'cursor'],
  ])('%j', async (request, field) => {
    await expect(board({ scope: 'local', ...request })).rejects.toMatchObject(
      refusal('invalid-argument', 'invalid-field', { field }),
    );
  });

  test('anyone who is not a player', async () => {
    await expect(board({ scope: 'global' }, connect())).rejects.toMatchObject(
      refusal('unauthenticated', 'signed-out'),
    );
    await expect(board({ scope: 'global' }, await newUser())).rejects.toMatchObject(
      refusal('permission-denied', 'no-profile'),
    );
  });
});
