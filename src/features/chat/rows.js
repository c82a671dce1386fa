import { MINUTE } from '@basketball/functions/domain/time.js';

const PAUSE = 15 * MINUTE;

/**
 * A conversation's rows, newest first like both arguments. A message that Firestore is still
 * writing is in both, and shows once, as unsent.
 */
export function threadRows(stored, unsent) {
  const unsentIds = new Set(unsent.map(({ id }) => id));
  const messages = [...unsent, ...stored.filter(({ id }) => !unsentIds.has(id))];

  return messages.map((message, index) => {
    const before = messages[index + 1];
    const followsPause = !before || message.createdAt - before.createdAt > PAUSE;
    return {
      ...message,
      followsPause,
      startsTurn: followsPause || before.senderId !== message.senderId,
      isLastStored: index === unsent.length,
    };
  });
}

/** The inbox, led by the conversations with unsent messages, which the server may not know yet. */
export function inboxRows(entries, unsent) {
  const waitingIds = [...new Set(unsent.map(({ conversationId }) => conversationId))];
  const waiting = waitingIds.map((id) => {
    const messages = unsent.filter(({ conversationId }) => conversationId === id);
    const lastMessage = messages.find(({ state }) => state === 'failed') ?? messages[0];
    const entry = entries.find((other) => other.id === id);
    return { ...entry, id, lastMessage, lastMessageAt: lastMessage.createdAt };
  });
  return [...waiting, ...entries.filter(({ id }) => !waitingIds.includes(id))];
}
