import { HOUR } from '../../functions/domain/time.js';
import { stored } from '../support/backend.js';
import { logGame, newPlayers } from '../support/players.js';
import { button, field, section, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { benched, fillOneOnOne, fillScores, gamesIn, loggedBy } from './support/games.js';
import { goOffline, goOnline, savedOnDevice, stallRequests } from './support/network.js';

async function closeAndReopen(page) {
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto('/');
  return reopened;
}

async function stayOpen(page) {
  await button(page, 'Back').click();
  return page;
}

for (const [when, reachHome] of [
  ['with the app open', stayOpen],
  ['after the app was closed', closeAndReopen],
]) {
  test(`acceptance 12: a game logged offline is sent once, ${when}`, async ({ openApp }) => {
    const [a, b] = await newPlayers(2);
    const [atCourt, pageB] = await Promise.all([openApp(a), openApp(b)]);
    await fillOneOnOne(atCourt, b, 21, 15);
    await goOffline(atCourt);
    await button(atCourt, 'Save game').click();
    await expect(text(atCourt, 'It goes as soon as there is a signal')).toBeVisible();

    const pageA = await reachHome(atCourt);
    await expect(gamesIn(pageA, 'Not sent yet')).toHaveText(/21–15Queued/);
    expect(await loggedBy(a)).toEqual([]);
    const outboxKey = `${a.playerId}/outbox`;
    const outbox = await pageA.evaluate((key) => localStorage.getItem(key), outboxKey);
    expect(outbox).toContain(b.playerId);

    await goOnline(pageA);
    await expect(gamesIn(pageB, 'Waiting for you')).toContainText('15–21');
    await expect(gamesIn(pageA, 'Waiting for them')).toContainText('21–15');

    // As if the app had died before it heard that the game had landed.
    await pageA.evaluate((entry) => localStorage.setItem(...entry), [outboxKey, outbox]);
    await pageA.reload();
    await expect(gamesIn(pageA, 'Waiting for them')).toContainText('21–15');
    await expect(section(pageA, 'Not sent yet')).toBeHidden();
    expect(await loggedBy(a)).toHaveLength(1);
  });
}

for (const loseSignal of [goOffline, stallRequests]) {
  test(`a cold start after ${loseSignal.name} approves a 5v5 and logs the next`, async ({
    openApp,
  }) => {
    const players = await newPlayers(10);
    const [winners, [me, ...mates]] = [players.slice(0, 5), players.slice(5)];
    const gameId = await logGame(winners, [me, ...mates], { courtName: 'Elm Park' });
    const page = await openApp(me);
    for (const { displayName } of players) await savedOnDevice(page, displayName);
    const recover = (await loseSignal(page)) ?? (() => goOnline(page));
    await page.reload();

    await gamesIn(page, 'Waiting for you').click();
    await button(page, 'Approve').click();
    await expect(text(page, 'Your approval is saved')).toBeVisible();
    await button(page, 'Next game').click();
    for (const mate of mates) await benched(page, mate).click();
    await fillScores(page, 21, 19);
    await button(page, 'Save game').click();
    await expect(text(page, 'It goes as soon as there is a signal')).toBeVisible();
    await button(page, 'Back').click();
    await expect(gamesIn(page, 'Not sent yet')).toHaveCount(2);

    await recover();
    await expect(gamesIn(page, 'Waiting for them')).toContainText('21–19');
    expect(await stored(`games/${gameId}`)).toMatchObject({ verifiedBy: me.playerId });
    const ids = (team) => team.map(({ playerId }) => playerId);
    expect(await loggedBy(me)).toMatchObject([
      { mode: '5v5', teamA: ids([me, ...mates]), teamB: ids(winners), courtName: 'Elm Park' },
    ]);
  });
}

test('what the server refuses stays on Home, with its reason and a way on', async ({ openApp }) => {
  const [a, b] = await newPlayers(2);
  const gameId = await logGame([a], [b]);
  const page = await openApp(b);
  await gamesIn(page, 'Waiting for you').click();
  await goOffline(page);
  await button(page, 'Approve').click();
  await button(page, 'Back').click();
  await a.call('withdrawGame', { gameId });
  await goOnline(page);
  await expect(page.getByRole('alert')).toHaveText(/cancelled before that reached the server/);
  await button(page, 'Discard').click();
  await expect(section(page, 'Not sent yet')).toBeHidden();

  await page.clock.setSystemTime(Date.now() + HOUR / 2);
  await fillOneOnOne(page, a, 11, 7);
  await button(page, 'Save game').click();
  await expect(page.getByRole('alert')).toHaveText(/this device's clock/);
  await page.clock.setSystemTime(Date.now());
  await button(page, 'Edit').click();
  await expect(field(page, 'Their score')).toHaveValue('7');
  await button(page, 'Use the time now').click();
  await button(page, 'Save game').click();
  await expect(text(page, 'You logged this')).toBeVisible();
  expect(await loggedBy(b)).toMatchObject([{ scoreA: 11, scoreB: 7 }]);
});
