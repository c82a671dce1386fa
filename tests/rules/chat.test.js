import { randomUUID } from 'node:crypto';
import {
  collection,
  doc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { WALLPAPERS, directConversationId } from '../../functions/domain/conversations.js';
import { MAX_LENGTH } from '../../functions/domain/limits.js';
import { OTHER, OWNER, SOME_ID, THIRD, as, describeAccess, isAllowed, plant } from './harness.js';

const DIRECT_ID = directConversationId(OWNER, THIRD);
const DIRECT = `conversations/${DIRECT_ID}`;
const GROUP = `conversations/${SOME_ID}`;
const ENTRY = `players/${OWNER}/inbox/${DIRECT_ID}`;
const conversations = {
  [DIRECT]: { type: 'direct', memberIds: [OWNER, THIRD] },
  [GROUP]: { type: 'group', memberIds: [OWNER, THIRD], formerMemberIds: [OTHER] },
};
const message = { senderId: OWNER, text: 'Rematch?', createdAt: serverTimestamp() };
const entry = { playerId: OWNER, status: 'unread', lastMessageAt: 50 };

describeAccess('conversations', {
  path: GROUP,
  data: conversations[GROUP],
  change: { name: 'Mine now' },
  filters: [where('memberIds', 'array-contains', OWNER)],
  allow: { get: ['owner'], list: ['owner'] },
});

for (const [path, { type }] of Object.entries(conversations)) {
  describeAccess(`messages, ${type}`, {
    path: `${path}/messages/${SOME_ID}`,
    data: message,
    given: conversations,
    allow: { get: ['owner'], list: ['owner'], create: ['owner'] },
  });
}

describeAccess('inbox', {
  path: ENTRY,
  data: entry,
  change: { wallpaper: 'net', readAt: 50, clearedAt: 1, status: 'read' },
  allow: { get: ['owner'], list: ['owner'], update: ['owner'] },
  serverOnly: {
    playerId: OTHER,
    type: 'group',
    name: 'Mine now',
    memberIds: [OWNER],
    formerMemberIds: [THIRD],
    lastMessage: { text: 'Made up' },
    lastMessageAt: 1,
  },
});

describeAccess('conversationStarts', { path: `conversationStarts/${OWNER}`, data: { times: [] } });

describe('a message', () => {
  const send = (path, fields, actor = 'owner') =>
    isAllowed(setDoc(doc(as(actor), path, 'messages', randomUUID()), { ...message, ...fields }));

  beforeEach(() => plant(conversations));

  test('has some text, up to the limit', async () => {
    expect(await send(GROUP, { text: 'x'.repeat(MAX_LENGTH.message) })).toBe(true);
    for (const text of ['x'.repeat(MAX_LENGTH.message + 1), '', ' \n', 23]) {
      expect(await send(GROUP, { text })).toBe(false);
    }
  });

  test("is its sender's, at the server's time, with no other field", async () => {
    for (const fields of [{ senderId: THIRD }, { createdAt: new Date(0) }, { pinned: true }]) {
      expect(await send(GROUP, fields)).toBe(false);
    }
  });

  test('is refused from a stranger or a former member', async () => {
    expect(await send(DIRECT, { senderId: OTHER }, 'other')).toBe(false);
    expect(await send(GROUP, { senderId: OTHER }, 'other')).toBe(false);
  });

  test.each([`${THIRD}_${OWNER}`, `${OWNER}_${THIRD}`])(
    'is refused by a block either way, except in a group (%#)',
    async (blockId) => {
      await plant({ [`blocks/${blockId}`]: { createdAt: new Date() } });
      expect(await send(DIRECT)).toBe(false);
      expect(await send(GROUP)).toBe(true);
    },
  );

  test('needs the server to start the conversation, though the pair can already listen', async () => {
    await plant({ [DIRECT]: null });
    expect(await send(DIRECT)).toBe(false);
    expect(await isAllowed(getDocs(collection(as('owner'), DIRECT, 'messages')))).toBe(true);
  });
});

describe('an inbox entry', () => {
  const create = (path, fields) => isAllowed(setDoc(doc(as('owner'), path), fields));
  const change = async (fields) => {
    await plant({ [ENTRY]: entry });
    return isAllowed(updateDoc(doc(as('owner'), ENTRY), fields));
  };

  test('takes only the known wallpapers', async () => {
    for (const wallpaper of [null, ...WALLPAPERS]) expect(await change({ wallpaper })).toBe(true);
    expect(await change({ wallpaper: 'plaid' })).toBe(false);
  });

  test('is created by its owner only for the wallpaper of a direct conversation', async () => {
    expect(await create(`players/${OWNER}/inbox/${SOME_ID}`, { wallpaper: 'net' })).toBe(false);
    expect(await create(ENTRY, { wallpaper: 'net', status: 'read' })).toBe(false);
    expect(await create(ENTRY, { wallpaper: 'net' })).toBe(true);
  });

  test("can't be read or hidden past a message that its owner hasn't seen", async () => {
    expect(await change({ status: 'read', readAt: 49 })).toBe(false);
    expect(await change({ status: 'hidden', clearedAt: 49 })).toBe(false);
    expect(await change({ status: 'hidden', clearedAt: 50 })).toBe(true);
  });

  test('keeps its times as numbers', async () => {
    expect(await change({ readAt: 'now' })).toBe(false);
    expect(await change({ clearedAt: 'now' })).toBe(false);
  });
});
