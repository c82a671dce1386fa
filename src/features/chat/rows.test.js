import { HOUR } from '@basketball/functions/domain/time.js';
import { inboxRows, threadRows } from './rows.js';

test('a message that Firestore is still writing shows once, as queued', () => {
  const rows = threadRows([{ id: 'b' }, { id: 'a' }], [{ id: 'b', state: 'queued' }]);
  expect(rows).toMatchObject([
    { id: 'b', state: 'queued', isLastStored: false },
    { id: 'a', isLastStored: true },
  ]);
});

test('a turn starts with a new sender, or after a pause', () => {
  const said = [
    ['ben', HOUR + 2],
    ['ana', HOUR + 1],
    ['ana', HOUR],
    ['ana', 0],
  ];
  const rows = threadRows(
    said.map(([senderId, createdAt]) => ({ id: createdAt, senderId, createdAt })),
    [],
  );
  expect(rows.map(({ startsTurn }) => startsTurn)).toEqual([true, false, true, true]);
  expect(rows.map(({ followsPause }) => followsPause)).toEqual([false, false, true, true]);
});

test('conversations with unsent messages lead the inbox, and a failure shows before a wait', () => {
  const entries = [{ id: 'quiet' }, { id: 'crew', name: 'Crew' }];
  const unsent = [
    { conversationId: 'new', state: 'queued' },
    { conversationId: 'crew', state: 'queued' },
    { conversationId: 'crew', state: 'failed' },
  ];
  expect(inboxRows(entries, unsent)).toMatchObject([
    { id: 'new', lastMessage: { state: 'queued' } },
    { id: 'crew', name: 'Crew', lastMessage: { state: 'failed' } },
    { id: 'quiet' },
  ]);
});
