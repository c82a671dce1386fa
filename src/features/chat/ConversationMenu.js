import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Row } from '../../components/Row.js';
import { Sheet } from '../../components/Sheet.js';
import { Stack } from '../../components/Stack.js';
import { useBlock } from '../players/blocksApi.js';
import { MembersSheet } from './MembersSheet.js';
import { RenameSheet } from './RenameSheet.js';
import { WallpaperSheet } from './WallpaperSheet.js';

const ITEMS = {
  profile: { icon: 'person-outline' },
  members: { icon: 'people-outline' },
  rename: { icon: 'pencil-outline' },
  wallpaper: { icon: 'color-palette-outline' },
  unblock: { icon: 'ban-outline' },
  block: { icon: 'ban-outline', tone: 'danger' },
  delete: { icon: 'trash-outline', tone: 'danger' },
  leave: { icon: 'exit-outline', tone: 'danger' },
};
const GROUP_ITEMS = ['members', 'rename', 'wallpaper', 'delete', 'leave'];

export function ConversationMenu({ conversation, thread, onClose }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const [chosen, setChosen] = useState(null);
  const { partnerId } = conversation;

  function openProfile(playerId) {
    onClose();
    navigation.navigate('Profile', { playerId });
  }

  const confirmExit = (item, exit) => (
    <ConfirmSheet
      title={t(`menu.${item}`)}
      message={t(`menu.${item}Warning`)}
      confirmLabel={t(`menu.${item}Confirm`)}
      onConfirm={() => exit().then(() => navigation.goBack())}
      onClose={onClose}
    />
  );
  const sheets = {
    members: <MembersSheet conversation={conversation} onPick={openProfile} onClose={onClose} />,
    rename: <RenameSheet conversation={conversation} onClose={onClose} />,
    wallpaper: <WallpaperSheet conversation={conversation} onClose={onClose} />,
    delete: confirmExit('delete', thread.clear),
    leave: confirmExit('leave', thread.leave),
  };
  if (chosen) return sheets[chosen];

  const opener = (item) => <Item key={item} item={item} onPress={() => setChosen(item)} />;
  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      {partnerId ? (
        <Stack gap="none">
          <Item item="profile" onPress={() => openProfile(partnerId)} />
          {['wallpaper', 'delete'].map(opener)}
          <BlockItem playerId={partnerId} onDone={onClose} />
        </Stack>
      ) : (
        <Stack gap="none">{GROUP_ITEMS.map(opener)}</Stack>
      )}
    </Sheet>
  );
}

function Item({ item, onPress }) {
  const { t } = useTranslation('chat');
  return <Row {...ITEMS[item]} title={t(`menu.${item}`)} onPress={onPress} />;
}

function BlockItem({ playerId, onDone }) {
  const { isBlocked, setBlocked } = useBlock(playerId);
  const toggle = () => {
    setBlocked(!isBlocked);
    onDone();
  };
  return <Item item={isBlocked ? 'unblock' : 'block'} onPress={toggle} />;
}
