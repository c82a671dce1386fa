import { whenWritten } from '../lib/triggers.js';
import { notePlayed } from '../search/knownPeople.js';
import { admitGame } from './admit.js';
import { announceStatus } from './announce.js';
import { followEdit } from './moderation.js';
import { gameOf } from './refs.js';
import { isSettled } from './settle.js';
import { recountStars } from './sportsmanship.js';

export const onGameWritten = whenWritten('games/{gameId}', async ({ data, params: { gameId } }) => {
  const [before, after] = [data.before.data(), gameOf(data.after)];

  if (!after) {
    await followEdit(gameId);
    await recountStars(gameId);
  } else if (!isSettled(after)) {
    await followEdit(gameId);
  } else if (!before) {
    await admitGame(gameId);
    await notePlayed(after);
  } else if (after.revision !== before.revision) {
    await announceStatus(after);
    await notePlayed(after);
    // Nobody can have given stars before a game's first outcome.
    if (after.revision > 1) await recountStars(gameId);
  }
});
