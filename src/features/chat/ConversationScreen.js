import { partnerIn } from '@basketball/functions/domain/conversations.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { Empty, Unanswered } from '../../components/States.js';
import { useMyId } from '../../lib/session.js';
import { Composer, DirectComposer } from './Composer.js';
import { ConversationMenu } from './ConversationMenu.js';
import { useInboxEntry } from './inboxApi.js';
import { MessageRow } from './MessageRow.js';
import { useConversationTitle } from './useConversationTitle.js';
import { useThread } from './useThread.js';
import { Wallpaper } from './Wallpaper.js';

export function ConversationScreen({
  route: {
    params: { conversationId },
  },
}) {
  const { t } = useTranslation('chat');
  const partnerId = partnerIn(conversationId, useMyId());
  const entryQuery = useInboxEntry(conversationId);

  if (partnerId || entryQuery.data) {
    return (
      <Conversation conversationId={conversationId} partnerId={partnerId} entryQuery={entryQuery} />
    );
  }
  return (
    <Screen title={t('conversation')}>
      {entryQuery.data === null ? (
        <Empty icon="lock-closed-outline" title={t('refusals.not-a-member')} />
      ) : (
        <Unanswered query={entryQuery} />
      )}
    </Screen>
  );
}

function Conversation({ conversationId, partnerId, entryQuery }) {
  const { t } = useTranslation('chat');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const entry = entryQuery.data;
  const title = useConversationTitle(conversationId, entry);
  const thread = useThread(conversationId, entryQuery);
  const hasHistory = entry?.lastMessage && entry.status !== 'hidden';
  const composer = { conversationId, autoFocus: !hasHistory };

  return (
    <Screen
      title={title}
      subtitle={!partnerId && t('memberCount', { count: entry.memberIds.length })}
      scroll={false}
      headerRight={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('menu.title')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={
        partnerId ? (
          <DirectComposer partnerId={partnerId} {...composer} />
        ) : (
          <Composer {...composer} />
        )
      }
    >
      <Wallpaper name={entry?.wallpaper} />
      <Messages thread={thread} isGroup={!partnerId} />
      {isMenuOpen && (
        <ConversationMenu
          conversation={{ ...entry, id: conversationId, partnerId }}
          thread={thread}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

function Messages({ thread: { query, rows }, isGroup }) {
  const { t } = useTranslation('chat');
  if (rows.length > 0 || query.hasNextPage) {
    return (
      <QueryList
        inverted
        role="log"
        aria-label={t('conversation')}
        tabIndex={0}
        query={query}
        rows={rows}
        gap="xs"
        renderRow={(message) => <MessageRow message={message} isGroup={isGroup} />}
      />
    );
  }
  if (query.data === undefined) return <Unanswered query={query} />;
  return <Empty icon="chatbubble-outline" title={t('empty')} hint={t('emptyHint')} />;
}
