import fc from 'fast-check';
import {
  PREVIEW_LENGTH,
  cleanMessage,
  directConversationId,
  partnerIn,
  previewOf,
  withMessage,
  withStart,
} from './conversations.js';
import { DAILY_LIMIT } from './limits.js';
import { DAY } from './time.js';

test('a pair has one id, which names a partner only to those two', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.uuid(), { minLength: 3, maxLength: 3 }), ([a, b, c]) => {
      const id = directConversationId(a, b);
      expect(directConversationId(b, a)).toBe(id);
      expect([a, b, c].map((playerId) => partnerIn(id, playerId))).toEqual([b, a, null]);
    }),
  );
});

test.each(['a', 'a_a', 'b_a', '_a', 'a_b_c'])('%s is no direct conversation of a', (id) => {
  expect(partnerIn(id, 'a')).toBeNull();
});

test.each([
  ['  Run it back?\n6pm \n', 'Run it back?\n6pm'],
  [' \u200b\u3164\n', ''],
  ['⛹️‍♀️', '⛹️‍♀️'],
  ['half\ud83c', 'half'],
])('%j is sent as %j', (typed, sent) => {
  expect(cleanMessage(typed)).toBe(sent);
});

test('a preview is one short line, and splits no character', () => {
  expect(previewOf('Court 2\n\nat six')).toBe('Court 2 at six');
  expect(previewOf('🏀'.repeat(PREVIEW_LENGTH + 1))).toBe(`${'🏀'.repeat(PREVIEW_LENGTH)}…`);
});

test('the daily limit counts the last 24 hours', () => {
  const times = Array.from({ length: DAILY_LIMIT.conversations }, (_, index) => index);
  expect(withStart(times, DAY - 1)).toBeNull();
  expect(withStart(times, DAY)).toEqual([...times.slice(1), DAY]);
});

describe('an inbox entry', () => {
  const time = fc.integer({ min: 1, max: 8 });
  const entries = fc.record({
    playerId: fc.constant('me'),
    status: fc.constant('hidden'),
    readAt: time,
    clearedAt: time,
  });
  const histories = fc.uniqueArray(
    fc.record({
      id: fc.uuid(),
      senderId: fc.constantFrom('me', 'them'),
      text: fc.string(),
      createdAt: time,
    }),
    { selector: ({ id }) => id },
  );

  test('ends the same whatever the order of delivery, and however often', () => {
    fc.assert(
      fc.property(entries, histories, (entry, messages) => {
        const redelivered = [...messages, ...messages].reverse();
        expect(redelivered.reduce(withMessage, entry)).toEqual(messages.reduce(withMessage, entry));
      }),
    );
  });

  test("shows for a message after its deletion, and is unread for another's unseen one", () => {
    fc.assert(
      fc.property(entries, histories, (entry, messages) => {
        const kept = messages.filter(({ createdAt }) => createdAt > entry.clearedAt);
        const unseen = kept.filter(
          ({ senderId, createdAt }) => senderId === 'them' && createdAt > entry.readAt,
        );
        const { status } = messages.reduce(withMessage, entry);
        expect(status === 'hidden').toBe(kept.length === 0);
        expect(status === 'unread').toBe(unseen.length > 0);
      }),
    );
  });
});
