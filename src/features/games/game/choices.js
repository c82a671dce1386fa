import { isTurnOf, seenBy, statusAt } from '../sides.js';

const FIXABLE = ['unknown-player', 'blocked', 'daily-limit'];

const whereTrue = (conditions) => Object.keys(conditions).filter((name) => conditions[name]);

/** What a player can do about a game: the `main` thing, `more` things, and whether to `rate`. */
export function choicesOf(me, game, now) {
  if (!seenBy(game, me).played) return { more: [] };

  const { unsent } = game;
  const status = statusAt(game, now);
  const isAnswering = unsent && unsent.decision !== 'log';
  const isOpen = status === 'Pending' && !isAnswering && !unsent?.refusal;
  const isMyLatest = game.submittedBy === me && !game.correctedBy;
  // A tournament's results are its host's to change.
  const canChange = isMyLatest && !game.tournamentMatchId;

  const [main] = whereTrue({
    refused: unsent?.refusal,
    sending: isAnswering,
    answer: isTurnOf(me, game, now),
    correct: canChange && (status === 'Disputed' || FIXABLE.includes(game.cancelDetail)),
    resend: isMyLatest && status === 'Expired',
    playOn: true,
  });
  const more = whereTrue({
    correction: game.correctedBy,
    original: game.correctionOf,
    remind: isOpen && !game.isQueued && game.teamA.includes(me),
    correct: canChange && isOpen,
    rematch: main !== 'playOn',
    nextGame: main !== 'playOn',
    withdraw: canChange && isOpen,
    report: !game.isQueued,
  });
  return { main, more, rate: status === 'Verified' };
}
