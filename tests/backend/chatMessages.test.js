import { randomUUID } from 'node:crypto';
import { collection, doc, getDocs, updateDoc } from 'firebase/firestore';
import { eraseChat } from '../../functions/chat/erase.js';
import { deliverMessage } from '../../functions/chat/index.js';
import { inboxOf, messagesOf, startsRef } from '../../functions/chat/refs.js';
import { MAX_LENGTH } from '../../functions/domain/limits.js';
import { db } from '../../functions/lib/admin.js';
import { playerRef } from '../../functions/players/refs.js';
import { refusal, stored } from '../support/backend.js';
import { newPlayers } from '../support/players.js';
import { block, deliveredMessage, openDirect, sendMessage, startGroup } from '../support/social.js';

const DENIED = { code: 'permission-denied' };

const entryPath = ({ playerId }, conversationId) => inboxOf(playerId).doc(conversationId).path;
const entryOf = (player, conversationId) => stored(entryPath(player, conversationId));
const changeEntry = (player, conversationId, fields) =>
  updateDoc(doc(player.db, entryPath(player, conversationId)), fields);
const rowsOf = async (query) => (await query.get()).docs.map((row) => row.data());
const pushesTo = ({ playerId }) =>
  rowsOf(db().collection('notifications').where('playerId', '==', playerId));
const textsIn = async (conversationId) =>
  (await rowsOf(messagesOf(conversationId).orderBy('createdAt'))).map(({ text }) => text);

/** Sends a message and sees it delivered. Resolves to a function that delivers it again. */
async function say(sender, conversationId, text) {
  const id = await deliveredMessage(sender, conversationId, text);
  const event = {
    data: await messagesOf(conversationId).doc(id).get(),
    params: { conversationId },
  };
  const redeliver = () => deliverMessage.run(event);
  await redeliver();
  return redeliver;
}

let ana, ben, cy;
beforeEach(async () => {
  [ana, ben, cy] = await newPlayers(3);
});

test("a conversation reaches the other's inbox with its first message, and one notification", async () => {
  const id = await openDirect(ana, ben);
  expect(await entryOf(ben, id)).toMatchObject({ status: 'hidden' });

  await say(ana, id, 'Rematch\nat six?');
  const lastMessage = { senderId: ana.playerId, text: 'Rematch at six?' };
  expect(await entryOf(ana, id)).toMatchObject({ status: 'read', lastMessage });
  expect(await entryOf(ben, id)).toMatchObject({ status: 'unread', lastMessage });
  expect(await pushesTo(ben)).toMatchObject([
    { actorId: ana.playerId, link: `/conversations/${id}` },
  ]);
  expect(await pushesTo(ana)).toEqual([]);
});

test('a deleted conversation comes back for a new message only, and the others keep everything', async () => {
  const id = await openDirect(ana, ben);
  const redeliverOld = await say(ana, id, 'Old');
  const { lastMessageAt: clearedAt } = await entryOf(ben, id);
  await changeEntry(ben, id, { clearedAt, status: 'hidden' });
  await redeliverOld();
  expect(await entryOf(ben, id)).toMatchObject({ status: 'hidden' });

  await say(ana, id, 'New');
  await redeliverOld();
  expect(await entryOf(ben, id)).toMatchObject({
    status: 'unread',
    clearedAt,
    lastMessage: { text: 'New' },
  });
  expect(await entryOf(ana, id)).not.toHaveProperty('clearedAt');
  expect(await textsIn(id)).toEqual(['Old', 'New']);
});

test('in a shared group, a blocked player reaches everyone but the blocker', async () => {
  const id = await startGroup(ana, [ben, cy]);
  await block(ana, ben);
  await say(ben, id, 'Who has next?');
  expect(await entryOf(cy, id)).toMatchObject({ lastMessage: { text: 'Who has next?' } });
  expect(await entryOf(ana, id)).not.toHaveProperty('lastMessage');
  expect(await pushesTo(ana)).toEqual([]);
});

test('any member renames a group for everyone', async () => {
  const conversationId = await startGroup(ana, [ben]);
  const rename = (player, name) => player.call('renameGroup', { conversationId, name });
  await rename(ben, '  Sunday \n Run ');
  expect(await entryOf(ana, conversationId)).toMatchObject({ name: 'Sunday Run' });
  expect(await stored(`conversations/${conversationId}`)).toMatchObject({ name: 'Sunday Run' });

  await expect(rename(cy, 'Mine')).rejects.toMatchObject(
    refusal('permission-denied', 'not-a-member'),
  );
  await expect(rename(ana, ' \u200b')).rejects.toMatchObject(
    refusal('invalid-argument', 'invalid-field'),
  );
  await expect(rename(ana, 'x'.repeat(MAX_LENGTH.label + 1))).rejects.toMatchObject(
    refusal('invalid-argument', 'over-limit', { limit: MAX_LENGTH.label }),
  );
});

test('a direct conversation is no group, to its pair and to anyone else', async () => {
  const input = { conversationId: await openDirect(ana, ben), name: 'Us' };
  for (const [player, name] of [
    [ana, 'renameGroup'],
    [cy, 'leaveGroup'],
  ]) {
    await expect(player.call(name, input)).rejects.toMatchObject(
      refusal('failed-precondition', 'not-a-group'),
    );
  }
});

test('a player who leaves can neither read nor write, and a group goes with its last member', async () => {
  const conversationId = await startGroup(ana, [ben]);
  const leave = (player) => player.call('leaveGroup', { conversationId });
  const redeliver = await say(ana, conversationId, 'Good run');
  for (const player of [ana, ana]) await leave(player);
  await redeliver();

  expect(await entryOf(ana, conversationId)).toBeNull();
  expect(await entryOf(ben, conversationId)).toMatchObject({ memberIds: [ben.playerId] });
  await expect(sendMessage(ana, conversationId, 'Wait')).rejects.toMatchObject(DENIED);
  await expect(getDocs(collection(ana.db, messagesOf(conversationId).path))).rejects.toMatchObject(
    DENIED,
  );

  await leave(ben);
  await redeliver();
  expect(await stored(`conversations/${conversationId}`)).toBeNull();
  expect(await textsIn(conversationId)).toEqual([]);
});

test('erasing a player leaves none of their words, even in a group that they had left', async () => {
  const words = randomUUID();
  const ids = [
    await openDirect(ana, ben),
    await startGroup(ana, [ben]),
    await startGroup(ben, [ana]),
  ];
  await say(ben, ids[0], 'Mine stays');
  const redeliveries = [];
  for (const id of ids) redeliveries.push(await say(ana, id, words));
  await ana.call('leaveGroup', { conversationId: ids[2] });
  const bensData = async () =>
    JSON.stringify([await rowsOf(inboxOf(ben.playerId)), await pushesTo(ben)]);
  expect((await bensData()).split(words)).toHaveLength(2 * ids.length + 1);

  await playerRef(ana.playerId).delete();
  await eraseChat(ana.playerId);
  await eraseChat(ana.playerId);
  for (const redeliver of redeliveries) await redeliver();

  expect(await bensData()).not.toContain(words);
  expect(await Promise.all(ids.map(textsIn))).toEqual([['Mine stays'], [], []]);
  expect(await rowsOf(inboxOf(ana.playerId))).toEqual([]);
  expect(await stored(startsRef(ana.playerId).path)).toBeNull();
  await expect(sendMessage(ben, ids[0], 'Still there?')).rejects.toMatchObject(DENIED);
});
