import { GROUP_SIZE, directConversationId } from '@basketball/functions/domain/conversations.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Button, IconButton } from '../../components/Button.js';
import { Chip } from '../../components/Chip.js';
import { LeaveGuard } from '../../components/LeaveGuard.js';
import { ErrorNotice } from '../../components/Notice.js';
import { LinkRow } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { refusal } from '../../lib/errors.js';
import { myId } from '../../lib/session.js';
import { showError } from '../../lib/toast.js';
import { space } from '../../theme/tokens.js';
import { usePlayerName } from '../players/labels.js';
import { PlayerPicker } from '../players/picker/PlayerPicker.js';
import { createGroup } from './api.js';

/** One tap opens the pair's conversation. After "New group", taps gather `memberIds` instead. */
export function NewMessageScreen({ navigation }) {
  const { t } = useTranslation('search');
  const [memberIds, setMemberIds] = useState();
  const open = (conversationId) => navigation.replace('Conversation', { conversationId });
  const openDirect = (playerId) => open(directConversationId(myId(), playerId));

  function toggle(playerId) {
    if (memberIds.includes(playerId)) setMemberIds(memberIds.filter((id) => id !== playerId));
    else if (memberIds.length + 1 < GROUP_SIZE.max) setMemberIds([playerId, ...memberIds]);
    else showError(refusal('group-size', GROUP_SIZE));
  }

  return (
    <Screen
      title={t(memberIds ? 'group.title' : 'newMessage')}
      scroll={false}
      headerRight={
        memberIds && (
          <IconButton icon="close" label={t('group.cancel')} onPress={() => setMemberIds()} />
        )
      }
      footer={memberIds && <GroupFooter memberIds={memberIds} onRemove={toggle} onCreated={open} />}
    >
      <PlayerPicker
        checkedIds={memberIds}
        onPick={memberIds ? toggle : openDirect}
        beforeTyping={
          !memberIds && (
            <LinkRow
              left={<Avatar icon="people-outline" />}
              title={t('group.title')}
              onPress={() => setMemberIds([])}
              style={styles.newGroup}
            />
          )
        }
      />
    </Screen>
  );
}

function GroupFooter({ memberIds, onRemove, onCreated }) {
  const { t } = useTranslation('search');
  const create = useMutation({ mutationFn: (ids) => createGroup([...ids].reverse()) });
  const error = create.variables === memberIds ? create.error : null;
  const refusedId = error?.details?.playerId;

  return (
    <>
      <ErrorNotice error={error}>
        {refusedId && <MemberChip playerId={refusedId} onRemove={onRemove} />}
      </ErrorNotice>
      <FlatList
        horizontal
        data={memberIds.filter((playerId) => playerId !== refusedId)}
        keyExtractor={(playerId) => playerId}
        renderItem={({ item }) => <MemberChip playerId={item} onRemove={onRemove} />}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      />
      <Button
        kind="primary"
        label={t('group.create')}
        disabled={memberIds.length === 0}
        busy={create.isPending}
        onPress={() => create.mutate(memberIds, { onSuccess: onCreated })}
      />
      <LeaveGuard hasUnsavedWork={memberIds.length > 0 && (create.isIdle || create.isError)} />
    </>
  );
}

function MemberChip({ playerId, onRemove }) {
  const { t } = useTranslation('search');
  const name = usePlayerName(playerId);
  return (
    <Chip
      text={name}
      icon="close"
      label={t('group.remove', { name })}
      onPress={() => onRemove(playerId)}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  newGroup: { marginTop: space.sm, paddingHorizontal: space.lg },
  chips: { gap: space.sm },
  chip: { alignSelf: 'flex-start' },
});
