import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { Refusal } from '../domain/refusal.js';

// The app words a refusal from its `reason`, and fills that sentence in from the other details.
const refusal = (code) => (reason, details) => new HttpsError(code, reason, { ...details, reason });

export const invalid = refusal('invalid-argument');
export const unauthenticated = refusal('unauthenticated');
export const denied = refusal('permission-denied');
export const notFound = refusal('not-found');
export const taken = refusal('already-exists');
export const notNow = refusal('failed-precondition');
export const overLimit = refusal('resource-exhausted');
export const busy = refusal('unavailable');

const KINDS = { invalid, denied, notFound, notNow, busy };
const { ABORTED, DEADLINE_EXCEEDED, RESOURCE_EXHAUSTED, UNAVAILABLE } = GrpcStatus;
const PASSING_TROUBLE = [ABORTED, DEADLINE_EXCEEDED, RESOURCE_EXHAUSTED, UNAVAILABLE];

/** The refusal for a broken rule of the domain or a database under strain. Any other error stays. */
export function asRefusal(error) {
  if (error instanceof Refusal) return KINDS[error.kind](error.reason, error.details);
  return PASSING_TROUBLE.includes(error.code) ? busy('busy') : error;
}
