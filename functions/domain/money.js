import { cleanLine } from './text.js';

export const FEE_CENTS = { min: 100, max: 100_000 };

const CURRENCY_MARK = /^(US\$|USD|\$) ?| ?(USD|\$)$/i;
// A separator before exactly three digits groups thousands, and a point before fewer starts cents.
const AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d{0,2}))?$/;

/** Typed dollars as cents. Null unless there is one way to read them: "25,50" and "1.000" have two. */
export function parseDollars(typed) {
  const match = cleanLine(typed).normalize('NFKC').replace(CURRENCY_MARK, '').match(AMOUNT);
  if (!match) return null;
  const [, dollars, cents = ''] = match;
  return Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

/** Equal shares in whole cents. The first shares take what doesn't divide. */
export const splitCents = (cents, count) =>
  Array.from(
    { length: count },
    (_, index) => Math.floor(cents / count) + (index < cents % count ? 1 : 0),
  );

export const totalCents = (records) =>
  records.reduce((sum, { amountCents }) => sum + amountCents, 0);
