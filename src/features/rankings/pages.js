/**
 * A board's pages as one. They are read at different times, so a player who has just dropped down
 * can be on two: the later is right. The whole is as old as its first page.
 */
export function joinPages({ pages }) {
  const rows = pages.flatMap((page) => page.rows);
  const latest = new Map(rows.map((row) => [row.playerId, row]));
  return {
    ...pages[0],
    rows: rows.filter((row) => latest.get(row.playerId) === row),
    me: pages.at(-1).me,
  };
}
