import { randomUUID } from 'node:crypto';
import { onboard, signUp } from '../../scripts/lib/client.js';

export { connect, logGame, playGame } from '../../scripts/lib/client.js';

export const AUSTIN = { city: 'Austin', state: 'TX', country: 'US' };

/** Tests share one database, so each name gets an ending of its own. */
export const uniqueName = (start = 'Player') => `${start} ${randomUUID().slice(0, 6)}`;

export const newCredentials = () => ({
  email: `${randomUUID()}@example.test`,
  password: 'fast-break',
});

/** A signed-in client with no profile. */
export const newUser = () => signUp(newCredentials());

/** A signed-in client with a profile: `{ playerId, displayName, authId, email, db, call, … }`. */
export const newPlayer = async (profile) =>
  onboard(await newUser(), { displayName: uniqueName(), ...AUSTIN, ...profile });

/** One after another, since the emulator starts a process for each concurrent call. */
export async function newPlayers(count, profile) {
  const players = [];
  while (players.length < count) players.push(await newPlayer(profile));
  return players;
}
