import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Caption, Text } from '../../components/Text.js';
import { formatDayAndTime } from '../../lib/format.js';
import { useMyId } from '../../lib/session.js';
import { bubbleColors } from '../../theme/chat.js';
import { radius, space } from '../../theme/tokens.js';
import { usePlayerName } from '../players/labels.js';
import { addToDraft } from './drafts.js';
import { discardMessage, sendMessage } from './messagesApi.js';
import { StateMark } from './StateMark.js';

export function MessageRow({ message, isGroup }) {
  const { senderId, text, createdAt, state, followsPause, startsTurn, isLastStored } = message;
  const { t } = useTranslation('chat');
  const isMine = senderId === useMyId();
  const name = usePlayerName(senderId);

  return (
    <Stack gap="xs" style={startsTurn && styles.turn}>
      {followsPause && (
        <Caption centered style={styles.time}>
          {formatDayAndTime(createdAt)}
        </Caption>
      )}
      <Stack gap="xs" style={isMine ? styles.mySide : styles.theirSide}>
        {isGroup && startsTurn && !isMine && (
          <Text variant="label" tone="accent">
            {name}
          </Text>
        )}
        <View
          accessible
          role="article"
          aria-label={t('said', { name: isMine ? t('players:you') : name, text })}
          style={[styles.bubble, isMine ? styles.mine : styles.theirs, state && styles.unsent]}
        >
          <Text selectable>{text}</Text>
        </View>
        {isMine && (state || isLastStored) && <StateMark state={state ?? 'sent'} />}
      </Stack>
      {state === 'failed' && <Failure message={message} />}
    </Stack>
  );
}

function Failure({ message }) {
  const { t } = useTranslation();
  const edit = () => {
    addToDraft(message.conversationId, message.text);
    discardMessage(message);
  };
  return (
    <ErrorNotice error={message.refusal}>
      <Inline spread wrap>
        <Button kind="link" label={t('retry')} onPress={() => sendMessage(message)} />
        <Button kind="link" label={t('edit')} onPress={edit} />
        <Button kind="link" label={t('discard')} onPress={() => discardMessage(message)} />
      </Inline>
    </ErrorNotice>
  );
}

const styles = StyleSheet.create({
  turn: { paddingTop: space.sm },
  time: { paddingVertical: space.xs },
  mySide: { alignItems: 'flex-end', paddingLeft: space.xxxl },
  theirSide: { alignItems: 'flex-start', paddingRight: space.xxxl },
  bubble: {
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  mine: { backgroundColor: bubbleColors.mine, borderBottomRightRadius: space.xs },
  theirs: { backgroundColor: bubbleColors.theirs, borderBottomLeftRadius: space.xs },
  unsent: { backgroundColor: bubbleColors.unsent },
});
