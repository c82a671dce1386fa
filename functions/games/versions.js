// A game and its corrections, theirs included, are versions of one result. The original lists the
// others in `correctionIds`, so every version's transaction meets on that one document.
import { FieldValue } from 'firebase-admin/firestore';
import { MAX_CORRECTIONS, resultKey } from '../domain/games.js';
import { gameRef, readGame, readGames } from './refs.js';

// The client writes `correctionOf`. Requiring an older game also rules out a loop.
const mayCorrect = (game, earlier) =>
  earlier?.submittedBy === game.submittedBy && earlier.createdAt < game.createdAt;

/** The game, the one that it corrects, and so on, for as long as the links are genuine. */
async function readLineage(reader, game) {
  const lineage = [game];
  while (lineage.at(-1).correctionOf && lineage.length <= MAX_CORRECTIONS + 1) {
    const earlier = await readGame(reader, lineage.at(-1).correctionOf);
    if (!mayCorrect(lineage.at(-1), earlier)) break;
    lineage.push(earlier);
  }
  return lineage;
}

// A captain may send a match's game again as it was, until the host enters another result.
const defiesHost = (game, original) =>
  original.tournamentMatchId && (original.overruled || resultKey(game) !== resultKey(original));

function flawIn(game, original, others) {
  if (others.length > MAX_CORRECTIONS) return 'too-many-corrections';
  return original.correctionOf || defiesHost(game, original) ? 'bad-correction' : null;
}

/**
 * A game's `others` versions, the one of them that is `counted`, any `flaw` in its link to them,
 * and `enlist`, which writes that link on the earlier games.
 */
export async function readVersions(transaction, game) {
  const lineage = await readLineage(transaction, game);
  const [original, ancestors] = [lineage.at(-1), lineage.slice(1)];
  const { correctionIds = [] } = original;
  const unread = correctionIds.filter((gameId) => !lineage.some(({ id }) => id === gameId));
  const others = [...ancestors, ...(await readGames(transaction, unread))];

  return {
    others,
    counted: others.find(({ status, ratedAs }) => status === 'Verified' && ratedAs),
    flaw: flawIn(game, original, others),
    enlist() {
      if (original === game || correctionIds.includes(game.id)) return;
      transaction.update(gameRef(original.id), { correctionIds: FieldValue.arrayUnion(game.id) });
      transaction.update(gameRef(game.correctionOf), { correctedBy: game.id });
    },
  };
}
