import { spawnSync } from 'node:child_process';
import { FieldValue, Firestore } from 'firebase-admin/firestore';
import { pairId, recordWith } from '../../../functions/domain/pairs.js';
import { modeRatingRef } from '../../../functions/players/refs.js';
import { changeRef, historyRef, pairRef } from '../../../functions/stats/refs.js';
import { stored } from '../../support/backend.js';
import { audit, enrol, verifyGame } from '../../support/games.js';

const ONE_MORE = FieldValue.increment(1);

let players, playerId, otherId, gameId;
beforeAll(async () => {
  const [ana, ben, cal, dee] = (players = await enrol(4));
  [playerId, otherId] = [ana.playerId, ben.playerId];
  await verifyGame([ana, ben], [cal, dee]);
  await verifyGame([ana, cal], [ben, dee], { scoreA: 8 });
  gameId = await verifyGame([ben, cal], [ana, dee]);
});

const refs = {
  change: () => changeRef({ gameId, playerId }),
  rating: () => modeRatingRef(playerId, '2v2'),
  history: () => historyRef({ playerId, mode: '2v2', page: 0 }),
  pair: () => pairRef([playerId, otherId]),
};

async function whileSpoiled(ref, spoil, check) {
  const original = await ref.get();
  await spoil(ref);
  const findings = await check();
  await (original.exists ? ref.set(original.data()) : ref.delete());
  return findings;
}

const findings = async () => (await audit(players)).join('\n');

test('honest games leave no difference, and a record against and beside each player', async () => {
  expect(await findings()).toBe('');
  const pair = await stored(`pairRecords/${pairId([playerId, otherId])}`);
  expect(recordWith(pair, ['2v2'], playerId)).toEqual({
    against: { wins: 0, losses: 2 },
    beside: { wins: 1, losses: 0 },
  });
});

test.each([
  ['change', 'after'],
  ['change', 'before'],
  ['change', 'k'],
  ['change', 'pointsFor'],
  ['change', 'opponentAverage'],
  ['rating', 'rating'],
  ['rating', 'losses'],
  ['rating', 'sortKey'],
  ['rating', 'stats.peak.value', 'stats'],
  ['history', 'lines.2', '2'],
  ['pair', '2v2.bothLost'],
])("a planted difference in a %s's %s is reported", async (...[kind, field, named = field]) => {
  const spoil = (ref) => ref.update({ [field]: ONE_MORE });
  expect(await whileSpoiled(refs[kind](), spoil, findings)).toContain(
    `${refs[kind]().path}: ${named} is`,
  );
});

test('a missing change is reported, and so is one with no game', async () => {
  expect(await whileSpoiled(refs.change(), (ref) => ref.delete(), findings)).toContain(
    `games/${gameId}: is Verified, but did not rate ${playerId}`,
  );
  const stray = { ...(await refs.change().get()).data(), gameId: 'never-played' };
  expect(await whileSpoiled(changeRef(stray), (ref) => ref.set(stray), findings)).toContain(
    'has no Verified game',
  );
});

test('the command fails on a difference, and passes without it', async () => {
  // A project of its own, since other tests plant ratings that no game explains.
  const project = 'demo-audit';
  const run = () =>
    spawnSync(process.execPath, ['scripts/audit.js', '--project', project], { encoding: 'utf8' });
  const elsewhere = new Firestore({ projectId: project });
  const planted = await whileSpoiled(
    elsewhere.doc('modeRatings/nobody_1v1'),
    (ref) => ref.set({ rating: 2000 }),
    run,
  );
  await elsewhere.terminate();

  expect(planted).toMatchObject({ status: 1, stdout: 'modeRatings/nobody_1v1: has no player\n' });
  expect(run().status).toBe(0);
});
