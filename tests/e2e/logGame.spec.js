import { stored } from '../support/backend.js';
import { logGame, newPlayers } from '../support/players.js';
import { button, field, section, tab, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fillOneOnOne, fillScores, gamesIn, loggedBy, searchFor } from './support/games.js';

test('acceptance 1: a logged game waits for the opponent, and moves no rating', async ({
  openApp,
}) => {
  const [a, b] = await newPlayers(2);
  const [pageA, pageB] = await Promise.all([openApp(a), openApp(b)]);
  await expect(text(pageB, 'No games yet')).toBeVisible();

  await fillOneOnOne(pageA, b, 21, 15);
  await expect(section(pageA, 'At stake')).toHaveText(/50%.*\+16.*−16/);
  await button(pageA, 'Save game').click();
  await expect(text(pageA, 'You logged this')).toBeVisible();
  await button(pageA, 'Back').click();
  await expect(gamesIn(pageA, 'Waiting for them')).toHaveText(/Beat .*72 hours left21–15/);

  await expect(gamesIn(pageB, 'Waiting for you')).toContainText(`Lost to ${a.displayName}`);
  await expect(tab(pageB, 'Home, 1 waiting')).toBeVisible();
  await gamesIn(pageB, 'Waiting for you').click();
  for (const side of ['You', 'Opponent']) {
    await expect(section(pageB, side)).toHaveText(/1000$/);
  }
  expect(await stored(`modeRatings/${a.playerId}_1v1`)).toBeNull();
});

test('acceptance 5: a short team blocks saving, and nothing typed is lost', async ({ openApp }) => {
  const [me, mate, ...rivals] = await newPlayers(4);
  const page = await openApp(me, '/log');
  await tab(page, '3v3').click();
  await searchFor(page, 'Add a teammate', mate);
  await searchFor(page, 'Add an opponent', mate);
  await expect(page.getByRole('alert')).toHaveText(`${mate.displayName} is already in this game.`);
  for (const rival of rivals) await searchFor(page, 'Add an opponent', rival);
  await fillScores(page, 11, 11);
  await field(page, 'Court (optional)').fill('  Elm   Park ');
  await button(page, 'Save game').click();

  const shortTeam = 'A 3v3 game needs 3 on this side.';
  await expect(page.getByRole('alert')).toHaveText([/tie/, shortTeam, shortTeam]);
  expect(await loggedBy(me)).toEqual([]);

  await tab(page, '2v2').click();
  await field(page, 'Your score').fill(' １３');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.reload();
  await button(page, 'Save game').click();
  await expect(text(page, 'You logged this')).toBeVisible();
  expect(await loggedBy(me)).toMatchObject([
    { mode: '2v2', teamA: [me.playerId, mate.playerId], scoreA: 13, courtName: 'Elm Park' },
  ]);
});

test('a game that both sides log counts once, and a rematch with its score counts too', async ({
  openApp,
}) => {
  const [a, b] = await newPlayers(2);
  await logGame([a], [b], { scoreA: 11, scoreB: 9 });
  const [pageA, pageB] = await Promise.all([openApp(a), openApp(b)]);

  await fillOneOnOne(pageB, a, 9, 11);
  await expect(text(pageB, `${a.displayName} logged the same teams and score`)).toBeVisible();
  await button(pageB, 'Approve theirs').click();
  await expect(text(pageB, '1000 → 984')).toBeVisible();
  expect(await loggedBy(b)).toEqual([]);

  await button(pageB, 'Rematch').click();
  await fillScores(pageB, 9, 11);
  await button(pageB, 'Save as separate').click();

  await gamesIn(pageA, 'Waiting for you').click();
  await button(pageA, 'Approve').click();
  await expect(text(pageA, 'Was this a separate game?')).toBeVisible();
  expect(await loggedBy(b)).toMatchObject([{ status: 'Pending' }]);
  await button(pageA, 'Separate game').click();
  await expect(text(pageA, '1016 → 1031')).toBeVisible();
});
