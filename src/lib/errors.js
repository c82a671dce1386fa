import i18next from 'i18next';

const UNREACHABLE = [
  'aborted',
  'busy',
  'cancelled',
  'deadline-exceeded',
  // The callable SDK's word for a request that got no reply.
  'internal',
  'network-request-failed',
  'offline',
  'signed-out',
  'timeout',
  'unauthenticated',
  'unavailable',
  'unknown',
];

/** A refusal made on the device, shaped like the server's. */
export const refusal = (reason, details) =>
  Object.assign(new Error(reason), { details: { ...details, reason } });

/** The server's `details.reason`, or else the Firebase code without its product prefix. */
export const reasonOf = (error) => error.details?.reason ?? String(error.code).split('/').pop();

/** Whether the same request could succeed later. */
export const isTransient = (error) => UNREACHABLE.includes(reasonOf(error));

/** Whether the rules turned down a read or a write. */
export const isDenied = (error) => reasonOf(error) === 'permission-denied';

/** The sentence for an error: the first `refusals.<reason>` in any namespace. */
export function describeError(error) {
  const fallback = isTransient(error) ? 'refusals.unreachable' : 'refusals.unexpected';
  return i18next.t([`refusals.${reasonOf(error)}`, fallback], {
    ns: i18next.options.ns,
    replace: error.details ?? {},
  });
}
