import { withRanks } from '../domain/board.js';
import { countAll } from '../lib/moment.js';
import { boardQueries } from './scopes.js';

const ROW_FIELDS = ['playerId', 'displayName', 'rating', 'wins', 'losses', 'sortKey'];

// The id gives level players a fixed order, so that paging neither skips nor repeats one.
const ordered = (query, direction) =>
  query.orderBy('sortKey', direction).orderBy('playerId', direction);
const bestFirst = (a, b) => b.sortKey - a.sortKey || (a.playerId < b.playerId ? 1 : -1);

/** Reads one board at one `moment`. A `mark` is a place on it: `{ sortKey, playerId }`. */
export function openBoard(moment, selection) {
  const queries = boardQueries(selection);

  async function walk(direction, mark, limit) {
    const answers = await Promise.all(
      queries.map((query) => {
        const rows = ordered(query, direction)
          .select(...ROW_FIELDS)
          .limit(limit);
        return moment.get(mark ? rows.startAfter(mark.sortKey, mark.playerId) : rows);
      }),
    );
    return answers.flatMap(({ docs }) => docs.map((row) => row.data())).sort(bestFirst);
  }

  const count = (narrow) =>
    countAll(
      moment,
      queries.map((query) => narrow(ordered(query, 'desc'))),
    );
  const countAhead = ({ sortKey }) => count((all) => all.endBefore(sortKey));
  const countLevel = ({ sortKey }) => count((all) => all.startAt(sortKey).endAt(sortKey));

  /** Consecutive `known` rows and the `limit` after them, ranked. With none, it starts at the top. */
  async function extend(known, limit) {
    const [first] = known;
    const [next, ahead, level] = await Promise.all([
      walk('desc', known.at(-1), limit),
      first && countAhead(first),
      first && countLevel(first),
    ]);
    return withRanks([...known, ...next.slice(0, limit)], { ahead, level });
  }

  return {
    size: () => count((all) => all),
    rankOf: async (mark) => 1 + (await countAhead(mark)),
    top: (limit) => extend([], limit),
    below: async (mark, limit) => (await extend([mark], limit)).slice(1),
    async around(mark, eachSide) {
      const above = await walk('asc', mark, eachSide);
      return extend(above.slice(-eachSide), 1 + eachSide);
    },
  };
}
