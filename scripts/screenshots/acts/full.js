// Every screen and the main sheets, filled with the longest things that players may type.
import { aPhoto, pickFile } from '../../../tests/e2e/support/media.js';
import { goOffline } from '../../../tests/e2e/support/network.js';
import { openDirect, sendMessage } from '../../lib/social.js';
import { inTurn, locate, press, switchTo, type } from '../steps.js';
import { CENTRE } from './crowd.js';

export { seedCrowd as seed } from './crowd.js';

const at = (path, then, ...also) => ({ as: 'me', path, then, also });
const fromMenu = (item) => inTurn(press('Conversation options'), press(item));
const pickPhoto = async (page) => pickFile(page, 'Choose from library', await aPhoto(page, ''));

async function receiveMessage(page, { rival, host }) {
  await switchTo('2v2')(page);
  await sendMessage(rival, await openDirect(rival, host), 'We have next. Can you bring a ball?');
  // With the focus, the banner stays for every view.
  await page.getByRole('link', { name: 'We have next' }).focus();
}

export const scenes = {
  home: at(''),
  rankings: at('rankings'),
  neighbours: at('rankings', press(/^You, rank/)),
  'nearby-radar': { ...at('nearby'), first: (page) => locate(page, CENTRE) },
  'nearby-city': at('nearby', press(/^Use Rancho/)),
  // As the host, so that it doesn't also drop onto the scenes being taken beside it.
  notification: { as: 'host', path: 'log', then: receiveMessage, also: ['keyboard'] },

  'log-game': at('games/:verified', press('Rematch'), 'keyboard'),
  'log-game-bench': at('log', switchTo('3v3')),
  'log-game-picker': at('log', press('Add an opponent'), 'keyboard'),
  'game-to-answer': at('games/:toAnswer'),
  'game-offline': at('games/:toAnswer', inTurn(goOffline, press('Approve'))),
  'game-dispute': at('games/:toAnswer', press('Dispute'), 'keyboard'),
  'game-withdraw': at('games/:awaited', press('Withdraw game')),
  'game-disputed': at('games/:disputed'),
  'game-verified': at('games/:verified'),
  'game-sportsmanship': at('games/:verified', press(/^Sportsmanship/)),
  history: at('players/:me/games'),

  stats: at('players/:me/stats'),
  'profile-own': at('players/:me'),
  'profile-other': at('players/:rival'),
  'edit-profile': at('edit-profile', null, 'keyboard'),
  blocked: at('settings/blocked'),

  inbox: at('inbox'),
  search: at('new-message', type('Search players', 'mm'), 'keyboard'),
  'new-group': at(
    'new-message',
    inTurn(press('New group'), (page) => page.getByRole('checkbox').first().click()),
  ),
  'chat-direct': at('conversations/:direct', type('Message', 'On my way. '.repeat(9)), 'keyboard'),
  'chat-group': at('conversations/:group'),
  'chat-menu': at('conversations/:group', press('Conversation options')),
  'chat-members': at('conversations/:group', fromMenu('Members')),
  'chat-wallpaper': at('conversations/:group', fromMenu('Wallpaper')),

  highlights: at('players/:rival/highlights'),
  highlight: at('highlights/:highlight'),
  'post-highlight': at('post-highlight', pickPhoto, 'keyboard'),

  schedule: at('schedule'),
  'series-menu': at('schedule', inTurn(switchTo('Series'), press(/5v5/))),
  'edit-series': at('series/:series'),

  tournaments: at('tournaments'),
  'tournament-open': at('tournaments/:openCup'),
  'tournament-join': at('tournaments/:openCup/join'),
  'tournament-live': at('tournaments/:liveCup'),
  'tournament-won': at('tournaments/:wonCup'),
  wallet: at('wallet'),
  'wallet-claim': at('wallet', press('Claim Prize')),
  'wallet-history': at('wallet', switchTo('History')),
  portal: { as: 'host', portal: '', also: ['wide'] },
  'portal-open': { as: 'host', portal: 'tournament?id=:openCup' },
  'portal-live': { as: 'host', portal: 'tournament?id=:liveCup' },
};
