import { DAY } from './time.js';

export const PLANS = [
  { id: 'monthly', months: 1, priceCents: 499 },
  { id: 'yearly', months: 12, priceCents: 3999 },
];

export const UNCHECKED_GRACE = 7 * DAY;

/** Whether a status that the server gave at `checkedAt` still means Pro. */
export const isStillPro = ({ isPro, expiresAt }, checkedAt, now) =>
  isPro && now < expiresAt && now - checkedAt <= UNCHECKED_GRACE;
