import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { deleteAccount } from '../../functions/account/index.js';
import { auth } from '../../functions/lib/admin.js';
import { erasePlayer } from '../../functions/players/erase.js';
import { accountRef, deletionRef } from '../../functions/players/refs.js';
import { auditRatings } from '../../functions/stats/audit.js';
import { openDirect, postHighlight, sendMessage, startGroup } from '../../scripts/lib/social.js';
import { eventually, stored } from '../support/backend.js';
import { everyDocument } from '../support/everyDocument.js';
import { logGame, newPlayer, newPlayers, playGame } from '../support/players.js';
import { aSeries } from '../support/series.js';

async function collectionsHolding(words) {
  const holders = (await everyDocument()).filter(({ text }) => text.includes(words));
  return [...new Set(holders.map(({ path }) => path.split('/').at(-2)))].sort();
}

const finished = ({ authId }) =>
  eventually(async () => expect(await stored(`deletions/${authId}`)).toBeNull());

const follow = ({ db, playerId: followerId }, { playerId: followeeId }) =>
  setDoc(doc(db, 'follows', `${followerId}_${followeeId}`), {
    followerId,
    followeeId,
    createdAt: serverTimestamp(),
  });

async function useEveryFeature(player, [rival, friend], words) {
  await playGame([player], [rival]);
  await logGame([player], [friend]);
  const gameId = await logGame([friend], [player], { scoreA: 11, scoreB: 2 });
  await player.call('respondToGame', { gameId, decision: 'dispute', reason: words });
  await player.call('reportGame', { gameId, reason: words });
  await Promise.all([follow(player, rival), follow(rival, player)]);
  await sendMessage(player, await openDirect(player, rival), words);
  await sendMessage(player, await startGroup(player, [rival, friend]), words);
  await postHighlight(player, words);
  await setDoc(
    doc(player.db, 'recurringSeries', randomUUID()),
    aSeries(player.playerId, { title: words }),
  );
  await setDoc(doc(player.db, 'settings', player.playerId), { notifications: true });
  await player.call('redeemReceipt', { receipt: `local:monthly:${Date.now()}:${randomUUID()}` });
}

test("a deleted player's name, uid and words are nowhere, and other records stand", async () => {
  const leaver = await newPlayer({ position: { lat: -45.87, lng: 170.5 } });
  const others = await newPlayers(2);
  const [rival] = others;
  const [words, surname] = [randomUUID(), leaver.displayName.split(' ')[1]];
  await useEveryFeature(leaver, others, words);
  expect(await collectionsHolding(words)).toEqual(expect.arrayContaining(['messages', 'notes']));

  await leaver.call('deleteAccount');
  await expect(auth().getUser(leaver.authId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  await finished(leaver);

  await eventually(async () => {
    for (const trace of [leaver.displayName, `player${surname}`, leaver.authId, words]) {
      expect(await collectionsHolding(trace)).toEqual([]);
    }
    expect(await stored(`players/${rival.playerId}`)).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });
  // The bare uuid stays in what other players own, where the app shows it as a deleted player.
  expect(await collectionsHolding(leaver.playerId)).toEqual([
    'conversations',
    'games',
    'inbox',
    'notifications',
  ]);
  expect(await stored(`modeRatings/${rival.playerId}_1v1`)).toMatchObject({
    rating: 984,
    losses: 1,
  });
  expect(await auditRatings()).toEqual([]);
  await expect(newPlayer({ displayName: leaver.displayName })).resolves.toHaveProperty('playerId');
});

test('a deletion that was interrupted finishes on retry', async () => {
  const leaver = await newPlayer();
  const { authId, playerId } = leaver;
  const highlightId = await postHighlight(leaver, 'Last dunk');
  await accountRef(authId).delete();
  await erasePlayer(playerId);

  await deletionRef(authId).create({ playerId });
  await finished(leaver);
  expect(await stored(`highlights/${highlightId}`)).toBeNull();
  await expect(auth().getUser(authId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('deleting needs a password given in the last five minutes', async () => {
  const { authId } = await newPlayer();
  const token = { auth_time: Date.now() / 1000 - 301 };
  await expect(deleteAccount.run({ auth: { uid: authId, token } })).rejects.toMatchObject({
    details: { reason: 'password-needed' },
  });
  expect(await stored(`accounts/${authId}`)).not.toBeNull();
});
