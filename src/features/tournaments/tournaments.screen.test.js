import { drawBracket } from '@basketball/functions/domain/bracket.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { ME, aPlayer, renderScreen } from '../../../tests/support/renderScreen.js';
import { WalletScreen } from '../wallet/WalletScreen.js';
import { JoinTournamentScreen } from './JoinTournamentScreen.js';
import { TournamentScreen } from './TournamentScreen.js';
import { TournamentsScreen } from './TournamentsScreen.js';

const players = [aPlayer('ben', 'Ben Ito'), aPlayer('cal', 'Cal Reyes')];
const teams = [...players, ME].map(({ id }) => ({ entryId: `entry-${id}`, captainId: id }));
const CUP = {
  id: 'cup',
  hostId: 'ben',
  name: 'Summer Run',
  courtName: 'Rucker Park',
  startsAt: Date.UTC(2027, 5, 5),
  mode: '2v2',
  status: 'Open',
  entryType: 'cash',
  entryFeeCents: 2500,
  prizeCents: 7500,
  maxTeams: 8,
  teams,
  playerIds: [],
};
const MY_ENTRY = { id: 'entry-me', captainId: ME.id, playerIds: [ME.id], paid: true };
const OFFLINE_NOTICE = 'Joining, paying and claiming need a connection.';

const show = (component, fields, ...cached) =>
  renderScreen(component, {
    params: { tournamentId: 'cup' },
    players,
    cached: [[['tournament', 'cup'], { ...CUP, ...fields }], ...cached],
  });

test('the list shows the fee and the pool, and opens a tournament', async () => {
  const list = { pages: [{ rows: [CUP] }], pageParams: [null] };
  const navigations = await show(TournamentsScreen, {}, [['tournaments', 'Open', 'all'], list]);
  expect(screen.getByText('$25.00')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('$75.00'));
  expect(navigations).toMatchObject([{ name: 'Tournament', params: { tournamentId: 'cup' } }]);
});

test.each([
  ['Join', TournamentScreen],
  ['Pay $25.00', JoinTournamentScreen],
])('%s is off without a connection, and says so', async (name, component) => {
  await show(component);
  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
});

test('a short-handed captain is asked to fill the team', async () => {
  await show(TournamentScreen, {}, [['tournamentEntry', 'cup', ME.id], [MY_ENTRY]]);
  expect(screen.getByText(/short-handed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a teammate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
});

test('a live bracket shows the round being played', async () => {
  const [bye, match] = drawBracket(teams.map(({ entryId }) => entryId));
  const played = { ...match, winnerEntryId: 'entry-me', decidedBy: 'score', scoreA: 9, scoreB: 11 };
  await show(
    TournamentScreen,
    { status: 'Live', currentRound: 1 },
    [
      ['tournamentRound', 'cup', 1],
      [bye, played],
    ],
    [['tournamentEntry', 'cup', ME.id], [MY_ENTRY]],
  );
  expect(screen.getByRole('tab', { name: 'Semis' })).toBeSelected();
  for (const words of ["Ben Ito's team", 'Bye', 'You · Won', '11']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

test('the Wallet shows why a payout came back, and no claim is made offline', async () => {
  const prize = { source: 'prize', tournamentName: 'Summer Run', amountCents: 5000, createdAt: 0 };
  const payouts = [
    { ...prize, id: 'a', status: 'Available', problem: 'account-closed' },
    { ...prize, id: 'b', status: 'Processing' },
  ];
  await show(WalletScreen, {}, [['payouts'], payouts]);
  expect(screen.getByText(/The bank account is closed/)).toBeOnTheScreen();
  expect(screen.getByText('Processing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Claim Prize' })).toBeDisabled();
  expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
});
