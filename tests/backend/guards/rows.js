import { randomUUID } from 'node:crypto';
import * as functions from '../../../functions/index.js';
import { doc } from '../../../functions/lib/firestore.js';
import { createTournament } from '../../../functions/tournaments/hosting.js';
import { callAs, enrol, plantGame } from '../../support/games.js';
import { AUSTIN, uniqueName } from '../../support/players.js';
import { tournamentForm } from '../../support/tournaments.js';

const POSITION = { lat: -48.88, lng: -123.39 };

const aProfile = () => ({ displayName: uniqueName(), ...AUSTIN, position: POSITION });

const aGroup = ({ caller, friend }) =>
  callAs(caller, functions.createGroup, { playerIds: [friend.playerId] });

async function anEntry({ friend }) {
  const details = { ...tournamentForm({ mode: '2v2' }), maxTeams: 4, entryFeeCents: 0 };
  const tournamentId = await createTournament(friend.playerId, details);
  return { tournamentId, teammateIds: [friend.playerId], methodId: 'test-card' };
}

/**
 * One row for each callable:
 *
 * - `input({ caller, friend })`: what the caller may send, with every field that the callable reads
 * - `required`: the fields that can't be left out
 * - `stranger`: why another player is refused the same input, or null where anyone may send it
 */
export const ROWS = {
  createProfile: {
    input: aProfile,
    required: ['displayName', 'city', 'state', 'country'],
    stranger: null,
  },
  updateProfile: {
    input: () => ({ ...aProfile(), shareLocation: false }),
    required: [],
    stranger: 'name-taken',
  },
  deleteAccount: { input: () => ({ forfeitPrizes: false }), required: [], stranger: null },
  redeemReceipt: {
    input: () => ({ receipt: `local:monthly:${Date.now()}:${randomUUID()}` }),
    required: ['receipt'],
    stranger: 'receipt-in-use',
  },

  respondToGame: {
    input: async ({ caller, friend }) => ({
      gameId: await plantGame([friend], [caller]),
      decision: 'dispute',
      reason: 'Wrong score',
      separateGame: false,
      proposedScoreA: 15,
      proposedScoreB: 21,
    }),
    required: ['gameId', 'decision', 'reason', 'proposedScoreA', 'proposedScoreB'],
    stranger: 'not-in-game',
  },
  withdrawGame: {
    input: async ({ caller, friend }) => ({ gameId: await plantGame([caller], [friend]) }),
    required: ['gameId'],
    stranger: 'not-in-game',
  },
  reportGame: {
    input: async ({ caller, friend }) => ({
      gameId: await plantGame([friend], [caller]),
      reason: 'Not me',
    }),
    required: ['gameId', 'reason'],
    stranger: 'not-in-game',
  },

  getLeaderboard: {
    input: () => ({ mode: '1v1', scope: 'local', ...POSITION, cursor: '', aroundMe: false }),
    required: ['mode', 'scope', 'lat', 'lng'],
    stranger: null,
  },
  getRank: {
    input: ({ friend }) => ({ playerId: friend.playerId, mode: '1v1' }),
    required: ['playerId', 'mode'],
    stranger: null,
  },
  getNearby: { input: () => POSITION, required: ['lat', 'lng'], stranger: null },
  searchPlayers: {
    input: () => ({ query: 'guard', cursor: '0|' }),
    required: ['query'],
    stranger: null,
  },

  openConversation: { input: aGroup, required: ['conversationId'], stranger: 'not-a-member' },
  createGroup: {
    input: ({ friend }) => ({ playerIds: [friend.playerId], conversationId: randomUUID() }),
    required: ['playerIds'],
    stranger: 'not-a-member',
  },
  renameGroup: {
    input: async (cast) => ({ ...(await aGroup(cast)), name: 'Noon run' }),
    required: ['conversationId', 'name'],
    stranger: 'not-a-member',
  },
  leaveGroup: { input: aGroup, required: ['conversationId'], stranger: 'not-a-member' },

  enterTournament: {
    input: anEntry,
    required: ['tournamentId', 'teammateIds'],
    stranger: 'already-entered',
  },
  changeEntry: {
    async input({ caller, friend }) {
      const [entry, [substitute]] = await Promise.all([anEntry({ friend }), enrol(1)]);
      return {
        ...(await callAs(caller, functions.enterTournament, entry)),
        tournamentId: entry.tournamentId,
        action: 'replace',
        inId: substitute.playerId,
        outId: friend.playerId,
      };
    },
    required: ['tournamentId', 'entryId', 'action', 'inId'],
    stranger: 'not-captain',
  },
  getPaymentMethods: { input: () => ({}), required: [], stranger: null },
  claimPrize: {
    async input({ caller: { playerId } }) {
      const payoutId = randomUUID();
      await doc('payouts', payoutId).create({ playerId, status: 'Paid' });
      return { payoutId, methodId: 'test-bank' };
    },
    required: ['payoutId'],
    stranger: 'not-your-prize',
  },
};
