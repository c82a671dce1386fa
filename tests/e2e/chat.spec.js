import { messagesOf } from '../../functions/chat/refs.js';
import { directConversationId } from '../../functions/domain/conversations.js';
import { stored } from '../support/backend.js';
import { newPlayers } from '../support/players.js';
import { deliveredMessage, openDirect, sendMessage } from '../support/social.js';
import { expectThread, fromMenu, inboxRow, say } from './support/chat.js';
import { button, field, tab, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { deviceStorage, goOffline, goOnline, savedOnDevice } from './support/network.js';
import { scrollUntil } from './support/scroll.js';

test('first messages wait out a restart with no signal, then arrive in order, once each', async ({
  openApp,
}) => {
  const [ana, ben] = await newPlayers(2);
  const id = directConversationId(ana.playerId, ben.playerId);
  const lines = ['Rematch?', '<b>Six</b> {{actor}}', 'Bring a ball'];
  const [page, bens] = [await openApp(ana, `/conversations/${id}`), await openApp(ben, '/inbox')];
  await expect(text(bens, 'No conversations yet')).toBeVisible();
  await expect(field(page, 'Message')).toBeFocused();
  await savedOnDevice(page, ben.displayName);

  await goOffline(page);
  for (const line of lines) await say(page, line);
  await field(page, 'Message').fill('Half a thought');
  await page.goto('/inbox');
  await expect(inboxRow(page, ben)).toContainText('Queued');
  await inboxRow(page, ben).click();
  await expect(text(page, 'Queued')).toHaveCount(3);
  await expect(field(page, 'Message')).toHaveValue('Half a thought');

  await goOnline(page);
  await expect(bens.getByRole('link', { name: `${ana.displayName}: ` })).toBeVisible();
  await expect(text(page, 'Queued')).toHaveCount(0);
  await expect(text(page, /^Sent$/)).toBeVisible();
  await expect(inboxRow(bens, ana)).toContainText(/Bring a ball.*Unread/);
  await expect(tab(bens, 'Inbox, 1 waiting')).toBeVisible();
  await inboxRow(bens, ana).click();
  await expectThread(bens, lines);
  await button(bens, 'Back').click();
  await expect(inboxRow(bens, ana)).not.toContainText('Unread');
  await expect(tab(bens, /^Inbox$/)).toBeVisible();
});

test('history pages with no gaps as messages arrive, and a deleted one stays deleted', async ({
  openApp,
}) => {
  const [ana, ben] = await newPlayers(2);
  const id = await openDirect(ana, ben);
  const lines = Array.from({ length: 30 }, (_, index) => `Shot ${index}`);
  const [history, arrivals] = [lines.slice(0, -3), lines.slice(-3)];
  for (const line of history) await deliveredMessage(ana, id, line);

  const page = await openApp(ben, '/inbox');
  await inboxRow(page, ana).click();
  await expect(text(page, history.at(-1))).toBeVisible();
  await expect(text(page, lines[0])).toHaveCount(0);
  await sendMessage(ana, id, arrivals[0]);
  await scrollUntil(page.getByRole('article'), text(page, lines[0]));
  for (const line of arrivals.slice(1)) await sendMessage(ana, id, line);
  await expectThread(page, lines);
  await savedOnDevice(page, lines.at(-1));
  expect(await deviceStorage(page)).toContain(lines.at(-2));

  await fromMenu(page, 'Delete conversation');
  await button(page, 'Delete for me').click();
  await expect(text(page, 'No conversations yet')).toBeVisible();
  await sendMessage(ana, id, 'Still on?');
  await inboxRow(page, ana).click();
  await expectThread(page, ['Still on?']);
  expect((await messagesOf(id).get()).size).toBe(lines.length + 1);
});

test("a blocked player's message fails in place, and goes once they are unblocked", async ({
  openApp,
}) => {
  const [ana, pest] = await newPlayers(2);
  const path = `/conversations/${await openDirect(pest, ana)}`;
  const [anas, page] = [await openApp(ana, path), await openApp(pest, path)];
  const storedBlock = () => stored(`blocks/${ana.playerId}_${pest.playerId}`);
  await fromMenu(anas, 'Block player');
  await expect(field(anas, 'Message')).toHaveCount(0);
  await expect.poll(storedBlock).not.toBeNull();

  await say(page, 'Ball up');
  await expect(page.getByRole('alert')).toHaveText("This player isn't taking messages from you.");
  await button(page, 'Edit').click();
  await expect(field(page, 'Message')).toHaveValue('Ball up');
  await say(page, 'Sorry');
  await say(page, 'Hello?');
  await expect(text(page, 'Not sent')).toHaveCount(2);
  await button(page, 'Discard').first().click();

  await button(anas, 'Unblock').click();
  await expect.poll(storedBlock).toBeNull();
  await button(page, 'Try again').click();
  await expectThread(anas, ['Sorry']);
});
