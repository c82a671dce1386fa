// This process is not the emulator, so a function that runs here behaves as a deployed one.
import { randomUUID } from 'node:crypto';
import * as deployed from '../../functions/index.js';
import { createTournament } from '../../functions/tournaments/hosting.js';
import { ROSTER } from '../../scripts/demo/roster.js';
import { LOOPBACK } from '../../scripts/lib/localStack.js';
import { stored } from '../support/backend.js';
import { callAs, enrol, refused } from '../support/games.js';
import { connect } from '../support/players.js';
import { captured, sourcesIn } from '../support/sources.js';
import { tournamentForm } from '../support/tournaments.js';

const server = sourcesIn('functions');
const filesWith = (words, sources = server) =>
  sources.filter(({ text }) => text.includes(words)).map(({ file }) => file);

let player;

beforeAll(async () => {
  [player] = await enrol(1);
});

describe('test money', () => {
  const host = (entryType, entryFeeCents) =>
    createTournament(player.playerId, {
      ...tournamentForm(),
      maxTeams: 4,
      entryType,
      entryFeeCents,
    });
  const enter = (tournamentId) =>
    callAs(player, deployed.enterTournament, {
      tournamentId,
      teammateIds: [],
      methodId: 'test-card',
    });

  test('can be neither asked for, paid nor claimed', async () => {
    const emulated = jest.replaceProperty(process, 'env', {
      ...process.env,
      FUNCTIONS_EMULATOR: 'true',
    });
    const cashId = await host('cash', 500);
    emulated.restore();

    for (const attempt of [
      () => host('cash', 500),
      () => callAs(player, deployed.getPaymentMethods),
      () => enter(cashId),
      () => callAs(player, deployed.claimPrize, { payoutId: 'any', methodId: 'test-bank' }),
    ]) {
      await expect(attempt()).rejects.toMatchObject(
        refused('failed-precondition', 'payments-unavailable'),
      );
    }
  });

  test('is not needed for a free tournament', async () => {
    const freeId = await host('free', 0);
    await enter(freeId);
    expect(await stored(`tournaments/${freeId}`)).toMatchObject({ playerIds: [player.playerId] });
  });

  test('has no function that could report a payment', () => {
    expect(filesWith('receivePaymentEvent(')).toEqual(['functions/payments/testMoneyEvents.js']);
    expect(deployed.testMoney).toEqual({});
  });
});

test('a local receipt is refused', async () => {
  const receipt = `local:yearly:${Date.now()}:${randomUUID()}`;
  await expect(callAs(player, deployed.redeemReceipt, { receipt })).rejects.toMatchObject(
    refused('failed-precondition', 'purchases-unavailable'),
  );
  expect(await stored(`players/${player.playerId}`)).toMatchObject({ isPro: false });
});

describe('demo accounts', () => {
  test('are in neither the app nor the server', () => {
    const shipped = [...server, ...sourcesIn('src', 'navigation')];
    const traces = ['scripts/', ...ROSTER.flatMap(({ signIn }) => Object.values(signIn))];
    expect(traces.flatMap((trace) => filesWith(trace, shipped))).toEqual([]);
  });

  test('are made by a client that reaches only the emulators, whatever project is chosen', () => {
    const chosen = jest.replaceProperty(process, 'env', {
      ...process.env,
      GCLOUD_PROJECT: 'hoops',
      EXPO_PUBLIC_FIREBASE_CONFIG: '{"projectId":"hoops"}',
    });
    const { auth } = connect();
    chosen.restore();
    expect(auth.emulatorConfig.host).toBe(LOOPBACK);
    expect(auth.app.options.projectId).toMatch(/^demo-/);
  });
});

// The guard sweep lists every field that a callable reads, and none of them is a time.
test('no setting, emulator-only branch or open address could move the clock', () => {
  expect(captured(server, /(process\.env\S*|firebase-functions\/params)/g)).toEqual([
    'process.env.FUNCTIONS_EMULATOR',
  ]);
  expect(filesWith('isEmulated()')).toEqual([
    'functions/payments/testMoney.js',
    'functions/payments/testMoneyEvents.js',
    'functions/portal/session.js',
    'functions/pro/receiptVerifier.js',
  ]);
  const open = Object.entries(deployed).filter(([, one]) => one.__endpoint?.httpsTrigger);
  expect(open.map(([name]) => name)).toEqual(['hostPortal']);
});
