import { randomUUID } from 'node:crypto';
import { doc, setDoc } from 'firebase/firestore';
import { DAY, HOUR } from '../../functions/domain/time.js';
import { closeClients, logGame, onboard, playGame, signUp } from '../lib/client.js';
import { openDirect, sendMessage, startGroup } from '../lib/social.js';
import { ROSTER } from './roster.js';

const COURTS = ['Make-Believe Park', 'Demo Street Gym', 'Sample Rec Center'];
const SEASON = [
  { size: 3, games: 9 },
  { size: 2, games: 13 },
  { size: 1, games: 36 },
];

export const DEMO_SIGN_INS = ROSTER.slice(0, 2).map(({ signIn }) => signIn);

/** Walks round the roster with a stride that changes each lap, so that everyone meets. */
function sidesFor(players, size, turn) {
  const stride = [1, 2, 4, 5][Math.floor(turn / players.length)];
  const onCourt = Array.from(
    { length: 2 * size },
    (_, seat) => players[(turn + seat * stride) % players.length],
  );
  return [onCourt.slice(0, size), onCourt.slice(size)];
}

async function playSeason(players) {
  for (const { size, games } of SEASON) {
    for (let turn = 0; turn < games; turn += 1) {
      const losingScore = 9 + ((turn * 7) % 11);
      const [scoreA, scoreB] = (turn * turn) % 7 < 3 ? [21, losingScore] : [losingScore, 21];
      await playGame(...sidesFor(players, size, turn), {
        scoreA,
        scoreB,
        playedAt: new Date(Date.now() - (games - turn) * 17 * HOUR),
        courtName: COURTS[turn % COURTS.length],
      });
    }
  }
}

async function planNextWeek([allie, buzz, sky, cross]) {
  await logGame([buzz], [allie], { scoreA: 21, scoreB: 18, courtName: COURTS[0] });
  await sendMessage(buzz, await openDirect(buzz, allie), 'Good game. Rematch on Saturday?');
  await sendMessage(sky, await startGroup(sky, [allie, buzz, cross]), 'Who has next?');
  await setDoc(doc(allie.db, 'recurringSeries', randomUUID()), {
    hostId: allie.playerId,
    title: 'Demo evening run',
    court: COURTS[0],
    mode: '3v3',
    weekdays: [2, 4, 6],
    startTime: '18:00',
    timeZone: 'America/Chicago',
    endDate: new Date(Date.now() + 60 * DAY).toISOString().slice(0, 10),
    cancelledDates: [],
  });
}

/** Fills the local stack through the calls that the app makes, with no more rights than it has. */
export async function seedLeague() {
  const players = [];
  for (const { signIn, profile } of ROSTER)
    players.push(await onboard(await signUp(signIn), profile));
  await playSeason(players);
  await planNextWeek(players);
  await closeClients();
}
