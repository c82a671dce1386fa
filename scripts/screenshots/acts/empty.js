// The first player of a new installation.
import { goOffline } from '../../../tests/e2e/support/network.js';
import { newPlayer, newUser } from '../../../tests/support/players.js';
import { failCalls, inTurn, press, type } from '../steps.js';

export async function seed() {
  return { visitor: await newUser(), rookie: await newPlayer({ displayName: 'Rookie' }) };
}

const rookieAt = (path, scene) => ({ as: 'rookie', path, ...scene });
const also = ['keyboard'];

export const scenes = {
  'sign-in': { also: ['wide'] },
  credentials: { then: inTurn(press('Sign in'), press('Sign in')), also: ['keyboard', 'wide'] },
  onboarding: { as: 'visitor', also },
  countries: { as: 'visitor', then: press(/^Country:/), also },
  home: rookieAt(''),
  rankings: rookieAt('rankings'),
  'rankings-error': rookieAt('rankings', { first: failCalls }),
  nearby: rookieAt('nearby'),
  inbox: rookieAt('inbox'),
  'log-game': rookieAt('log', { then: press('Save game'), also }),
  history: rookieAt('players/:rookie/games'),
  stats: rookieAt('players/:rookie/stats'),
  profile: rookieAt('players/:rookie'),
  settings: rookieAt('settings'),
  'delete-account': rookieAt('settings', { then: press('Delete account'), also }),
  blocked: rookieAt('settings/blocked'),
  paywall: rookieAt('pro'),
  'paywall-offline': rookieAt('pro', { then: goOffline }),
  search: rookieAt('new-message', { then: type('Search players', 'W'.repeat(20)) }),
  highlights: rookieAt('highlights'),
  'post-highlight': rookieAt('post-highlight'),
  schedule: rookieAt('schedule'),
  'new-series': rookieAt('new-series', { also }),
  tournaments: rookieAt('tournaments'),
  'tournaments-offline': rookieAt('', { then: inTurn(goOffline, press('Tournaments')) }),
  wallet: rookieAt('wallet'),
  portal: { as: 'rookie', portal: '' },
  'portal-signed-out': { portal: '' },
};
