import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { MAX_LENGTH } from '../../functions/domain/limits.js';
import { KEY_CAPACITY } from '../../functions/domain/search/keys.js';
import { auth, db } from '../../functions/lib/admin.js';
import { createProfile } from '../../functions/players/createProfile.js';
import { erasePlayer } from '../../functions/players/erase.js';
import { storedIndex } from '../../functions/search/nameIndex.js';
import { refusal } from '../support/backend.js';
import { aStranger, plantCrowd } from '../support/crowd.js';
import { callAs } from '../support/games.js';
import { AUSTIN, newPlayer, newUser } from '../support/players.js';
import { block } from '../support/social.js';
import { rareWord, unblock } from '../support/ties.js';

let searcher;
beforeAll(async () => {
  searcher = await newPlayer({ displayName: rareWord() });
});

async function namesFound(query, by = searcher, cursor = null) {
  const { players, nextCursor } = await by.call('searchPlayers', { query, cursor });
  const rest = nextCursor ? await namesFound(query, by, nextCursor) : [];
  return [...players.map(({ displayName }) => displayName), ...rest];
}

const listedWith = async (word) =>
  (await storedIndex(searcher.playerId).lookUp([`gram ${word.slice(1, 6)}`])).entries;

test('a player is found once their profile exists, with a card that keeps their position back', async () => {
  const word = rareWord();
  const { playerId } = await newPlayer({
    displayName: `Noël ${word}`,
    position: { lat: -61, lng: 7 },
  });
  await db().doc(`players/${playerId}`).update({ 'ratings.3v3': 1016, photoUrl: 'memory://a' });

  const card = {
    playerId,
    displayName: `Noël ${word}`,
    ...AUSTIN,
    photoUrl: 'memory://a',
    bestRating: { mode: '3v3', rating: 1016 },
  };
  for (const query of [` ${word.toUpperCase()}  NOEL`, word.slice(2), `neol ${word}`]) {
    expect(await searcher.call('searchPlayers', { query })).toEqual({
      players: [card],
      nextCursor: null,
    });
  }
});

test('odd queries get an answer, and bad ones a refusal', async () => {
  const longest = '語'.repeat(MAX_LENGTH.query);
  for (const query of ['/', '..', '%', '   ', '', '🏀', '\ud83c', longest]) {
    expect(await namesFound(query)).toEqual([]);
  }
  await expect(searcher.call('searchPlayers', { query: '__x__' })).resolves.toHaveProperty(
    'players',
  );

  await expect(namesFound(`${longest}x`)).rejects.toMatchObject(
    refusal('invalid-argument', 'over-limit', { limit: MAX_LENGTH.query }),
  );
  await expect(namesFound('a', searcher, 'page/2')).rejects.toMatchObject(
    refusal('invalid-argument', 'invalid-field', { field: 'cursor' }),
  );
});

test('keys stop at their capacity, and paging still reaches every namesake', async () => {
  const word = rareWord();
  const names = [...Array.from({ length: KEY_CAPACITY + 20 }, (_, n) => `${word} ${n}`), word];
  await plantCrowd(names.map(aStranger));

  expect(await listedWith(word)).toHaveLength(KEY_CAPACITY);
  const found = await namesFound(word);
  expect(found[0]).toBe(word);
  expect(found.sort()).toEqual(names.sort());
});

test('namesakes who join at once are all found', async () => {
  const word = rareWord();
  const names = ['Ann', 'Bo', 'Cy', 'Di', 'Ed'].map((first) => `${first} ${word}`);
  const users = await Promise.all(names.map(newUser));
  await Promise.all(
    names.map((displayName, at) => callAs(users[at], createProfile, { displayName, ...AUSTIN })),
  );
  expect((await namesFound(word)).sort()).toEqual(names);
});

test('you find neither yourself nor someone who blocked you, who still finds you', async () => {
  const blocker = await newPlayer({ displayName: rareWord() });
  await block(blocker, searcher);
  expect(await namesFound(searcher.displayName)).toEqual([]);
  expect(await namesFound(blocker.displayName)).toEqual([]);
  expect(await namesFound(searcher.displayName, blocker)).toEqual([searcher.displayName]);

  await unblock(blocker, searcher);
  expect(await namesFound(blocker.displayName)).toEqual([blocker.displayName]);
});

test('a rename and a move show at once, and a deletion leaves nothing to find', async () => {
  const [old, word] = [rareWord(), rareWord()];
  const player = await newPlayer({ displayName: `Zoe ${old}`, city: 'Waco' });
  await plantCrowd([aStranger(`Al ${word}`)]);

  await player.call('updateProfile', { displayName: `Zoe ${word}` });
  expect(await namesFound(old)).toEqual([]);
  expect(await namesFound(word)).toEqual([`Al ${word}`, `Zoe ${word}`]);

  await player.call('updateProfile', AUSTIN);
  expect(await namesFound(word)).toEqual([`Zoe ${word}`, `Al ${word}`]);

  await erasePlayer(player.playerId);
  await erasePlayer(player.playerId);
  expect(await namesFound(word)).toEqual([`Al ${word}`]);
  expect(await listedWith(word)).toHaveLength(1);
  await expect(newPlayer({ displayName: `Zoe ${word}` })).resolves.toHaveProperty('playerId');
});

test.each([
  ['has been deleted', (authId) => auth().deleteUser(authId)],
  ['is being deleted', (authId) => db().doc(`deletions/${authId}`).set({ playerId: 'gone' })],
])('a user who %s gets no new profile', async (_, remove) => {
  const user = await newUser();
  await remove(user.authId);
  await expect(
    callAs(user, createProfile, { displayName: rareWord(), ...AUSTIN }),
  ).rejects.toMatchObject({ code: 'unauthenticated', details: { reason: 'signed-out' } });
});

test('the rebuild script follows edits made behind the index, and reports its progress', async () => {
  // A project of its own, so that the work doesn't grow with the other tests' players.
  const projectId = 'demo-rebuild';
  const app = initializeApp({ projectId }, projectId);
  const store = getFirestore(app);
  const rebuild = () =>
    promisify(execFile)('node', ['scripts/rebuildSearchIndex.js', '--project', projectId]);
  const textOf = async (path) =>
    JSON.stringify((await store.collection(path).get()).docs.map((one) => one.data()));
  const [renamed, removed] = ['Old Name', 'Long Gone'].map(aStranger);
  for (const player of [renamed, removed]) await store.doc(`players/${player.id}`).set(player);

  expect((await rebuild()).stdout).toContain('Checked 2 of 2 players');
  expect(await textOf('searchKeys')).toContain('Long Gone');

  await store.doc(`players/${renamed.id}`).update({ displayName: 'New Name' });
  await store.doc(`players/${removed.id}`).delete();
  await rebuild();
  for (const path of ['searchKeys', 'searchNames']) {
    expect(await textOf(path)).toContain('New Name');
    expect(await textOf(path)).not.toMatch(/Old Name|Long Gone/);
  }
  await deleteApp(app);
});
