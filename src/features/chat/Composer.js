import { cleanMessage } from '@basketball/functions/domain/conversations.js';
import { MAX_LENGTH } from '@basketball/functions/domain/limits.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AccentFill } from '../../components/AccentFill.js';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { Inline } from '../../components/Stack.js';
import { TextField } from '../../components/TextField.js';
import { Touchable } from '../../components/Touchable.js';
import { lengthError } from '../../lib/lineRules.js';
import { radius, size } from '../../theme/tokens.js';
import { useBlock } from '../players/blocksApi.js';
import { saveDraft, useDraft } from './drafts.js';
import { sendMessage } from './messagesApi.js';

export function Composer({ conversationId, autoFocus }) {
  const { t } = useTranslation('chat');
  const input = useRef(null);
  const draft = useDraft(conversationId);
  const text = cleanMessage(draft);
  const error = lengthError(text, MAX_LENGTH.message);
  const canSend = text !== '' && !error;

  function send() {
    if (!canSend) return;
    sendMessage({ conversationId, text });
    saveDraft(conversationId, '');
    input.current.focus();
  }

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <Inline style={styles.bar}>
      <TextField
        ref={input}
        bare
        fill
        multiline
        autoFocus={autoFocus}
        label={t('message')}
        value={draft}
        error={error}
        onChangeText={(typed) => saveDraft(conversationId, typed)}
        onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
        contentStyle={styles.input}
      />
      <Touchable label={t('send')} disabled={!canSend} onPress={send} style={styles.send}>
        <AccentFill borderRadius={radius.round} />
        <Icon name="arrow-up" tone="onAccent" />
      </Touchable>
    </Inline>
  );
}

export function DirectComposer({ partnerId, ...props }) {
  const { t } = useTranslation('chat');
  const { isBlocked, setBlocked, isSaving } = useBlock(partnerId);
  if (!isBlocked) return <Composer {...props} />;
  return (
    <Notice tone="warning" message={t('refusals.unblock-to-message')}>
      <Button kind="link" label={t('unblock')} busy={isSaving} onPress={() => setBlocked(false)} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end' },
  // A phone's field grows with its text unasked.
  input: {
    minHeight: size.button,
    maxHeight: 2 * size.row,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  send: { width: size.button, height: size.button, alignItems: 'center' },
});
