import { rateGame } from '@basketball/functions/domain/elo.js';
import { MAX_CORRECTIONS, STATUSES } from '@basketball/functions/domain/games.js';
import { HOUR } from '@basketball/functions/domain/time.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { aPlayer, renderScreen } from '../../../tests/support/renderScreen.js';
import { Button } from '../../components/Button.js';
import { rememberPeople } from '../players/knownPeople.js';
import { GameHistoryScreen } from './GameHistoryScreen.js';
import { GameScreen } from './GameScreen.js';
import { LogGameScreen } from './LogGameScreen.js';
import { OpenGames } from './OpenGames.js';
import { Refusal } from './Refusal.js';

const players = [
  aPlayer('dre', 'Andre Cole'),
  aPlayer('dee', 'Dee Park'),
  aPlayer('sam', 'Sam Ito'),
];

const aGame = (fields) => ({
  id: 'game',
  mode: '1v1',
  submittedBy: 'dre',
  teamA: ['dre'],
  teamB: ['me'],
  scoreA: 15,
  scoreB: 21,
  status: 'Pending',
  playedAt: Date.now() - 2 * HOUR,
  createdAt: Date.now() - 2 * HOUR,
  ...fields,
});

const myGame = (fields) => aGame({ submittedBy: 'me', teamA: ['me'], teamB: ['dre'], ...fields });

const myLists = (lists) =>
  ['toAnswer', 'awaited', 'results'].map((list) => [['games', 'mine', list], lists[list] ?? []]);
const standing = (rating, wins = 0) => ({ rating, wins, losses: 0 });
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const renderGame = (game, ...cached) =>
  renderScreen(GameScreen, {
    params: { gameId: game.id },
    players,
    cached: [[['game', game.id], game], ...cached],
  });

function renderVerified(fields, standings) {
  const game = aGame({ status: 'Verified', verifiedBy: 'me', ...fields });
  const changes = rateGame(game, standings).map((change) => ({
    ...change,
    gamesBefore: standings[change.playerId]?.wins ?? 0,
  }));
  return renderGame(game, [['ratingChanges', game.id], changes]);
}

test('Home shows the time left, drops a game that ran out, and opens one', async () => {
  const toAnswer = [aGame(), aGame({ id: 'late', createdAt: Date.now() - 73 * HOUR })];
  const navigations = await renderScreen(OpenGames, { players, cached: myLists({ toAnswer }) });
  expect(screen.getByRole('button')).toHaveTextContent(/Beat Andre Cole70 hours left21–15Review/);
  await press(/Review/);
  expect(navigations).toMatchObject([{ name: 'Game', params: { gameId: 'game' } }]);
});

test('Home never takes no signal for having no games', async () => {
  await renderScreen(OpenGames);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('No games yet')).toBeNull();
});

test('a recent opponent and court are a tap each, and a double Save queues one game', async () => {
  const FormOverHome = () => [<OpenGames key="home" />, <LogGameScreen key="form" />];
  await renderScreen(FormOverHome, {
    players,
    cached: [
      ...myLists({ results: [aGame({ status: 'Verified', courtName: 'Elm Park' })] }),
      [['modeRating', 'me', '1v1'], standing(1200)],
      [['modeRating', 'dre', '1v1'], standing(1400)],
    ],
  });
  await act(async () => rememberPeople(['dre'], 'played'));
  await press('Andre Cole');
  await press('Elm Park');
  expect(screen.getByLabelText('At stake')).toHaveTextContent(/24%.*\+24.*−8/);

  await type('Your score', '11');
  await type('Their score', '7');
  const save = screen.getByRole('button', { name: 'Save game' });
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  expect(screen.getByRole('button', { name: /Queued/ })).toHaveTextContent(/Elm Park.*11–7/);
});

const GameThenForm = ({ route, game = <GameScreen key="game" route={route} /> }) => {
  const [isLogging, setIsLogging] = useState(false);
  return [
    <Button key="switch" label="Switch" onPress={() => setIsLogging(!isLogging)} />,
    isLogging ? <LogGameScreen key="form" /> : game,
  ];
};

test('a rematch sets a typed game aside, and clearing it brings that game back', async () => {
  const game = aGame({ status: 'Verified' });
  const cached = myLists({ results: [game] });
  await renderScreen(GameThenForm, { params: { gameId: game.id }, players, cached });
  await press('Switch');
  await type('Your score', '17');
  for (const name of ['Switch', 'Rematch', 'Switch']) await press(name);
  expect(screen.getByLabelText('Your score')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Opponent')).toHaveTextContent('Andre Cole');

  await press('Clear');
  await press('Clear the form');
  expect(screen.getByLabelText('Your score')).toHaveDisplayValue('17');
});

test('a correction opens alone over the tabs, and Log game does not take it up later', async () => {
  const game = myGame();
  const cached = myLists({ awaited: [game] });
  const navigations = await renderScreen(GameThenForm, {
    params: { gameId: game.id },
    players,
    cached,
  });
  await press('Correct game');
  expect(navigations).toMatchObject([
    { routes: [{ name: 'Tested' }, { name: 'LogGame', params: { correctionOf: game.id } }] },
  ]);
  await press('Switch');
  expect(screen.getByLabelText('Your score')).toHaveDisplayValue('');
});

test('a correction withdraws its original, though no list on the device holds that', async () => {
  const game = myGame();
  const OverHome = ({ route }) => [
    <OpenGames key="home" />,
    <GameThenForm key="top" route={route} />,
  ];
  await renderScreen(OverHome, {
    params: { gameId: game.id, correctionOf: game.id },
    players,
    cached: [...myLists({}), [['game', game.id], game]],
  });
  for (const name of ['Correct game', 'Switch']) await press(name);
  await type('Your score', '19');
  await press('Save game');
  expect(screen.getByRole('button', { name: /19–21/ })).toHaveTextContent(/Queued/);
  expect(screen.getByRole('button', { name: /15–21/ })).toHaveTextContent(/withdraw/i);
});

test('a refused correction that is opened to edit is still there on a later visit', async () => {
  const unsent = { decision: 'log', refusal: { details: { reason: 'clock-wrong' } } };
  const refused = <Refusal key="game" game={myGame({ correctionOf: 'first', unsent })} />;
  const RefusalThenForm = () => <GameThenForm game={refused} />;
  await renderScreen(RefusalThenForm, { players });
  for (const name of ['Edit', 'Switch']) await press(name);
  expect(screen.getByLabelText('Your score')).toHaveDisplayValue('15');
});

test('a dispute that is closed unsent keeps what was typed', async () => {
  await renderGame(aGame());
  await press('Dispute');
  await type('Reason', 'We stopped at 19');
  await press('Close');
  await press('Dispute');
  await press('Send dispute');
  expect(screen.getByText(/Your dispute is saved/)).toBeOnTheScreen();
});

test.each([
  ['too-many-corrections', `corrected ${MAX_CORRECTIONS} times`],
  ['bad-correction', "can't be corrected"],
  ['bad-result', 'invalid teams or scores'],
])('a game cancelled for %s says so', async (cancelDetail, words) => {
  await renderGame(aGame({ status: 'Cancelled', cancelDetail }));
  expect(screen.getByText(words, { exact: false })).toBeOnTheScreen();
});

test('a huge favorite sees +0, and why', async () => {
  await renderVerified({}, { me: standing(2000) });
  expect(screen.getByLabelText('You')).toHaveTextContent(/win still counts.*\+02000 → 2000/);
});

test('a latecomer sees who approved, and why teammates moved by different amounts', async () => {
  const twos = { mode: '2v2', teamA: ['dre', 'sam'], teamB: ['me', 'dee'], verifiedBy: 'dee' };
  await renderVerified(twos, { me: standing(1000, 29), dee: standing(1000, 30) });
  expect(screen.getByText('Dee Park approved this result.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your team')).toHaveTextContent(
    /first 30 games of 2v2.*Game 30 · 32 .*\+16.*Game 31 · 24 .*\+12/,
  );
});

function renderHistory(rows) {
  const history = { pages: [{ rows }], pageParams: [null] };
  return renderScreen(GameHistoryScreen, {
    params: { playerId: 'me' },
    players,
    cached: [[['games', 'history', 'me', undefined, STATUSES], history]],
  });
}

test('history lists games, and a filter that needs a signal says so', async () => {
  await renderHistory([aGame({ status: 'Expired' })]);
  expect(screen.getByRole('button', { name: /Andre Cole/ })).toHaveTextContent(/21–15Expired/);
  fireEvent.press(screen.getByRole('radio', { name: 'Disputed' }));
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('a game that a block cancelled is in the history of its submitter alone', async () => {
  const blocked = { status: 'Cancelled', cancelReason: 'invalid', cancelDetail: 'blocked' };
  const rows = [
    aGame({ ...blocked, courtName: 'Their words' }),
    myGame({ ...blocked, id: 'mine', courtName: 'My words' }),
  ];
  await renderHistory(rows);
  expect(screen.getByRole('button', { name: /words/ })).toHaveTextContent(/My words/);
});
