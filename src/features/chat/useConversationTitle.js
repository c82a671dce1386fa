import { partnerIn } from '@basketball/functions/domain/conversations.js';
import { useTranslation } from 'react-i18next';
import { useMyId } from '../../lib/session.js';
import { usePlayerNames } from '../players/labels.js';

// Each name costs a read.
const NAMES_SHOWN = 2;

/** A group's name, or else the names of the others in a conversation. */
export function useConversationTitle(conversationId, entry) {
  const { t } = useTranslation('chat');
  const myId = useMyId();
  const partnerId = partnerIn(conversationId, myId);
  const others = partnerId ? [partnerId] : (entry?.memberIds ?? []).filter((id) => id !== myId);
  const names = usePlayerNames(entry?.name ? [] : others.slice(0, NAMES_SHOWN)).join(', ');

  if (!names) return entry?.name ?? t('group');
  const count = others.length - NAMES_SHOWN;
  return count > 0 ? t('andMore', { names, count }) : names;
}
