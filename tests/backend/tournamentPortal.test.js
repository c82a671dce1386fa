import { MAX_HOSTED } from '../../functions/domain/tournaments.js';
import { auth } from '../../functions/lib/admin.js';
import { accountRef } from '../../functions/players/refs.js';
import { ACTIONS } from '../../functions/portal/actions.js';
import { colors, glow, radius, size, space } from '../../src/theme/tokens.js';
import { stored } from '../support/backend.js';
import { newPlayer, newUser, uniqueName } from '../support/players.js';
import {
  hostTournament,
  openPortal,
  portalUrl,
  portalWith,
  tournamentForm,
} from '../support/tournaments.js';

let portal, cup, otherHost, deletedHost;

beforeAll(async () => {
  portal = await openPortal(await newPlayer());
  cup = await hostTournament(portal);
  otherHost = await openPortal(await newPlayer());
  const leaver = await newPlayer();
  deletedHost = await openPortal(leaver);
  await accountRef(leaver.authId).delete();
});

const signIn = async (user) =>
  portalWith().post('session', { idToken: await user.auth.currentUser.getIdToken() });

describe('a session', () => {
  test('makes its player a host, with a cookie that scripts and other sites cannot use', async () => {
    const player = await newPlayer();
    const { setCookie } = await signIn(player);
    await signIn(player);
    expect(setCookie).toMatch(/; Max-Age=172800; HttpOnly; SameSite=Lax$/);
    expect(await stored(`players/${player.playerId}`)).toMatchObject({ roles: ['host'] });
  });

  test('needs a good token and a profile', async () => {
    expect(await portal.post('session', { idToken: 'stale' })).toMatchObject({
      status: 401,
      message: expect.stringContaining('tap Host a Tournament'),
      setCookie: expect.stringContaining('Max-Age=0'),
    });
    expect(await signIn(await newUser())).toMatchObject({ status: 403, reason: 'no-profile' });
    for (const idToken of [undefined, 7, 'x'.repeat(5000)]) {
      expect(await portalWith().post('session', { idToken })).toMatchObject({
        status: 400,
        field: 'idToken',
      });
    }
  });

  test('ends when its user is disabled', async () => {
    const player = await newPlayer();
    const session = await openPortal(player);
    await auth().updateUser(player.authId, { disabled: true });
    expect(await session.get('')).toMatchObject({ status: 401 });
    expect(await signIn(player)).toMatchObject({ status: 401 });
  });
});

const match = { matchId: 'match', sides: ['a', 'b'] };
const FORMS = {
  withdraw: { entryId: 'entry' },
  start: {},
  score: { ...match, scoreA: '21', scoreB: '15' },
  walkover: { ...match, walkoverTo: 'a' },
  cancel: {},
};
const formFor = (route) =>
  route === 'create'
    ? tournamentForm({ entryFee: '25' })
    : { tournamentId: cup.tournamentId, ...FORMS[route] };

test('every form of the portal is tried here', () => {
  expect(['create', ...Object.keys(FORMS)]).toEqual(Object.keys(ACTIONS));
});

describe.each(['create', ...Object.keys(FORMS)])('%s', (route) => {
  test('refuses whoever is signed out or deleted', async () => {
    for (const stranger of [portalWith(), portalWith('hostSession=made-up')]) {
      expect(await stranger.post(route, formFor(route))).toMatchObject({
        status: 401,
        reason: 'signed-out',
      });
    }
    expect(await deletedHost.post(route, formFor(route))).toMatchObject({
      status: 403,
      reason: 'no-profile',
    });
  });

  test('names a missing, mistyped or oversized field', async () => {
    for (const field of Object.keys(formFor(route))) {
      for (const value of [undefined, { nested: true }, '9'.repeat(999)]) {
        expect(await portal.post(route, { ...formFor(route), [field]: value })).toMatchObject({
          status: 400,
          field,
          message: expect.stringMatching(/missing|limit|in dollars/),
        });
      }
    }
  });
});

test.each(Object.keys(FORMS))("%s refuses another host's tournament", async (route) => {
  expect(await otherHost.post(route, formFor(route))).toMatchObject({
    status: 403,
    reason: 'not-tournament-host',
  });
});

test('a page that is refused says why', async () => {
  const route = `tournament?id=${cup.tournamentId}`;
  for (const [visitor, path, status, words] of [
    [portalWith(), '', 401, 'This link has expired'],
    [portalWith(), route, 401, 'This link has expired'],
    [deletedHost, '', 403, 'no player profile'],
    [deletedHost, route, 403, 'no player profile'],
    [otherHost, route, 403, 'Only its host'],
    [portal, 'tournament', 400, 'id is missing'],
    [portal, `${route}&id=again`, 400, 'id is missing'],
    [portal, `${route}${'0'.repeat(999)}`, 400, 'id is missing'],
    [portal, 'tournament?id=gone', 404, 'exist'],
    [portal, 'elsewhere', 404, 'no such page'],
  ]) {
    expect(await visitor.get(path)).toEqual({ status, page: expect.stringContaining(words) });
  }
});

test('a plain form, which any site could post, is refused', async () => {
  const body = new URLSearchParams({ tournamentId: cup.tournamentId });
  const response = await fetch(portalUrl('cancel'), {
    method: 'POST',
    headers: { cookie: portal.cookie },
    body,
  });
  expect(response.status).toBe(400);
  expect((await cup.view()).tournament.status).toBe('Open');
});

test.each([
  ['$25', 2500],
  ['25.00', 2500],
  [' 1,000 ', 100_000],
  ['1', 100],
])('a fee typed as %j is %d cents', async (entryFee, entryFeeCents) => {
  const { view } = await hostTournament(portal, { entryFee });
  expect((await view()).tournament).toMatchObject({ entryFeeCents });
});

test.each([
  [{ entryFee: '25,50' }, 'Type the fee in dollars, like 25, 25.50 or 1,000.'],
  [{ entryFee: '1.000' }, 'Type the fee in dollars, like 25, 25.50 or 1,000.'],
  [{ entryFee: '0.99' }, 'A fee is from $1.00 to $1,000.00.'],
  [{ entryFee: '1000.01' }, 'A fee is from $1.00 to $1,000.00.'],
  [{ name: 'x'.repeat(61) }, 'Name is past the limit of 60.'],
  [{ courtName: 'x'.repeat(61) }, 'Court is past the limit of 60.'],
  [{ courtName: '  ' }, "Court is missing or isn't valid."],
  [{ maxTeams: '6' }, "Most teams is missing or isn't valid."],
  [{ startsAt: 0 }, 'Choose a start time between now and two years from now.'],
  [{ startsAt: 1e300 }, 'Choose a start time between now and two years from now.'],
])('a tournament with %j is refused', async (fields, message) => {
  expect(await portal.post('create', tournamentForm(fields))).toMatchObject({
    status: 400,
    message,
  });
});

test('a form sent twice makes one tournament, and a changed one makes another', async () => {
  const form = tournamentForm({ entryFee: '5' });
  const create = async (changes) =>
    (await portal.post('create', { ...form, ...changes })).tournamentId;
  const first = await create();
  expect(await create()).toBe(first);
  expect([undefined, first]).not.toContain(await create({ mode: '2v2' }));
});

test('a host runs a limited number of tournaments at once', async () => {
  for (let count = 0; count < MAX_HOSTED; count += 1) await hostTournament(otherHost);
  expect(await otherHost.post('create', tournamentForm())).toMatchObject({
    reason: 'too-many-tournaments',
    limit: MAX_HOSTED,
  });
});

test('names stay text on every page', async () => {
  const named = await hostTournament(portal, { name: '<i>Cup</i>', courtName: '"><i>' });
  for (const start of ['"><i>', "'<i>{{x}}"]) {
    await named.enter([await newPlayer({ displayName: uniqueName(start) })]);
  }
  const route = `tournament?id=${named.tournamentId}`;
  const pages = [await portal.get(''), await portal.get(route)];
  await named.post('start');

  for (const { page } of [...pages, await portal.get(route)]) {
    expect(page).toContain('&lt;i&gt;Cup');
    expect(page).not.toContain('<i>');
  }
});

test("the portal's theme is the app's", async () => {
  const theme = { colors, glow, radius, size, space };
  const variables = [
    ...(await portal.get('theme.css')).page.matchAll(/--(\w+)-(\w+): (.+?)(?:px)?;/g),
  ];
  expect(variables.length).toBeGreaterThan(0);
  for (const [, group, name, value] of variables) {
    expect(value).toBe(String(theme[group][name]).toLowerCase());
  }
});
