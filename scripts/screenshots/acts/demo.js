// The league that `npm start` seeds, as its first sign-in sees it.
import { signInWithEmailAndPassword } from 'firebase/auth';
import { db } from '../../../functions/lib/admin.js';
import { stored } from '../../../tests/support/backend.js';
import { DEMO_SIGN_INS, seedLeague } from '../../demo/seedLeague.js';
import { connect } from '../../lib/client.js';
import { switchTo, type } from '../steps.js';

export async function seed() {
  await seedLeague();
  const [client, [{ email, password }]] = [connect(), DEMO_SIGN_INS];
  const { user } = await signInWithEmailAndPassword(client.auth, email, password);
  const { playerId } = await stored(`accounts/${user.uid}`);
  const { docs } = await db().collection('ratingChanges').where('playerId', '==', playerId).get();
  const win = docs.map((change) => change.data()).find(({ won, mode }) => won && mode === '1v1');
  return { me: { ...client, playerId }, win: win.gameId };
}

export const scenes = {
  home: { as: 'me', readme: 'home', also: ['wide'] },
  game: { as: 'me', path: 'games/:win', readme: 'game' },
  rankings: { as: 'me', path: 'rankings', then: switchTo('Global'), readme: 'rankings' },
  profile: { as: 'me', path: 'players/:me' },
  stats: { as: 'me', path: 'players/:me/stats', readme: 'stats' },
  search: { as: 'me', path: 'new-message', then: type('Search players', 's'), readme: 'search' },
};
