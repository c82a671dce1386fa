import * as browsing from './activities/browsing.js';
import { checkGames } from './activities/gameChecks.js';
import * as games from './activities/games.js';
import * as money from './activities/money.js';
import * as social from './activities/social.js';
import { FAULTS } from './faults.js';
import { openLeague } from './league.js';
import { planSteps } from './plan.js';

const REQUESTS = { ...games.requests, ...social.requests, ...money.requests, ...browsing.requests };
const OPERATIONS = {
  ...games.operations,
  ...social.operations,
  ...money.operations,
  ...browsing.operations,
};
const CHECKS = [
  checkGames,
  social.checkMessages,
  social.checkProfiles,
  money.checkMoney,
  browsing.checkPages,
];

/** The functions that lose a worker, each with an operation that sets it to work. */
const VICTIMS = { onGameWritten: 'logGame', respondToGame: 'approve' };
const STEPS_AT_ONCE = 8;
const STEPS_PER_ROUND = 25;

/** Runs a step. Its fault strikes the first phone that it uses, as that phone sends. */
async function perform(league, { operation, fault, repeatsEvent, cast, pick }, count) {
  let striking;
  function send(playerId, ...item) {
    const phone = league.phoneOf(playerId);
    if (fault) striking ??= FAULTS[fault](phone, pick).then(() => count(fault));
    return league.send(phone, ...item);
  }
  const event = repeatsEvent && pick(league.events.slice(-pick([3, 30, Infinity])));
  await Promise.all([
    OPERATIONS[operation].run({ league, cast, pick, send }),
    event && event.deliver().then(() => count('triggers delivered twice')),
  ]);
  await striking;
}

/** Resolves to a `tally` of what happened, and the `differences` from what should have. */
export async function soak(workers, { seed, players, operations }) {
  const league = await openLeague(players, REQUESTS);
  const { phones } = league;
  const steps = planSteps({
    seed,
    count: operations,
    operations: OPERATIONS,
    faults: FAULTS,
    phones,
  });
  const tally = {};
  const count = (what) => (tally[what] = (tally[what] ?? 0) + 1);
  const killedAt = {};

  for (const [index, [name, operation]] of Object.entries(VICTIMS).entries()) {
    const step = steps[Math.floor((steps.length * (index + 1)) / 4)];
    const wake = () => perform(league, { operation, cast: step.cast, pick: step.pick }, count);
    const killAtWork = await workers.firstWorkerOf(name, wake);
    await workers.idle();
    step.kill = async () => {
      await killAtWork(step.pick([5, 10, 20]));
      killedAt[name] = Date.now();
      count('killed workers');
    };
  }

  const remaining = steps.entries();
  const markers = [];
  async function takeSteps() {
    for (const [index, step] of remaining) {
      // Triggers may fall two rounds behind, and no more.
      const round = Math.floor(index / STEPS_PER_ROUND);
      markers[round] ??= workers.caughtUp();
      await markers[round - 1];
      await Promise.all([perform(league, step, count), step.kill?.()]);
      if (count('operations') % 250 === 0) console.log(`${tally.operations} of ${operations}`);
    }
  }
  await Promise.all(Array.from({ length: STEPS_AT_ONCE }, takeSteps));
  await workers.idle();

  // Production retries the event that a killed worker held. It could be any from before the kill.
  for (const { name, at, deliver } of league.events) {
    if (at <= killedAt[name]) await deliver();
  }
  await workers.idle();

  const differences = [...workers.seen.crashes, ...league.unexplainedRefusals()];
  for (const check of CHECKS) differences.push(...(await check(league)));
  for (const { kind, refused } of league.outcomes) count(`${kind}: ${refused ?? 'acknowledged'}`);
  return { tally: { ...tally, 'interrupted functions': workers.seen.interrupted }, differences };
}
