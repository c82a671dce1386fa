import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { Empty } from '../../components/States.js';
import { useNow } from '../../hooks/useNow.js';
import { useBlockedAmong } from '../players/blocksApi.js';
import { useInbox } from './inboxApi.js';
import { InboxRow } from './InboxRow.js';
import { useUnsentMessages } from './messagesApi.js';
import { inboxRows } from './rows.js';

const lastToWriteInGroups = (entries) => [
  ...new Set(
    entries
      .filter(({ type }) => type === 'group')
      .flatMap(({ lastMessage }) => lastMessage?.senderId ?? []),
  ),
];

export function InboxScreen({ navigation }) {
  const { t } = useTranslation('chat');
  const now = useNow();
  const inbox = useInbox();
  const rows = inboxRows(inbox.data ?? [], useUnsentMessages());
  const { data: blockedIds = [] } = useBlockedAmong(lastToWriteInGroups(rows));

  return (
    <Screen
      title={t('tabs.Inbox')}
      scroll={false}
      footer={
        <Button
          kind="primary"
          icon="create-outline"
          label={t('inbox.newMessage')}
          onPress={() => navigation.navigate('NewMessage')}
        />
      }
    >
      <QueryList
        query={inbox}
        rows={rows}
        gap="sm"
        empty={
          <Empty icon="chatbubbles-outline" title={t('inbox.empty')} hint={t('inbox.emptyHint')} />
        }
        renderRow={(entry) => (
          <InboxRow
            entry={entry}
            blockedIds={blockedIds}
            now={now}
            onPress={() => navigation.navigate('Conversation', { conversationId: entry.id })}
          />
        )}
      />
    </Screen>
  );
}
