import { refusal, stored } from '../support/backend.js';
import { AUSTIN, connect, newPlayer, newUser, uniqueName } from '../support/players.js';

const profileOf = ({ playerId }) => stored(`players/${playerId}`);

describe('createProfile', () => {
  test('tidies what was typed, and stores no position', async () => {
    const name = uniqueName('Noël');
    const player = await newPlayer({
      displayName: `  ${name.normalize('NFD')} `,
      city: ' São  Tomé ',
      state: 'texas',
      country: 'united states',
    });
    const profile = await profileOf(player);
    expect(profile).toMatchObject({
      authId: player.authId,
      displayName: name,
      city: 'São Tomé',
      cityKey: 'saotome',
      state: 'TX',
      country: 'US',
      shareLocation: false,
      isPro: false,
    });
    expect(profile).not.toHaveProperty('lat');
  });

  test('gives a retry the same player', async () => {
    const { call, displayName, playerId } = await newPlayer();
    expect(await call('createProfile', { displayName, ...AUSTIN })).toEqual({ playerId });
  });

  test('gives a name to one of two players who claim it at once', async () => {
    const name = uniqueName('Ace');
    const claims = await Promise.allSettled(
      [name, `${name.toUpperCase()}\u200b`].map((displayName) => newPlayer({ displayName })),
    );
    expect(claims.filter(({ reason }) => reason)).toMatchObject([
      { reason: refusal('already-exists', 'name-taken') },
    ]);
  });

  test.each([
    [{ displayName: 'Al' }, 'name-length'],
    [{ displayName: 'x'.repeat(21) }, 'name-length'],
    [{ displayName: '...' }, 'name-needs-letter'],
    [{ displayName: 23 }, 'invalid-field'],
    [{ city: 'x'.repeat(61) }, 'over-limit'],
    [{ state: 'Ontario' }, 'unknown-state'],
    [{ country: 'Atlantis' }, 'unknown-country'],
  ])('refuses %j', async (profile, reason) => {
    await expect(newPlayer(profile)).rejects.toMatchObject(refusal('invalid-argument', reason));
  });

  test('needs a sign-in', async () => {
    await expect(connect().call('createProfile', {})).rejects.toMatchObject(
      refusal('unauthenticated', 'signed-out'),
    );
  });
});

describe('updateProfile', () => {
  test('frees the old name and holds the new one', async () => {
    const player = await newPlayer();
    const displayName = uniqueName('A/B..');
    await player.call('updateProfile', { displayName });
    await expect(newPlayer({ displayName: player.displayName })).resolves.toHaveProperty(
      'playerId',
    );
    await expect(newPlayer({ displayName })).rejects.toMatchObject(
      refusal('already-exists', 'name-taken'),
    );
  });

  test('keeps a rounded position only while sharing is on', async () => {
    const player = await newPlayer();
    const position = { lat: 30.26715, lng: -97.74306 };
    await player.call('updateProfile', { shareLocation: true, position });
    expect(await profileOf(player)).toMatchObject({ lat: 30.27, lng: -97.74 });

    await player.call('updateProfile', { shareLocation: false });
    await player.call('updateProfile', { position });
    expect(await profileOf(player)).not.toHaveProperty('lat');
  });

  test('needs a profile', async () => {
    await expect((await newUser()).call('updateProfile', {})).rejects.toMatchObject(
      refusal('permission-denied', 'no-profile'),
    );
  });
});
