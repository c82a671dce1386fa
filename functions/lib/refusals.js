import { HttpsError } from 'firebase-functions/https';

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
