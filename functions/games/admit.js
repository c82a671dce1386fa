import { db } from '../lib/admin.js';
import { transact } from '../lib/firestore.js';
import { announceStatus } from './announce.js';
import { findFlaw } from './checks.js';
import { invalidated, replacedBy } from './outcomes.js';
import { readGame } from './refs.js';
import { settle } from './settle.js';
import { readVersions } from './versions.js';

async function cancelOrLink(transaction, gameId) {
  const game = await readGame(transaction, gameId);
  if (!game) return null;
  const [flaw, versions] = await Promise.all([
    findFlaw(transaction, game),
    readVersions(transaction, game),
  ]);
  if (!flaw && !versions.counted) {
    versions.enlist();
    return game;
  }
  if (game.status !== 'Pending') return game;
  return settle(transaction, game, flaw ? invalidated(flaw) : replacedBy(versions.counted.id));
}

/** Checks a new game, links it to the one that it corrects, and tells its players. */
export async function admitGame(gameId) {
  const game = await readGame(db(), gameId);
  if (!game) return;
  // Most games need no write, and so take no lock that a quick approval would wait for.
  const needsWrite = game.correctionOf || (await findFlaw(db(), game));
  const outcome = needsWrite ? await transact((work) => cancelOrLink(work, gameId)) : game;
  if (outcome?.status === 'Pending') await announceStatus(game);
}
