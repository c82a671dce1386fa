import { joinPages } from './pages.js';

const page = (readAt, ...rows) => ({
  readAt,
  rows: rows.map(([rank, playerId]) => ({ rank, playerId })),
});

test('a player who dropped a page between two reads is listed once, in their new place', () => {
  const board = joinPages({ pages: [page(10, [1, 'a'], [2, 'b']), page(20, [2, 'c'], [3, 'a'])] });
  expect(board).toEqual(page(10, [2, 'b'], [2, 'c'], [3, 'a']));
});
