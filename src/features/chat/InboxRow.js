import { partnerIn } from '@basketball/functions/domain/conversations.js';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Caption, Text } from '../../components/Text.js';
import { useIsCramped } from '../../components/TextRoom.js';
import { formatDay, formatTimeOfDay } from '../../lib/format.js';
import { useMyId } from '../../lib/session.js';
import { usePlayerName } from '../players/labels.js';
import { PlayerAvatar } from '../players/PlayerRow.js';
import { StateMark } from './StateMark.js';
import { useConversationTitle } from './useConversationTitle.js';

function usePreview({ type, lastMessage }, blockedIds) {
  const { t } = useTranslation('chat');
  const isMine = lastMessage?.senderId === useMyId();
  const isNamed = type === 'group' && !isMine;
  const name = usePlayerName(isNamed ? lastMessage?.senderId : undefined);

  if (!lastMessage) return t('inbox.newGroup');
  const { text } = lastMessage;
  if (text === null) return t('inbox.removed');
  if (isNamed && blockedIds.includes(lastMessage.senderId)) return t('inbox.blocked');
  if (!isMine && !isNamed) return text;
  return t('said', { name: isMine ? t('players:you') : name, text });
}

export function InboxRow({ entry, blockedIds, now, onPress }) {
  const { id, status, lastMessage, lastMessageAt } = entry;
  const partnerId = partnerIn(id, useMyId());
  const title = useConversationTitle(id, entry);
  const preview = usePreview(entry, blockedIds);
  const isUnread = status === 'unread';
  const state = isUnread ? status : lastMessage?.state;
  const isCramped = useIsCramped();
  const mark = state && <StateMark state={state} />;
  const time = (
    <Caption>
      {isSameDay(lastMessageAt, now)
        ? formatTimeOfDay(lastMessageAt)
        : formatDay(lastMessageAt, now)}
    </Caption>
  );

  return (
    <Card onPress={onPress} waiting={isUnread}>
      <Inline gap="md">
        {partnerId ? <PlayerAvatar playerId={partnerId} /> : <Avatar icon="people-outline" />}
        <Stack gap="xs" fill>
          <Inline>
            <Text variant="heading" numberOfLines={2} style={styles.words}>
              {title}
            </Text>
            {!isCramped && time}
          </Inline>
          <Inline>
            <Text
              variant="caption"
              tone={isUnread ? 'text' : 'muted'}
              numberOfLines={1}
              style={styles.words}
            >
              {preview}
            </Text>
            {!isCramped && mark}
          </Inline>
          {isCramped && (
            <Inline spread wrap>
              {time}
              {mark}
            </Inline>
          )}
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, minWidth: 0 } });
