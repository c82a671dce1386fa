import { HOUR } from '../../functions/domain/time.js';
import { closeClients, logGame, onboard, playGame, signUp } from '../lib/client.js';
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

/** Fills the local stack through the calls that the app makes, with no more rights than it has. */
export async function seedLeague() {
  const players = [];
  for (const { signIn, profile } of ROSTER)
    players.push(await onboard(await signUp(signIn), profile));
  await playSeason(players);

  const [allie, buzz] = players;
  await logGame([buzz], [allie], { scoreA: 21, scoreB: 18, courtName: COURTS[0] });
  await closeClients();
}
