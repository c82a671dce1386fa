import { directConversationId } from '@basketball/functions/domain/conversations.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Notice } from '../../components/Notice.js';
import { Inline } from '../../components/Stack.js';
import { useMyId } from '../../lib/session.js';
import { useBlock } from '../players/blocksApi.js';
import { useFollow } from '../players/followsApi.js';

export function OwnActions() {
  const { t } = useTranslation('profile');
  const { navigate } = useNavigation();
  return (
    <Inline wrap>
      <Button
        fill
        icon="create-outline"
        label={t('edit')}
        onPress={() => navigate('EditProfile')}
      />
      <Button fill icon="wallet-outline" label={t('wallet')} onPress={() => navigate('Wallet')} />
    </Inline>
  );
}

export function VisitorActions({ playerId }) {
  const { t } = useTranslation('profile');
  const { navigate } = useNavigation();
  const conversationId = directConversationId(useMyId(), playerId);
  const { isFollowing, toggle } = useFollow(playerId);
  const { isBlocked, setBlocked } = useBlock(playerId);

  if (isBlocked) {
    return (
      <Notice tone="warning" message={t('blocked')}>
        <Button kind="link" label={t('unblock')} onPress={() => setBlocked(false)} />
      </Notice>
    );
  }
  return (
    <Inline wrap>
      <Button
        fill
        kind={isFollowing ? 'secondary' : 'primary'}
        label={t(isFollowing ? 'unfollow' : 'follow')}
        onPress={() => toggle()}
      />
      <Button
        fill
        label={t('message')}
        onPress={() => navigate('Conversation', { conversationId })}
      />
    </Inline>
  );
}

export function BlockButton({ player }) {
  const { t } = useTranslation('profile');
  const { isBlocked, setBlocked } = useBlock(player.id);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      {!isBlocked && (
        <IconButton
          icon="ban-outline"
          tone="muted"
          label={t('block')}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmSheet
          title={t('blockQuestion', { name: player.displayName })}
          message={t('blockEffect')}
          confirmLabel={t('block')}
          onConfirm={() => setBlocked(true)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
