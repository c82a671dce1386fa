import { HOUR } from '@basketball/functions/domain/time.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { ME, renderScreen } from '../../../tests/support/renderScreen.js';
import { RankingsScreen } from './RankingsScreen.js';

const row = (rank, playerId, fields) => ({
  rank,
  playerId,
  displayName: playerId,
  rating: 1100,
  wins: 7,
  losses: 2,
  ...fields,
});
const page = (fields) => ({
  rows: [],
  me: row(1204, ME.id),
  region: 'Austin',
  centre: null,
  nextCursor: null,
  readAt: Date.now() - 3 * HOUR,
  ...fields,
});
const localBoard = (...pages) => [
  ['directory', 'board', '1v1', 'local'],
  { pages, pageParams: pages.map(() => null) },
];
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a cached board opens at its first page, with its age', async () => {
  const navigations = await renderScreen(RankingsScreen, {
    cached: [localBoard(page({ rows: [row(1, 'Noel')] }), page({ rows: [row(26, 'Ari')] }))],
  });
  expect(screen.getByText('Last updated 3 hours ago')).toBeOnTheScreen();
  expect(screen.queryByText('Ari')).toBeNull();

  press('Rank 1, Noel, rating 1100, won 7, lost 2');
  expect(navigations).toMatchObject([{ name: 'Profile', params: { playerId: 'Noel' } }]);
});

test('the pinned row opens the players around you', async () => {
  const neighbours = [
    ['directory', 'neighbours', '1v1', 'local'],
    page({ rows: [row(1203, 'Ari')] }),
  ];
  await renderScreen(RankingsScreen, { cached: [localBoard(page()), neighbours] });
  press(/^You, rank 1,204/);
  expect(await screen.findByText('Ari')).toBeOnTheScreen();
});

test.each([
  [0, '5 more games to be ranked'],
  [4, '1 more game to be ranked'],
])('after %i games, the pinned row says "%s"', async (wins, words) => {
  const navigations = await renderScreen(RankingsScreen, {
    cached: [localBoard(page({ me: row(null, ME.id, { wins, losses: 0 }) }))],
  });
  expect(screen.getByText('No ranked players here yet.')).toBeOnTheScreen();
  fireEvent.press(screen.getByText(words));
  expect(navigations).toMatchObject([{ name: 'LogGame' }]);
});

test('a board that was never loaded is not taken for an empty one', async () => {
  await renderScreen(RankingsScreen, { cached: [localBoard(page())] });
  fireEvent.press(screen.getByRole('tab', { name: '3v3' }));
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('No ranked players here yet.')).toBeNull();
});
