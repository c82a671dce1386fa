import { expireGames } from '../../functions/games/index.js';
import { gameRef } from '../../functions/games/refs.js';
import { hoursAgo, verifyGame } from '../support/games.js';
import { logGame, newPlayers } from '../support/players.js';
import { button, section, tab, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 4: a game left unanswered for 73 hours is Expired', async ({ openApp }) => {
  const [ana, ben] = await newPlayers(2);
  const gameId = await logGame([ana], [ben]);
  const page = await openApp(ben, `/games/${gameId}`);
  await expect(button(page, 'Approve')).toBeVisible();

  // Other tests share the server's clock, so the game is aged instead.
  await gameRef(gameId).update({ createdAt: hoursAgo(73) });
  await expireGames.run();

  expect((await gameRef(gameId).get()).get('status')).toBe('Expired');
  await expect(text(page, /^Expired$/)).toBeVisible();
  await expect(button(page, 'Approve')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, 'Your stats. 1v1, rating 1000, won 0, lost 0')).toBeVisible();
});

test('stats follow approvals and a take-back, and lead to their games', async ({ openApp }) => {
  const [ana, ben] = await newPlayers(2);
  const gameIds = [];
  for (const scoreB of [15, 2, 23, 19]) gameIds.push(await verifyGame([ana], [ben], { scoreB }));
  const page = await openApp(ben, `/players/${ana.playerId}`);
  await expect(tab(page, /^1v1, rating 1027, won 3, lost 1/)).toBeVisible();
  await expect(section(page, 'Against them')).toContainText('1-3');

  await button(page, 'Stats and records').click();
  await expect(text(page, '+27 in 4 games')).toBeVisible();
  await expect(text(page, '1 game to go')).toBeVisible();
  await verifyGame([ana], [ben], { scoreB: 10 });
  await expect(text(page, /^#\d+$/)).toBeVisible();
  await expect(section(page, 'Win rate')).toContainText('80%');
  await expect(button(page, /^Biggest margin/)).toContainText('19');

  await gameRef(gameIds[1]).update({ status: 'Cancelled' });
  await expect(button(page, /^Biggest margin/)).toContainText('11');
  const chart = page.getByRole('img', { name: 'Rating chart: from 1000 to 1026 in 4 games' });
  await chart.click();
  await button(page, /Lost 21–23/).click();
  await expect(page).toHaveURL(`/games/${gameIds[2]}`);
});
