import { doc, serverTimestamp, setDoc, updateDoc, where } from 'firebase/firestore';
import { MAX_LENGTH } from '../../functions/domain/limits.js';
import {
  OTHER,
  OWNER,
  PLAYERS,
  SOME_ID,
  THIRD,
  as,
  describeAccess,
  isAllowed,
  plant,
} from './harness.js';

describeAccess('accounts', {
  path: 'accounts/owner',
  data: { playerId: OWNER },
  allow: { get: ['owner'] },
});

describeAccess('names', { path: 'names/abc', data: { playerId: OWNER } });
describeAccess('purchases', { path: 'purchases/abc', data: { playerId: OWNER } });
describeAccess('deletions', { path: 'deletions/owner', data: { playerId: OWNER } });

describeAccess('a collection with no rule', {
  path: `unlisted/${OWNER}`,
  data: { playerId: OWNER },
});

describeAccess('players', {
  path: `players/${OWNER}`,
  data: { authId: 'owner', displayName: 'Owner', photoUrl: null },
  change: { photoUrl: 'memory://photo' },
  allow: { get: PLAYERS, update: ['owner'] },
  serverOnly: {
    id: OTHER,
    authId: 'other',
    displayName: 'Renamed',
    city: 'Reno',
    cityKey: 'reno',
    state: 'NV',
    country: 'CA',
    lat: 1,
    lng: 1,
    shareLocation: true,
    isPro: true,
    proExpiresAt: new Date(),
    roles: ['host'],
    ratings: { '1v1': 2000 },
    followerCount: 9,
    followingCount: 9,
    sportsmanshipAvg: 5,
    sportsmanshipCount: 9,
    createdAt: new Date(),
  },
});

describeAccess('settings', {
  path: `settings/${OWNER}`,
  data: { notifications: false },
  allow: { get: ['owner'], create: ['owner'], update: ['owner'] },
  serverOnly: { isPro: true },
});

describeAccess('notifications', {
  path: `notifications/event_${OWNER}`,
  data: { playerId: OWNER },
  filters: [where('playerId', '==', OWNER)],
  allow: { get: ['owner'], list: ['owner'] },
});

describeAccess('follows', {
  path: `follows/${OWNER}_${THIRD}`,
  data: { followerId: OWNER, followeeId: THIRD, createdAt: serverTimestamp() },
  allow: { get: PLAYERS, list: PLAYERS, create: ['owner'], delete: ['owner'] },
});

describeAccess('blocks', {
  path: `blocks/${OWNER}_${OTHER}`,
  data: { blockerId: OWNER, blockedId: OTHER, createdAt: serverTimestamp() },
  filters: [where('blockerId', '==', OWNER)],
  allow: { get: ['owner'], list: ['owner'], create: ['owner'], delete: ['owner'] },
});

test.each(['x', 'é', '語', '🏀'])(
  'rules measure text made of %s as the app does',
  async (character) => {
    const setPhoto = (photoUrl) =>
      isAllowed(updateDoc(doc(as('owner'), 'players', OWNER), { photoUrl }));
    const longest = character.repeat(MAX_LENGTH.url / character.length);
    expect(await setPhoto(longest)).toBe(true);
    expect(await setPhoto(`${longest}x`)).toBe(false);
  },
);

describe('a follow', () => {
  const follow = (followeeId, id = `${OWNER}_${followeeId}`) =>
    isAllowed(
      setDoc(doc(as('owner'), 'follows', id), {
        followerId: OWNER,
        followeeId,
        createdAt: serverTimestamp(),
      }),
    );

  test('needs another, existing player', async () => {
    expect(await follow(OWNER)).toBe(false);
    expect(await follow(SOME_ID)).toBe(false);
  });

  test('has only one possible id', async () => {
    expect(await follow(OTHER, `${OWNER}_again`)).toBe(false);
  });

  test('is refused by someone who blocked you', async () => {
    await plant({ [`blocks/${OTHER}_${OWNER}`]: { blockerId: OTHER, blockedId: OWNER } });
    expect(await follow(OTHER)).toBe(false);
  });
});
