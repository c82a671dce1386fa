import { DAILY_LIMIT } from './limits.js';
import { cleanLine, composed } from './text.js';
import { DAY } from './time.js';

/** A group's size counts the player who starts it. */
export const GROUP_SIZE = { min: 2, max: 50 };
export const WALLPAPERS = ['hardwood', 'blacktop', 'net', 'sunset'];
export const PREVIEW_LENGTH = 80;

/** Both players work out the same id, so a pair can only ever have one conversation. */
export const directConversationId = (oneId, otherId) => [oneId, otherId].sort().join('_');

/** The other player in one of `playerId`'s direct conversations. Null for any other id. */
export function partnerIn(conversationId, playerId) {
  const partnerId = conversationId.split('_').find((id) => id !== playerId);
  return partnerId && directConversationId(playerId, partnerId) === conversationId
    ? partnerId
    : null;
}

/** What is sent of typed text: line breaks stay, and text with nothing to see becomes empty. */
export const cleanMessage = (typed) =>
  cleanLine(typed) ? composed(typed.replace(/\p{Cs}/gu, '').trim()) : '';

export function previewOf(text) {
  const characters = [...cleanLine(text)];
  const cut = characters.length > PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_LENGTH).join('') + cut;
}

/** The last day's starting times with one more at `now`, or null if that passes the daily limit. */
export function withStart(startTimes, now) {
  const recent = startTimes.filter((time) => time > now - DAY);
  return recent.length < DAILY_LIMIT.conversations ? [...recent, now] : null;
}

/** Whether the owner of an inbox entry has yet to see a message. */
export const isNewsTo = ({ playerId, readAt = 0, clearedAt = 0 }, { senderId, createdAt }) =>
  senderId !== playerId && createdAt > Math.max(readAt, clearedAt);

const isLatestIn = ({ lastMessage, lastMessageAt = 0 }, { id, createdAt }) =>
  createdAt === lastMessageAt ? id > (lastMessage?.id ?? '') : createdAt > lastMessageAt;

/** An inbox entry once a message has reached it. Order and repeats make no difference. */
export function withMessage(entry, message) {
  const { id, senderId, text, createdAt } = message;
  if (createdAt <= (entry.clearedAt ?? 0)) return entry;
  return {
    ...entry,
    status: entry.status === 'unread' || isNewsTo(entry, message) ? 'unread' : 'read',
    ...(isLatestIn(entry, message) && {
      lastMessage: { id, senderId, text: previewOf(text) },
      lastMessageAt: createdAt,
    }),
  };
}
