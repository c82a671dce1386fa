import { CHART_PAGES, toLine } from '@basketball/functions/domain/history.js';
import { MODES } from '@basketball/functions/domain/modes.js';
import { NEW_RECORD, addResult } from '@basketball/functions/domain/stats.js';
import { DAY } from '@basketball/functions/domain/time.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { RatingCard } from './RatingCard.js';
import { StatsScreen } from './StatsScreen.js';
import { StatsSummary } from './StatsSummary.js';

const results = [16, 15, -19, 14, 0].map((gain, index) => ({
  gameId: `game-${index}`,
  playedAt: Date.now() - (50 - 9 * index) * DAY,
  gain,
  pointsFor: gain < 0 ? 8 : 21,
  pointsAgainst: 10 + index,
  opponentRating: 1000 + gain,
}));

/** The cache of a player whose only games are those, in 3v3. */
function cachedFor(playerId) {
  const lines = Object.fromEntries(results.map((result, index) => [index + 1, toLine(result)]));
  const record = results.reduce(addResult, NEW_RECORD);
  return [
    ...MODES.map((mode) => [['modeRating', playerId, mode], mode === '3v3' ? record : null]),
    [['ratingHistory', playerId, '3v3', CHART_PAGES.stats], [{ lines }]],
    [['directory', 'rank', playerId, '3v3'], { rank: 12, total: 4000 }],
  ];
}

const openStats = (cached) => renderScreen(StatsScreen, { params: { playerId: 'me' }, cached });
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

test('Stats opens on the mode last played, and a record opens its game', async () => {
  const navigations = await openStats(cachedFor('me'));
  expect(screen.getByText('of 4,000 · top 0.3%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Win rate')).toHaveTextContent(/^80%/);
  expect(screen.getByLabelText('Average margin')).toHaveTextContent(/^\+6\.4/);
  expect(screen.getByLabelText('Current streak')).toHaveTextContent(/^2 wins/);
  press('button', /Peak rating/);
  expect(navigations).toMatchObject([{ name: 'Game', params: { gameId: 'game-1' } }]);

  press('tab', /^1v1/);
  expect(screen.getByText('No verified 1v1 games yet')).toBeOnTheScreen();
});

test('the chart follows a touch, its arrows and the chosen period', async () => {
  const navigations = await openStats(cachedFor('me'));
  const chart = screen.getByLabelText('Rating chart: from 1000 to 1026 in 5 games');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 298 } } });
  expect(screen.getByText('+0')).toBeOnTheScreen();

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 190 } });
  expect(screen.getByText(/^Lost 8–12/)).toBeOnTheScreen();
  press('button', 'Earlier game');
  press('button', /Won 21–11/);
  expect(navigations).toMatchObject([{ name: 'Game', params: { gameId: 'game-1' } }]);

  press('tab', 'Month');
  expect(screen.getByText('+14 in 2 games')).toBeOnTheScreen();
  press('tab', 'Week');
  expect(screen.getByText('No games in this period')).toBeOnTheScreen();
});

test('no signal is never taken for having no games', async () => {
  await openStats([]);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('1000')).toBeNull();
});

test("another player's summary has your record against them and beside them", async () => {
  const pair = {
    playerIds: ['ben', 'me'],
    '1v1': { secondWon: 2 },
    '3v3': { firstWon: 1, bothLost: 4 },
  };
  const cached = [...cachedFor('ben'), [['pairRecord', 'ben_me'], pair]];
  await renderScreen(() => <StatsSummary playerId="ben" />, { cached });
  expect(screen.getByLabelText('Against them')).toHaveTextContent(/^2-1.*2-0 in 1v1.*0-1 in 3v3/);
  expect(screen.getByLabelText('Beside them')).toHaveTextContent(/^0-4/);
});

test('the card on Home opens the stats of the mode that it shows', async () => {
  const navigations = await renderScreen(RatingCard, { cached: cachedFor('me') });
  press('button', 'Your stats. 3v3, rating 1026, won 4, lost 1');
  expect(navigations).toMatchObject([{ name: 'Stats', params: { playerId: 'me', mode: '3v3' } }]);
});
