import { ANSWER_WITHIN } from '../../functions/domain/games.js';
import { HOUR } from '../../functions/domain/time.js';
import { gameRef } from '../../functions/games/refs.js';
import { stored } from '../support/backend.js';
import { logGame, newPlayers, playGame } from '../support/players.js';
import { button, field, section, sheet, tab, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fillScores, gamesIn, loggedBy } from './support/games.js';
import { goOffline } from './support/network.js';

test('acceptance 2: an approval moves both ratings, and both sides rate sportsmanship', async ({
  openApp,
}) => {
  const [a, b] = await newPlayers(2);
  await logGame([a], [b]);
  const [pageA, pageB] = await Promise.all([openApp(a), openApp(b)]);
  await expect(gamesIn(pageA, 'Waiting for them')).toBeVisible();
  const standing = (page) => button(page, /^Your stats/);
  for (const page of [pageA, pageB]) await expect(standing(page)).toContainText('1000');

  await gamesIn(pageB, 'Waiting for you').click();
  await expect(section(pageB, 'At stake')).toContainText('−16');
  await button(pageB, 'Approve').click();
  await pageA.getByRole('link', { name: `${b.displayName} approved your 1v1 game` }).click();

  for (const [page, opponent, rating, record] of [
    [pageA, b, 1016, '1-0'],
    [pageB, a, 984, '0-1'],
  ]) {
    await expect(section(page, 'You')).toContainText(`1000 → ${rating}`);
    await button(page, /Sportsmanship/).click();
    await page.getByRole('radio', { name: `4 stars for ${opponent.displayName}` }).click();
    await button(page, 'Send').click();
    await expect(text(page, 'Thanks for rating')).toBeVisible();
    await expect(button(page, /Sportsmanship/)).toBeHidden();
    await expect
      .poll(() => stored(`players/${opponent.playerId}`))
      .toMatchObject({ sportsmanshipAvg: 4, sportsmanshipCount: 1 });

    await button(page, 'Back').click();
    await expect(standing(page)).toContainText(`${rating}${record}`);
  }
});

test('acceptance 3: a dispute moves no rating, and its score is sent back in one tap', async ({
  openApp,
}) => {
  const [a, b] = await newPlayers(2);
  const gameId = await logGame([a], [b]);
  const [pageA, pageB] = await Promise.all([openApp(a), openApp(b, `/games/${gameId}`)]);

  await button(pageB, 'Dispute').click();
  await field(pageB, 'Your score').fill('18');
  await button(pageB, 'Send dispute').click();
  await expect(pageB.getByRole('alert')).toHaveText(['Give a reason.', /whole number/]);
  await button(pageB, 'Wrong score').click();
  await field(pageB, 'Their score').fill('21');
  await button(pageB, 'Send dispute').click();
  await expect(text(pageB, 'You disputed this. No ratings changed.')).toBeVisible();

  await expect(gamesIn(pageA, 'Latest results')).toContainText('Disputed');
  for (const { playerId } of [a, b]) expect(await stored(`modeRatings/${playerId}_1v1`)).toBeNull();
  await gamesIn(pageA, 'Latest results').click();
  await expect(text(pageA, '“Wrong score”')).toBeVisible();
  await button(pageA, 'Send 21–18').click();

  await button(pageB, 'See the newer version').click();
  await button(pageB, 'Approve').click();
  await expect(text(pageA, '1000 → 1016')).toBeVisible();
  expect(await loggedBy(a)).toMatchObject([
    { status: 'Cancelled' },
    { status: 'Verified', scoreB: 18, correctionOf: gameId },
  ]);
});

test('a game that ran out is sent again, shared, corrected, withdrawn and reported', async ({
  openApp,
}) => {
  const [a, b] = await newPlayers(2);
  const gameId = await logGame([a], [b]);
  await gameRef(gameId).update({ createdAt: new Date(Date.now() - ANSWER_WITHIN - HOUR) });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(a, `/games/${gameId}`, { permissions });

  await button(page, 'Send again').click();
  await button(page, 'Remind them').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  const [, resent] = await loggedBy(a);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `/games/${resent.id}`,
  );

  await button(page, 'Correct game').click();
  await fillScores(page, 21, 19);
  await button(page, 'Save game').click();
  await button(page, 'Withdraw game').click();
  await button(sheet(page), 'Withdraw game').click();
  await expect(text(page, 'This game was withdrawn')).toBeVisible();
  const [, ...later] = await loggedBy(a);
  expect(later).toMatchObject([
    { correctionOf: gameId, scoreB: 15, cancelReason: 'withdrawn' },
    { correctionOf: resent.id, scoreB: 19, cancelReason: 'withdrawn' },
  ]);

  await button(page, 'Report to a moderator').click();
  await field(page, 'Reason').fill('Withdrawn by mistake');
  await button(page, 'Send report').click();
  await expect(text(page, 'A moderator will review this game')).toBeVisible();
  expect(await stored(`games/${later[1].id}/notes/report_${a.playerId}`)).toMatchObject({
    reason: 'Withdrawn by mistake',
  });
});

test("Home's overflow pages to its end, and others see only verified games", async ({
  openApp,
}) => {
  const [a, b, stranger] = await newPlayers(3);
  await playGame([a], [b], { scoreA: 50 });
  const pendingIds = [];
  for (let scoreB = 0; scoreB < 16; scoreB++) pendingIds.push(await logGame([a], [b], { scoreB }));
  const rows = (page) => page.getByRole('button', { name: /\d–\d/ });

  const page = await openApp(b);
  await expect(tab(page, 'Home, 10+ waiting')).toBeVisible();
  await button(section(page, 'Waiting for you'), 'See all').click();
  await expect(async () => {
    await rows(page).last().scrollIntoViewIfNeeded();
    expect(await rows(page).count()).toBe(16);
  }).toPass();
  await expect(rows(page).last()).toContainText('0–21');
  await page.getByRole('radio', { name: 'Verified' }).click();
  await expect(rows(page)).toHaveText([/15–50/]);
  await tab(page, '2v2').click();
  await expect(text(page, 'No games here')).toBeVisible();

  const outside = await openApp(stranger, `/players/${a.playerId}/games`);
  await rows(outside).click();
  await expect(section(outside, 'Winner')).toContainText('1000 → 1016');
  await outside.goto(`/games/${pendingIds[0]}`);
  await expect(text(outside, "This game isn't open to you")).toBeVisible();
});

test("history follows the other side's answers, and your own before they are sent", async ({
  openApp,
}) => {
  const [a, b] = await newPlayers(2);
  const gameId = await logGame([a], [b], { scoreB: 3 });
  await logGame([b], [a], { scoreB: 4 });
  const page = await openApp(a, `/players/${a.playerId}/games`);
  await expect(button(page, /21–3/)).toContainText('Pending');
  await b.call('respondToGame', { gameId, decision: 'approve' });
  await expect(button(page, /21–3/)).toContainText('Verified');

  await button(page, /4–21/).click();
  await goOffline(page);
  await button(page, 'Approve').click();
  await button(page, 'Back').click();
  await expect(button(page, /4–21/)).toContainText('Queued');
});
