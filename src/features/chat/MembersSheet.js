import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Sheet } from '../../components/Sheet.js';
import { space } from '../../theme/tokens.js';
import { PlayerRow } from '../players/PlayerRow.js';

export function MembersSheet({ conversation: { memberIds }, onPick, onClose }) {
  const { t } = useTranslation('chat');
  return (
    <Sheet title={t('menu.members')} scroll={false} onClose={onClose}>
      <FlatList
        data={memberIds}
        keyExtractor={(playerId) => playerId}
        contentContainerStyle={styles.inset}
        renderItem={({ item }) => <PlayerRow playerId={item} onPress={() => onPick(item)} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg } });
