import { stored } from '../support/backend.js';
import { newPlayer, newPlayers, uniqueName } from '../support/players.js';
import { button, choose, field, section, sheet, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { stallRequests } from './support/network.js';

const profileOf = ({ playerId }) => stored(`players/${playerId}`);

test('follow counts change at once, go back if the save fails, and survive rapid taps', async ({
  openApp,
}) => {
  const [fan, star] = await newPlayers(2);
  const page = await openApp(fan, `/players/${star.playerId}`);
  const followers = section(page, 'Followers');
  await expect(followers).toHaveText('0Followers');

  for (let tap = 0; tap < 5; tap += 1) await button(page, /^(Follow|Unfollow)$/).click();
  await expect.poll(() => profileOf(star)).toMatchObject({ followerCount: 1 });
  await expect(followers).toHaveText('1Followers');
  await button(page, 'Unfollow').click();
  await expect.poll(() => profileOf(fan)).toMatchObject({ followingCount: 0 });

  const starPage = await openApp(star, `/players/${fan.playerId}`);
  await expect(button(starPage, 'Follow')).toBeVisible();
  await expect(starPage.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
  await stallRequests(starPage);
  await button(starPage, 'Follow').click();
  await expect(section(starPage, 'Followers')).toHaveText('1Followers');
  await expect(text(starPage, "We couldn't reach the server")).toBeVisible();
  await expect(section(starPage, 'Followers')).toHaveText('0Followers');
});

test('a player edits their name, home and photo, and is asked before losing an edit', async ({
  openApp,
}) => {
  const [player, name] = [await newPlayer(), uniqueName('Noël')];
  const page = await openApp(player);
  await button(page, 'Your profile').click();
  await button(page, 'Edit').click();
  await field(page, 'Display name').fill(name);
  await button(page, 'Back').click();
  await expect(text(page, 'Discard your changes?')).toBeVisible();
  await button(page, 'Close').click();

  await choose(page, 'Country', 'Canada');
  await choose(page, 'State', 'Ontario');
  await field(page, 'City').fill('Toronto');
  const photo = { name: 'me.png', mimeType: 'image/png', buffer: await page.screenshot() };
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles(photo);
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(text(page, 'Toronto, ON')).toBeVisible();
  expect((await profileOf(player)).photoUrl).toMatch(/^memory:/);
});

test('a profile leads to a conversation, and a block is undone from Settings', async ({
  openApp,
}) => {
  const [player, pest] = await newPlayers(2);
  const block = () => stored(`blocks/${player.playerId}_${pest.playerId}`);
  const page = await openApp(player, `/players/${pest.playerId}`);
  await button(page, 'Message').click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Block').click();
  await button(sheet(page), 'Block').click();
  await expect(text(page, 'You blocked this player.')).toBeVisible();
  await expect.poll(block).not.toBeNull();

  await page.goto('/settings');
  await button(page, 'Blocked players').click();
  await expect(text(page, pest.displayName)).toBeVisible();
  await button(page, 'Unblock').click();
  await expect(text(page, "You haven't blocked anyone")).toBeVisible();
  expect(await block()).toBeNull();
});
