import { ANSWER_WITHIN } from '@basketball/functions/domain/games.js';
import { choicesOf } from './choices.js';

const NOW = Date.UTC(2027, 2, 8);
const PENDING = {
  submittedBy: 'submitter',
  teamA: ['submitter', 'teammate'],
  teamB: ['opponent', 'another'],
  status: 'Pending',
  createdAt: NOW - ANSWER_WITHIN + 1,
};
const LATE = { createdAt: NOW - ANSWER_WITHIN };
const QUEUED = { isQueued: true, unsent: { decision: 'log' } };
const PLAY_ON = ['rematch', 'nextGame'];

test.each([
  ['opponent', {}, 'answer', [...PLAY_ON, 'report']],
  ['opponent', LATE, 'playOn', ['report']],
  ['opponent', { unsent: { decision: 'approve' } }, 'sending', [...PLAY_ON, 'report']],
  ['teammate', {}, 'playOn', ['remind', 'report']],
  ['teammate', { status: 'Disputed' }, 'playOn', ['report']],
  ['submitter', {}, 'playOn', ['remind', 'correct', 'withdraw', 'report']],
  ['submitter', { tournamentMatchId: 'final' }, 'playOn', ['remind', 'report']],
  ['submitter', LATE, 'resend', [...PLAY_ON, 'report']],
  ['submitter', { ...LATE, correctedBy: 'newer' }, 'playOn', ['correction', 'report']],
  ['submitter', { ...LATE, ...QUEUED }, 'playOn', ['correct', 'withdraw']],
  ['submitter', { status: 'Disputed' }, 'correct', [...PLAY_ON, 'report']],
  [
    'submitter',
    { status: 'Cancelled', cancelDetail: 'blocked' },
    'correct',
    [...PLAY_ON, 'report'],
  ],
  ['stranger', { status: 'Verified' }, undefined, []],
])('the %s of a game with %j gets %s, and %j', (me, fields, main, more) => {
  const choices = choicesOf(me, { ...PENDING, ...fields }, NOW);
  expect([choices.main, choices.more]).toEqual([main, more]);
});
