export const MEDIA_LIMIT = { seconds: 60, megabytes: 100 };
export const MEGABYTE = 2 ** 20;
export const REPORTS_TO_HIDE = 3;

/** Why a picked file can't be posted, or null if it can. */
export function mediaProblem({ type, bytes, seconds }) {
  if (bytes > MEDIA_LIMIT.megabytes * MEGABYTE) return 'media-too-large';
  if (type !== 'video') return null;
  if (!Number.isFinite(seconds) || seconds <= 0) return 'media-unreadable';
  // A camera that stops at the limit runs a few frames over.
  return Math.round(seconds) > MEDIA_LIMIT.seconds ? 'media-too-long' : null;
}
