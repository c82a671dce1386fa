import { directConversationId } from '../../functions/domain/conversations.js';
import { sendPush } from '../../functions/notifications/push.js';
import { stored } from '../support/backend.js';
import { newPlayer, newPlayers, playGame } from '../support/players.js';
import { button, field, sheet, tab, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import {
  deviceStorage,
  goOffline,
  goOnline,
  loseReplies,
  savedOnDevice,
} from './support/network.js';
import { fillCredentials } from './support/signIn.js';

async function signOut(page) {
  await button(page, 'Your profile').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
}

async function signIn(page, player) {
  await fillCredentials(page, player);
  await button(sheet(page), 'Sign in').click();
  await expect(text(page, player.displayName)).toBeVisible();
}

test('the server honours the location and notification switches', async ({ openApp }) => {
  const [player, rival] = await newPlayers(2);
  const { playerId } = player;
  await playGame([player], [rival]);
  const latitudes = async () => [
    (await stored(`players/${playerId}`)).lat,
    (await stored(`modeRatings/${playerId}_1v1`)).lat,
  ];
  const geolocation = { latitude: -41.28664, longitude: 174.77557 };
  const page = await openApp(player, '/settings', { permissions: ['geolocation'], geolocation });

  await page.getByRole('switch', { name: 'Share my location' }).click();
  await expect.poll(latitudes).toEqual([-41.29, -41.29]);
  await page.getByRole('switch', { name: 'Share my location', checked: true }).click();
  await expect.poll(latitudes).toEqual([undefined, null]);

  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect.poll(() => stored(`settings/${playerId}`)).toMatchObject({ notifications: false });
  await sendPush({
    event: 'muted',
    to: [playerId, rival.playerId],
    type: 'games:push.logged',
    link: '/',
  });
  expect(await stored(`notifications/muted_${playerId}`)).toBeNull();
  expect(await stored(`notifications/muted_${rival.playerId}`)).not.toBeNull();
});

test("the next account on a device sees and sends nothing of the last one's", async ({
  openApp,
}) => {
  const [first, friend, second] = await newPlayers(3);
  const conversationId = directConversationId(first.playerId, friend.playerId);
  const conversation = () => stored(`conversations/${conversationId}`);
  const page = await openApp(first, `/conversations/${conversationId}`);
  await field(page, 'Message').fill('Only for you');
  await goOffline(page);
  await button(page, 'Send').click();
  await button(page, 'Back').click();
  await signOut(page);

  await goOnline(page);
  await signIn(page, second);
  await tab(page, 'Inbox').click();
  await expect(button(page, 'New message')).toBeVisible();
  await expect(page.getByText('Only for you')).toHaveCount(0);
  await tab(page, 'Home').click();
  await signOut(page);
  expect(await conversation()).toBeNull();

  await signIn(page, first);
  await expect.poll(conversation).not.toBeNull();
});

test('deleting an account asks for the password, and leaves nothing on the device', async ({
  openApp,
}) => {
  const player = await newPlayer();
  const page = await openApp(player, '/settings');
  await button(page, 'Delete account').click();
  await field(page, 'Password').fill('air-ball');
  await button(page, 'Delete my account').click();
  await expect(text(page, "That password isn't right")).toBeVisible();

  await field(page, 'Password').fill(player.password);
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await stored(`players/${player.playerId}`)).toBeNull();
  expect(await deviceStorage(page)).not.toContain(player.playerId);
});

test('a deletion whose reply is lost still clears the device', async ({ openApp }) => {
  const player = await newPlayer();
  const page = await openApp(player, '/settings');
  await savedOnDevice(page, player.displayName);
  await loseReplies(page, '**/deleteAccount');
  await button(page, 'Delete account').click();
  await field(page, 'Password').fill(player.password);
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  expect(await deviceStorage(page)).not.toContain(player.playerId);
});
