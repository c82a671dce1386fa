import { where } from 'firebase/firestore';
import { OWNER, PLAYERS, SOME_ID, describeAccess } from './harness.js';

const readByPlayers = { allow: { get: PLAYERS, list: PLAYERS } };
const readByOwner = {
  filters: [where('playerId', '==', OWNER)],
  allow: { get: ['owner'], list: ['owner'] },
};

describeAccess('tournaments', {
  ...readByPlayers,
  path: `tournaments/${SOME_ID}`,
  data: { hostId: OWNER, status: 'Open' },
  serverOnly: { status: 'Completed', prizeCents: 100_000, championEntryId: SOME_ID },
});

describeAccess('tournamentEntries', {
  ...readByPlayers,
  path: `tournamentEntries/${SOME_ID}`,
  data: { captainId: OWNER, playerIds: [OWNER], paid: false },
  serverOnly: { paid: true },
});

describeAccess('tournamentMatches', {
  ...readByPlayers,
  path: `tournamentMatches/${SOME_ID}`,
  given: { [`tournaments/${SOME_ID}`]: { hostId: OWNER } },
  data: { tournamentId: SOME_ID, round: 1, slot: 0 },
  serverOnly: { winnerEntryId: SOME_ID },
});

describeAccess('payments', {
  ...readByOwner,
  path: `payments/charge_${SOME_ID}`,
  data: { playerId: OWNER, status: 'Pending' },
  serverOnly: { status: 'Succeeded' },
});

describeAccess('payouts', {
  ...readByOwner,
  path: `payouts/${SOME_ID}_${OWNER}`,
  data: { playerId: OWNER, amountCents: 5000, status: 'Paid' },
  serverOnly: { status: 'Available', amountCents: 100_000 },
});

describeAccess('payoutAccounts', {
  path: `payoutAccounts/${OWNER}`,
  data: { kind: 'bank', externalRef: 'test-bank' },
  allow: { get: ['owner'] },
});

describeAccess('testTransfers', {
  path: `testTransfers/charge_${SOME_ID}`,
  data: { events: [{ status: 'Succeeded' }] },
});
