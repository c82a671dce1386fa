import { randomUUID } from 'node:crypto';
import { deleteDoc, doc, serverTimestamp } from 'firebase/firestore';
import { directConversationId } from '../../../functions/domain/conversations.js';
import { reasonOf } from '../../../src/lib/errors.js';
import { stored } from '../../../tests/support/backend.js';
import { differ, differInIds, storedIn } from '../differences.js';

const messagePath = ({ conversationId, id }) => `conversations/${conversationId}/messages/${id}`;

async function sendMessage(client, message) {
  const fields = { senderId: client.playerId, text: 'Run it back?', createdAt: serverTimestamp() };
  const write = () => client.createOnce(messagePath(message), fields);
  await write().catch(async (error) => {
    if (reasonOf(error) !== 'permission-denied') throw error;
    await client.call('openConversation', { conversationId: message.conversationId });
    await write();
  });
}

export const requests = {
  message: { send: sendMessage, writes: (message) => [messagePath(message)] },
  follow: {
    send: (client, { id, isOn, ...tie }) =>
      isOn
        ? client.createOnce(`follows/${id}`, { ...tie, createdAt: serverTimestamp() })
        : deleteDoc(doc(client.db, 'follows', id)),
    writes: ({ id }) => [`follows/${id}`],
  },
  rename: { send: (client, profile) => client.call('updateProfile', profile) },
};

/** One message, two in a row, or two that cross. */
function chat({ send, cast: [one, other], pick }) {
  const conversationId = directConversationId(one.playerId, other.playerId);
  const write = ({ playerId }) =>
    send(playerId, 'message', conversationId, { conversationId, id: randomUUID() });
  return Promise.all(pick([[one], [one], [one, one], [one, other]]).map(write));
}

function toggleFollow({ send, cast, pick }) {
  const [followerId, followeeId] = cast.map(({ playerId }) => playerId);
  const id = `${followerId}_${followeeId}`;
  const tap = (isOn) => send(followerId, 'follow', id, { id, isOn, followerId, followeeId });
  return Promise.all(pick([[true], [true], [true, false], [true, false, true]]).map(tap));
}

const rename = ({ send, cast: [{ playerId }] }) =>
  send(playerId, 'rename', 'profile', { displayName: `Renamed ${playerId.slice(0, 8)}` });

export const operations = {
  chat: { weight: 20, run: chat },
  toggleFollow: { weight: 10, run: toggleFollow },
  rename: { weight: 2, run: rename },
};

async function checkConversation(conversationId, sent, { messages, notifications }) {
  const timeOf = ({ id }) => messages.get(id)?.createdAt.toMillis();
  const checkMember = async (playerId) => {
    const path = `players/${playerId}/inbox/${conversationId}`;
    const ownTimes = sent.filter((message) => message.playerId === playerId).map(timeOf);
    const untold = sent.filter(
      ({ id, playerId: senderId }) =>
        senderId !== playerId && !notifications.has(`message_${id}_${playerId}`),
    );
    return [
      ...differ(path, (await stored(path))?.lastMessageAt, Math.max(...sent.map(timeOf))),
      ...differ(`${path} was not told of`, untold, []),
      ...differ(`${path} sent at`, ownTimes, ownTimes.toSorted()),
    ];
  };
  return (await Promise.all(conversationId.split('_').map(checkMember))).flat();
}

export async function checkMessages(league) {
  const [messages, notifications] = await Promise.all(['messages', 'notifications'].map(storedIn));
  const sent = league.acknowledged('message');
  const sentIds = sent.map(({ id }) => id);
  const differences = differInIds('messages', messages, sentIds);
  for (const id of new Set(sent.map(({ conversationId }) => conversationId))) {
    const inIt = sent.filter(({ conversationId }) => conversationId === id);
    differences.push(...(await checkConversation(id, inIt, { messages, notifications })));
  }
  return differences;
}

export async function checkProfiles(league) {
  const [players, follows] = await Promise.all(['players', 'follows'].map(storedIn));
  const lastTaps = new Map(league.acknowledged('follow').map(({ id, isOn }) => [id, isOn]));
  const followIds = [...lastTaps.keys()].filter((id) => lastTaps.get(id));
  const count = (role, playerId) =>
    [...follows.values()].filter((follow) => follow[role] === playerId).length;
  return [
    ...differInIds('follows', follows, followIds),
    ...[...players.values()].flatMap(({ id, followerCount, followingCount }) =>
      differ(
        `players/${id} followers and following`,
        [followerCount, followingCount],
        [count('followeeId', id), count('followerId', id)],
      ),
    ),
    ...league
      .acknowledged('rename')
      .flatMap(({ playerId, displayName }) =>
        differ(`players/${playerId}`, players.get(playerId).displayName, displayName),
      ),
  ];
}
