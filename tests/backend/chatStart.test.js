import { randomUUID } from 'node:crypto';
import { createGroup, openConversation } from '../../functions/chat/index.js';
import { startsRef } from '../../functions/chat/refs.js';
import { GROUP_SIZE, directConversationId } from '../../functions/domain/conversations.js';
import { DAILY_LIMIT } from '../../functions/domain/limits.js';
import { playerRef } from '../../functions/players/refs.js';
import { refusal, stored } from '../support/backend.js';
import { withPlanted } from '../support/league.js';
import { newPlayers } from '../support/players.js';
import { block, openDirect, startGroup } from '../support/social.js';

const run = (callable, { authId }, data) => callable.run({ auth: { uid: authId }, data });

test('two players who open a chat with each other at once get one conversation', async () => {
  const pair = await newPlayers(2);
  const conversationId = directConversationId(pair[0].playerId, pair[1].playerId);
  const replies = await Promise.all(
    pair.map((player) => run(openConversation, player, { conversationId })),
  );
  expect(replies).toEqual([{ conversationId }, { conversationId }]);

  const starts = await Promise.all(pair.map(({ playerId }) => stored(startsRef(playerId).path)));
  expect(starts.flatMap((start) => start?.times ?? [])).toHaveLength(1);
});

test('a conversation opens only between the caller and someone who exists', async () => {
  const [ana, ben, stranger] = await newPlayers(3);
  for (const conversationId of [
    await openDirect(ana, ben),
    await startGroup(ana, [ben]),
    directConversationId(stranger.playerId, stranger.playerId),
  ]) {
    await expect(stranger.call('openConversation', { conversationId })).rejects.toMatchObject(
      refusal('permission-denied', 'not-a-member'),
    );
  }
  const nobody = { playerId: randomUUID() };
  await expect(openDirect(ana, nobody)).rejects.toMatchObject(
    refusal('not-found', 'direct-player-gone'),
  );
  await expect(startGroup(ana, [ben, nobody])).rejects.toMatchObject(
    refusal('not-found', 'group-player-gone', nobody),
  );
  await expect(ana.call('openConversation', { conversationId: '../x' })).rejects.toMatchObject(
    refusal('invalid-argument', 'invalid-field'),
  );
});

test('a block refuses direct messages both ways, and invitations from the blocked player', async () => {
  const [ana, pest] = await newPlayers(2);
  await block(ana, pest);
  await expect(openDirect(pest, ana)).rejects.toMatchObject(
    refusal('permission-denied', 'direct-blocked'),
  );
  await expect(startGroup(pest, [ana])).rejects.toMatchObject(
    refusal('permission-denied', 'group-blocked'),
  );
  await expect(openDirect(ana, pest)).rejects.toMatchObject(
    refusal('failed-precondition', 'unblock-to-message'),
  );
});

test(`a group holds ${GROUP_SIZE.min} to ${GROUP_SIZE.max} different people`, async () => {
  const [ana] = await newPlayers(1);
  const others = Array.from({ length: GROUP_SIZE.max }, () => ({ playerId: randomUUID() }));
  const profiles = others.map(({ playerId }) => [playerRef(playerId), { id: playerId }]);

  await withPlanted(profiles, async () => {
    for (const invited of [[], [ana], others]) {
      await expect(startGroup(ana, invited)).rejects.toMatchObject(
        refusal('invalid-argument', 'group-size', GROUP_SIZE),
      );
    }
    const fullest = await startGroup(ana, [ana, others[1], ...others.slice(1)]);
    expect((await stored(`conversations/${fullest}`)).memberIds).toHaveLength(GROUP_SIZE.max);
  });
});

test("a retry gets the same group, and a stranger can't take its id", async () => {
  const [ana, ben, stranger] = await newPlayers(3);
  const input = { conversationId: randomUUID(), playerIds: [ben.playerId] };
  expect(await run(createGroup, ana, input)).toEqual(await ana.call('createGroup', input));
  expect((await stored(startsRef(ana.playerId).path)).times).toHaveLength(1);
  await expect(stranger.call('createGroup', input)).rejects.toMatchObject(
    refusal('permission-denied', 'not-a-member'),
  );
});

test('the daily limit refuses new conversations, and not those already started', async () => {
  const [ana, ben, cy] = await newPlayers(3);
  const limit = DAILY_LIMIT.conversations;
  await startsRef(ana.playerId).set({ times: Array(limit - 1).fill(Date.now()) });
  const last = await openDirect(ana, ben);

  const overLimit = refusal('resource-exhausted', 'conversation-limit', { limit });
  await expect(openDirect(ana, cy)).rejects.toMatchObject(overLimit);
  await expect(startGroup(ana, [ben])).rejects.toMatchObject(overLimit);
  await expect(openDirect(ana, ben)).resolves.toBe(last);
});
