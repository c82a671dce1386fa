import { isDeepStrictEqual } from 'node:util';
import {
  expectedChange,
  expectedHistory,
  expectedPairs,
  expectedRecord,
  expectedStart,
} from '../domain/audit.js';
import { boardFields, standingFields } from '../domain/board.js';
import { playersOf } from '../domain/games.js';
import { MODES } from '../domain/modes.js';
import { db } from '../lib/admin.js';
import { collection, dataOf, pagesOf } from '../lib/firestore.js';
import { modeRatingRef, playerRef } from '../players/refs.js';
import { changeRef, historyRef, ownedBy, pairsOf } from './refs.js';

const show = (value) => JSON.stringify(value) ?? 'missing';
const keysOf = (...objects) => Object.keys(Object.assign({}, ...objects));

const compare = (path, stored, expected, fields = Object.keys(expected)) =>
  fields
    .filter((field) => !isDeepStrictEqual(stored?.[field], expected?.[field]))
    .map(
      (field) =>
        `${path}: ${field} is ${show(stored?.[field])}, expected ${show(expected?.[field])}`,
    );

/** Compares two sets of documents, by key, in both directions. */
const compareSets = (pathOf, stored, expected) =>
  keysOf(stored, expected).flatMap((key) =>
    compare(pathOf(key), stored[key], expected[key], keysOf(stored[key], expected[key])),
  );

async function readAll(query) {
  const rows = [];
  for await (const page of pagesOf(query)) rows.push(...page.map(dataOf));
  return rows;
}

/** A player's Verified games by id, each with the `lineup` of changes that it made. */
async function readVerifiedGames(playerId) {
  const games = new Map();
  for (const team of ['teamA', 'teamB']) {
    const played = collection('games').where(team, 'array-contains', playerId);
    for await (const page of pagesOf(played.where('status', '==', 'Verified'))) {
      const refs = page.map(dataOf).flatMap((game) => {
        games.set(game.id, { ...game, lineup: [] });
        return playersOf(game).map((id) => changeRef({ gameId: game.id, playerId: id }));
      });
      const changes = (await db().getAll(...refs)).map(dataOf).filter(Boolean);
      for (const change of changes) games.get(change.gameId)?.lineup.push(change);
    }
  }
  return games;
}

function auditChanges(playerId, changes, games) {
  const unrated = [...games.values()]
    .filter(({ lineup }) => !lineup.some((change) => change.playerId === playerId))
    .map(({ id }) => `games/${id}: is Verified, but did not rate ${playerId}`);
  const wrong = changes.flatMap((change) => {
    const [path, game] = [`ratingChanges/${change.id}`, games.get(change.gameId)];
    if (!game) return `${path}: has no Verified game`;
    return compare(path, change, expectedChange(change, game, game.lineup));
  });
  return [...unrated, ...wrong];
}

function auditModeRating(player, snapshot, changes) {
  if (!snapshot.exists) return changes.length > 0 ? [`${snapshot.ref.path}: is missing`] : [];
  const [stored, record] = [snapshot.data(), expectedRecord(changes)];
  const expected = { ...record, ...standingFields(record), ...boardFields(player) };
  return [
    ...compare(snapshot.ref.path, stored, expected),
    ...changes.flatMap((change, index) =>
      compare(`ratingChanges/${change.id}`, change, expectedStart(changes, index, stored)),
    ),
  ];
}

function auditPairs(playerId, pairs, games) {
  const countsOf = (pair) =>
    MODES.flatMap((mode) =>
      Object.entries(pair[mode] ?? {}).map(([ending, count]) => [`${mode}.${ending}`, count]),
    ).filter(([, count]) => count !== 0);
  const stored = pairs.map((pair) => [pair.id, Object.fromEntries(countsOf(pair))]);
  const lineups = [...games.values()].map(({ lineup }) => lineup);
  return compareSets(
    (id) => `pairRecords/${id}`,
    Object.fromEntries(stored),
    expectedPairs(playerId, lineups),
  );
}

/** The differences in one player's changes, ratings, stats, history and pair records. */
export async function auditPlayer(playerId) {
  const [[player, ...modeRatings], games, storedChanges, history, pairs] = await Promise.all([
    db().getAll(playerRef(playerId), ...MODES.map((mode) => modeRatingRef(playerId, mode))),
    readVerifiedGames(playerId),
    readAll(ownedBy(playerId, 'ratingChanges')),
    readAll(ownedBy(playerId, 'ratingHistory')),
    readAll(pairsOf(playerId)),
  ]);
  const changes = storedChanges
    .map((change) => ({ ...change, playedAt: change.playedAt?.toMillis() }))
    .sort((a, b) => a.sequence - b.sequence);

  const auditMode = (mode, index) => {
    const inMode = (rows) => rows.filter((row) => row.mode === mode);
    const pages = Object.fromEntries(inMode(history).map(({ page, lines }) => [page, lines]));
    const pathOf = (page) => historyRef({ playerId, mode, page }).path;
    const shown = inMode(changes).length > 0 ? modeRatings[index].get('rating') : undefined;
    return [
      ...auditModeRating(player.data(), modeRatings[index], inMode(changes)),
      ...compare(player.ref.path, player.get('ratings'), { [mode]: shown }),
      ...compareSets(pathOf, pages, expectedHistory(inMode(changes))),
    ];
  };
  return [
    ...auditChanges(playerId, changes, games),
    ...MODES.flatMap(auditMode),
    ...auditPairs(playerId, pairs, games),
  ];
}

async function findOwnerless(modeRatings) {
  const owners = await db().getAll(...modeRatings.map(({ id }) => playerRef(id.split('_')[0])));
  return modeRatings
    .filter((_, index) => !owners[index].exists)
    .map(({ ref }) => `${ref.path}: has no player`);
}

/** Every difference, as a sentence. It takes no locks, so a game approved meanwhile can be one. */
export async function auditRatings() {
  const differences = [];
  for await (const page of pagesOf(collection('players').select())) {
    for (const { id } of page) differences.push(...(await auditPlayer(id)));
  }
  for await (const page of pagesOf(collection('modeRatings').select())) {
    differences.push(...(await findOwnerless(page)));
  }
  return differences;
}
