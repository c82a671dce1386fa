import { randomUUID } from 'node:crypto';
import { doc, setDoc } from 'firebase/firestore';
import { dispute, hoursAgo, plantGame, verifyGame } from '../../../tests/support/games.js';
import { newPlayer } from '../../../tests/support/players.js';
import { aSeries } from '../../../tests/support/series.js';
import * as social from '../../../tests/support/social.js';
import { follow } from '../../../tests/support/ties.js';
import { hostTournament, openPortal, wonTournament } from '../../../tests/support/tournaments.js';

/** Each has 20 characters, the most that a name can. */
const NAMES = [
  'WWWWWWWWWWWWWWWWWWWW',
  'MMMMMMMMMMMMMMMMMMMM',
  'Maximilian Hammersen',
  'Oluwadamilola Adeoye',
  'Emmanuelle Beauchamp',
  'Muhammad Abdulrahman',
  'Wojciech Szczepański',
  'Guadalupe Montemayor',
  'DowntownSharpshooter',
  'Christopher Summeral',
  'Bartholomew Cummings',
];
const HOME = { city: 'Rancho Santa Margarita', state: 'CA' };
export const CENTRE = { lat: 33.64, lng: -117.6 };
const COURT = 'Martin Luther King Jr. Recreation Center';
const SPEECH =
  'Full court at seven, and bring a light and a dark shirt. If the gym is locked we move outside.';

async function seedGames(players) {
  const [me, rival, third] = players;
  const played = (hours, fields) => ({ playedAt: hoursAgo(hours), courtName: COURT, ...fields });
  for (let turn = 0; turn < 10; turn += 1) {
    const score = { scoreA: turn % 3 ? 21 : turn, scoreB: 10 + turn };
    await verifyGame([me], [turn % 2 ? rival : third], played(240 - 24 * turn, score));
  }
  const [ours, theirs] = [0, 1].map((side) => players.filter((_, seat) => seat % 2 === side));
  const disputed = await plantGame([me], [rival], played(5));
  await dispute(rival, disputed, { reason: SPEECH, proposedScoreA: 115, proposedScoreB: 121 });
  return {
    disputed,
    verified: await verifyGame(ours, theirs, played(4, { scoreA: 200, scoreB: 188 })),
    latest: await verifyGame([me], [third], played(3)),
    toAnswer: await plantGame(theirs, ours, played(2, { scoreA: 108, scoreB: 100 })),
    awaited: await plantGame([me], [third], played(1, { scoreB: 19 })),
  };
}

async function seedChats([me, rival, ...others]) {
  const direct = await social.openDirect(me, rival);
  const group = await social.startGroup(me, [rival, ...others]);
  for (const conversationId of [direct, group]) {
    await social.deliveredMessage(rival, conversationId, SPEECH);
    await social.deliveredMessage(me, conversationId, 'W'.repeat(40));
  }
  await social.deliveredMessage(others[0], await social.openDirect(others[0], me), SPEECH);
  return { direct, group };
}

async function seedCups([me, rival, ...others], host) {
  const portal = await openPortal(host);
  const form = { name: 'Rancho Santa Margarita Summer Showdown', courtName: COURT, mode: '2v2' };
  const open = await hostTournament(portal, { ...form, maxTeams: '32', entryFee: '125' });
  await open.payIn([rival, others[0]]);
  const live = await hostTournament(portal, form);
  for (const team of [[me, rival], others.slice(0, 2), others.slice(2, 4)]) await live.enter(team);
  await live.post('start');
  const won = await wonTournament(portal, { winners: [me], losers: [rival], entryFee: '125' });
  return { openCup: open.tournamentId, liveCup: live.tournamentId, wonCup: won.tournamentId };
}

export async function seedCrowd() {
  const everyone = [];
  for (const [seat, displayName] of NAMES.entries()) {
    const [north, east] = [Math.cos(2 * seat), Math.sin(2 * seat)].map((way) => (way * seat) / 80);
    const position = { lat: CENTRE.lat + north, lng: CENTRE.lng + east };
    everyone.push(await newPlayer({ displayName, ...HOME, position }));
  }
  const [players, outcast] = [everyone.slice(0, -1), everyone.at(-1)];
  const [[me, rival], host, series] = [players, players.at(-1), randomUUID()];

  await follow(me, rival);
  await social.block(me, outcast);
  const weekly = {
    title: 'Wednesday night full-court regulars',
    court: COURT,
    weekdays: [1, 3, 5],
  };
  await setDoc(doc(me.db, 'recurringSeries', series), aSeries(me.playerId, weekly));
  const highlight = await social.postHighlight(rival, SPEECH);
  const ids = await Promise.all([seedGames(players), seedChats(players), seedCups(players, host)]);
  return Object.assign({ me, rival, host, series, highlight }, ...ids);
}
