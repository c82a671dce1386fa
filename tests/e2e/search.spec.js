import { AxeBuilder } from '@axe-core/playwright';
import { aStranger, plantCrowd } from '../support/crowd.js';
import { newPlayer, newPlayers, playGame } from '../support/players.js';
import { block } from '../support/social.js';
import { follow, rareWord } from '../support/ties.js';
import { button, field, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';
import { pickPlayer, resultFor, results } from './support/picker.js';

const searchBox = (page) => field(page, 'Search players');
const rows = (page) => results(page).getByRole('button', { name: ' · ' });

test('acceptance 8: a player with no follows finds anyone, and the message sends', async ({
  openApp,
}) => {
  const word = rareWord();
  const [me, stranger] = [await newPlayer(), await newPlayer({ displayName: `Noël ${word}` })];
  const page = await openApp(me, '/inbox');
  await button(page, 'New message').click();
  await expect(text(page, 'Find any player')).toBeVisible();
  await expect(searchBox(page)).toBeFocused();

  await page.keyboard.type(`${word} neol`);
  await expect(resultFor(page, stranger)).toContainText('Austin, TX');
  await expect(page.getByRole('status')).toHaveText('1 player');
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);

  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.type('Run it back?');
  await button(page, 'Send').click();
  await expect(button(await openApp(stranger, '/inbox'), /Run it back\?/)).toBeVisible();
});

test('people you know lead their namesakes on a new device, and are found offline', async ({
  openApp,
}) => {
  const word = rareWord();
  const crowd = Array.from({ length: 40 }, (_, index) => aStranger(`${word} ${index + 10}`));
  await plantCrowd(crowd);
  const me = await newPlayer({ city: 'Waco' });
  const rival = await newPlayer({ displayName: `${word} Zimmer` });
  const idol = await newPlayer({ displayName: `Иван ${rareWord()}` });
  await playGame([rival], [me]);
  await follow(me, idol);

  const page = await openApp(me, '/new-message');
  await expect(resultFor(page, idol)).toContainText('Following');
  await expect(resultFor(page, rival)).toHaveAccessibleName(/Played · Rated 1016 in 1v1$/);
  await searchBox(page).fill(word);
  await expect(resultFor(page, crowd[0])).toBeVisible();
  await expect(rows(page).first()).toContainText(rival.displayName);
  await expect(async () => {
    await rows(page).last().scrollIntoViewIfNeeded();
    await expect(resultFor(page, crowd.at(-1))).toBeVisible({ timeout: 300 });
  }).toPass();

  await goOffline(page);
  await page.reload();
  await searchBox(page).fill('ivan');
  await expect(rows(page)).toHaveText([new RegExp(idol.displayName)]);
  await expect(text(page, 'Searching all players needs a connection')).toBeVisible();

  await goOnline(page);
  await searchBox(page).fill('');
  const displayName = rareWord();
  await idol.call('updateProfile', { displayName });
  await block(rival, me);
  await expect(rows(page)).toHaveText([new RegExp(displayName)]);
});

test('results outlast a slow reply, and a failure differs from finding nobody', async ({
  openApp,
}) => {
  const word = rareWord();
  const [nora, noel] = ['Nora', 'Noel'].map((first) => aStranger(`${word} ${first}`));
  await plantCrowd([nora, noel]);
  const page = await openApp(await newPlayer(), '/new-message');
  const held = new Map();
  await page.route('**/searchPlayers', (route) => {
    held.set(route.request().postDataJSON().data.query, route);
  });
  const requestFor = async (query) => {
    await expect.poll(() => held.has(query)).toBe(true);
    const route = held.get(query);
    held.delete(query);
    return route;
  };
  const search = (query) =>
    searchBox(page)
      .fill(query)
      .then(() => requestFor(query));

  const slow = await search(`no ${word}`);
  await (await search(`noel ${word}`)).continue();
  await expect(rows(page)).toHaveText([/Noel/]);
  await slow.continue();
  await (await slow.request().response()).finished();

  const nobody = rareWord();
  const failing = await search(nobody);
  await expect(rows(page)).toHaveText([/Noel/]);
  await failing.abort();
  await expect(page.getByRole('alert')).toContainText("The search didn't finish");
  await button(page, 'Try again').click();
  await (await requestFor(nobody)).continue();
  await expect(text(page, `Nobody matches “${nobody}”`)).toBeVisible();
});

test('picking several makes a group, once a blocked player is unblocked', async ({ openApp }) => {
  const [me, friend, foe] = await newPlayers(3);
  await block(me, foe);
  const page = await openApp(me, '/new-message');
  await button(page, 'New group').click();
  await pickPlayer(page, friend);

  await searchBox(page).fill(foe.displayName);
  await expect(text(page, 'Austin, TX · Blocked')).toBeVisible();
  await button(page, `Unblock ${foe.displayName}`).click();
  await resultFor(page, foe).click();
  await expect(button(page, /^Remove /)).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(text(page, 'Discard your changes?')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Create group').click();
  await expect(field(page, 'Message')).toBeVisible();
  await expect(page.getByRole('heading', { name: friend.displayName })).toBeVisible();
});
