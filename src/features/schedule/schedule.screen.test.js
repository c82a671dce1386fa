import { DAY, HOUR } from '@basketball/functions/domain/time.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { ME, renderScreen } from '../../../tests/support/renderScreen.js';
import { aSeries } from '../../../tests/support/series.js';
import { toDateString, toTimeString } from './calendar.js';
import { EditSeriesScreen } from './EditSeriesScreen.js';
import { HostedSeries } from './HostedSeries.js';
import { NewSeriesScreen } from './NewSeriesScreen.js';
import { WeeklyGamesScreen } from './WeeklyGamesScreen.js';
import { UpcomingGames } from './UpcomingGames.js';

const today = startOfDay(Date.now()).getTime();
const gameAt = (startsAt, title) => ({
  ...aSeries(ME.id, { id: title, title }),
  seriesId: 'run',
  startsAt,
  date: toDateString(startsAt),
  localTime: toTimeString(startsAt),
});
const [PAST, COMING] = [
  gameAt(today, 'Midnight run'),
  gameAt(today + 2 * DAY + 9 * HOUR, 'Early run'),
];
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('the week narrows to one day, and only a coming game can be cancelled', async () => {
  await renderScreen(WeeklyGamesScreen, {
    cached: [
      [
        ['occurrences', today],
        [PAST, COMING],
      ],
    ],
  });
  press(/Midnight run/);
  expect(screen.getByText('Edit series')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel this game')).toBeNull();
  press('Close');

  fireEvent.press(screen.getByRole('checkbox', { name: format(COMING.startsAt, 'EEEE') }));
  expect(screen.queryByText('Midnight run')).toBeNull();
  press(/Early run/);
  expect(screen.getByText('Cancel this game')).toBeOnTheScreen();
});

test('upcoming games leave out one that has started since they were cached', async () => {
  await renderScreen(UpcomingGames, { cached: [[['upcomingOccurrences'], [PAST, COMING]]] });
  expect(screen.getByRole('button')).toHaveTextContent(/Early run/);
});

test("a profile says when its player's series repeat", async () => {
  const series = aSeries(ME.id, { id: 'run', weekdays: [0, 1], timeZone: 'America/New_York' });
  await renderScreen(() => <HostedSeries playerId={ME.id} />, {
    cached: [[['hostedSeries', ME.id], [series]]],
  });
  expect(screen.getByText('Mon, Sun at 6:00 PM New York time')).toBeOnTheScreen();
});

test('a new series says what it lacks', async () => {
  await renderScreen(NewSeriesScreen);
  fireEvent.changeText(screen.getByLabelText('Title'), 'x'.repeat(61));
  fireEvent.changeText(screen.getByLabelText('Court'), ' \u200b ');
  press('Save');
  expect(await screen.findByText('Keep this to 60 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Say where you play.')).toBeOnTheScreen();
  expect(screen.getByText('Pick at least one weekday.')).toBeOnTheScreen();
});

const editing = (series) => ({
  params: { seriesId: 'run' },
  cached: [[['series', 'run'], series]],
});

test('an edit that cannot be saved says so, and keeps what was typed', async () => {
  await renderScreen(EditSeriesScreen, editing(aSeries(ME.id, { id: 'run' })));
  fireEvent.changeText(screen.getByLabelText('Title'), 'Late run');
  press('Save');
  expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Late run');
});

test("a link to another host's series gives no form", async () => {
  await renderScreen(EditSeriesScreen, editing(aSeries('rival')));
  expect(screen.getByText(/isn't yours/)).toBeOnTheScreen();
});
