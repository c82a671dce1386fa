import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { MAX_LENGTH } from '../domain/limits.js';
import { cleanLine } from '../domain/text.js';
import { invalid } from '../lib/refusals.js';

export const reason = z
  .string()
  .transform(cleanLine)
  .pipe(z.string().max(MAX_LENGTH.reason))
  .nullish();

/** What a player says about a game. Only the game's players and the moderator can read it. */
export function newNote(kind, authorId, fields) {
  if (!fields.reason) throw invalid('reason-needed', { field: 'reason' });
  return { ...fields, kind, authorId, createdAt: FieldValue.serverTimestamp() };
}
