import { countFollow } from '../../functions/follows/countFollow.js';
import { eraseFollows } from '../../functions/follows/erase.js';
import { erasePlayer } from '../../functions/players/erase.js';
import { noteMessaged, notePlayed } from '../../functions/search/knownPeople.js';
import { eventually, stored } from '../support/backend.js';
import { newPlayers, uniqueName } from '../support/players.js';
import { block } from '../support/social.js';
import { follow, namesKnown, unblock, unfollow } from '../support/ties.js';

const idsOf = (players) => players.map(({ playerId }) => playerId);

const countsBecome = (player, followerCount, followingCount) =>
  eventually(async () =>
    expect(await stored(`players/${player.playerId}`)).toMatchObject({
      followerCount,
      followingCount,
    }),
  );

const knownBecome = (player, kind, others) =>
  eventually(async () =>
    expect(await namesKnown(player, kind)).toEqual(others.map((one) => one.displayName).sort()),
  );

const deliverAgain = (...pair) => countFollow.run({ params: { followId: idsOf(pair).join('_') } });

const noteGame = (status, { playerId: submittedBy }, opponent) =>
  notePlayed({ status, submittedBy, teamA: [submittedBy], teamB: [opponent.playerId] });

test('counts stay right under rapid taps and repeated, late triggers', async () => {
  const [fan, star] = await newPlayers(2);
  await follow(star, fan);
  await countsBecome(fan, 1, 0);
  for (const tap of [follow, unfollow, follow, unfollow, follow]) await tap(fan, star);
  await Promise.all([deliverAgain(fan, star), deliverAgain(fan, star)]);
  await countsBecome(star, 1, 1);
  await countsBecome(fan, 1, 1);
  await knownBecome(fan, 'followed', [star]);

  await unfollow(fan, star);
  await countsBecome(star, 0, 1);
  await deliverAgain(fan, star);
  await countsBecome(star, 0, 1);
  await countsBecome(fan, 1, 0);
  await knownBecome(fan, 'followed', []);
});

test('a game introduces its submitter only once it is verified, and a rename follows', async () => {
  const [submitter, opponent] = await newPlayers(2);
  await noteGame('Pending', submitter, opponent);
  expect(await namesKnown(submitter, 'played')).toEqual([opponent.displayName]);
  expect(await namesKnown(opponent, 'played')).toEqual([]);
  await noteGame('Verified', submitter, opponent);
  expect(await namesKnown(opponent, 'played')).toEqual([submitter.displayName]);

  const displayName = uniqueName('Renamed');
  await submitter.call('updateProfile', { displayName });
  await knownBecome(opponent, 'played', [{ displayName }]);
});

test('a block ends a follow, and keeps the blocker out of the people you know', async () => {
  const [blocker, pest] = await newPlayers(2);
  await follow(pest, blocker);
  await countsBecome(blocker, 1, 0);
  await noteMessaged(idsOf([pest, blocker]));

  await block(blocker, pest);
  await knownBecome(blocker, 'blocked', [pest]);
  await countsBecome(blocker, 0, 0);
  await noteGame('Verified', pest, blocker);
  for (const kind of ['followed', 'messaged', 'played']) {
    expect(await namesKnown(pest, kind)).toEqual([]);
  }

  await unblock(blocker, pest);
  await knownBecome(blocker, 'blocked', []);
});

test("a deleted player leaves everyone's counts and lists, and no late event brings them back", async () => {
  const [leaver, friend] = await newPlayers(2);
  await follow(leaver, friend);
  await countsBecome(friend, 1, 0);
  await follow(friend, leaver);
  await countsBecome(friend, 1, 1);
  await noteMessaged(idsOf([leaver, friend]));

  await erasePlayer(leaver.playerId);
  await eraseFollows(leaver.playerId);
  await countsBecome(friend, 0, 0);
  await deliverAgain(leaver, friend);
  await noteMessaged(idsOf([leaver, friend]));

  expect(await stored(`players/${leaver.playerId}`)).toBeNull();
  for (const kind of ['followed', 'messaged']) {
    expect(await namesKnown(friend, kind)).toEqual([]);
    expect(await stored(`knownPeople/${leaver.playerId}_${kind}`)).toBeNull();
  }
});
