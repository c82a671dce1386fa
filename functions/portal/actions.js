import { z } from 'zod';
import { SCORE } from '../domain/games.js';
import { MAX_LENGTH } from '../domain/limits.js';
import { FEE_CENTS, parseDollars } from '../domain/money.js';
import { BRACKET_SIZES, ENTRY_TYPES, isCash } from '../domain/tournaments.js';
import { invalid } from '../lib/refusals.js';
import { id, line, mode } from '../lib/schemas.js';
import {
  cancelTournament,
  createTournament,
  enterResult,
  startTournament,
  withdrawEntry,
} from '../tournaments/hosting.js';

const typed = z.string().max(MAX_LENGTH.label);

const typedNumber = typed
  .transform((text) => text.normalize('NFKC').trim())
  .pipe(z.string().regex(/^\d+$/))
  .transform(Number);

const score = typedNumber.pipe(z.number().max(SCORE.max));

const match = {
  tournamentId: id,
  matchId: id,
  sides: z.tuple([id, id]),
  confirmed: z.boolean().nullish(),
};

function readFee(text) {
  const cents = parseDollars(text);
  if (cents === null) throw invalid('fee-unclear', { field: 'entryFee' });
  if (cents < FEE_CENTS.min || cents > FEE_CENTS.max) {
    throw invalid('fee-out-of-range', { field: 'entryFee', ...FEE_CENTS });
  }
  return cents;
}

/** What each form posts, and what that does. `run(hostId, input)` resolves to the tournament's id. */
export const ACTIONS = {
  create: {
    fields: {
      name: line(MAX_LENGTH.label),
      courtName: line(MAX_LENGTH.label),
      startsAt: z.number(),
      mode,
      maxTeams: typedNumber.pipe(z.literal(BRACKET_SIZES)),
      entryType: z.enum(ENTRY_TYPES),
      entryFee: typed.default(''),
    },
    run: (hostId, { entryFee, ...details }) =>
      createTournament(hostId, {
        ...details,
        entryFeeCents: isCash(details) ? readFee(entryFee) : 0,
      }),
  },
  withdraw: { fields: { tournamentId: id, entryId: id }, run: withdrawEntry },
  start: { fields: { tournamentId: id }, run: startTournament },
  score: { fields: { ...match, scoreA: score, scoreB: score }, run: enterResult },
  walkover: { fields: { ...match, walkoverTo: id }, run: enterResult },
  cancel: { fields: { tournamentId: id }, run: cancelTournament },
};
