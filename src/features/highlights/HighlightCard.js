import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Notice } from '../../components/Notice.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { formatDayAndTime } from '../../lib/format.js';
import { useMyId } from '../../lib/session.js';
import { shareLink } from '../../lib/share';
import { showError } from '../../lib/toast.js';
import { MediaStore } from '../../services/MediaStore.js';
import { space } from '../../theme/tokens.js';
import { usePlayerName } from '../players/labels.js';
import { PlayerRow } from '../players/PlayerRow.js';
import { deleteHighlight } from './api.js';
import { Media } from './Media.js';
import { ReportButton } from './ReportButton.js';

export function HighlightCard({ highlight }) {
  const { id, ownerId, mediaUrl, mediaType, caption, hidden, createdAt } = highlight;
  const { t } = useTranslation('highlights');
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const name = usePlayerName(ownerId);
  const isMine = ownerId === useMyId();
  const share = () => shareLink(`highlights/${id}`, t('shareMessage', { name })).catch(showError);

  return (
    <Card role="article" style={styles.card}>
      <Stack gap="sm">
        <PlayerRow
          playerId={ownerId}
          detail={formatDayAndTime(createdAt)}
          onPress={() => navigation.navigate('Profile', { playerId: ownerId })}
        />
        {hidden && <Notice tone="warning" message={t('hiddenNotice')} />}
        <Media uri={MediaStore.sourceOf(mediaUrl)} type={mediaType} />
        {Boolean(caption) && <Text>{caption}</Text>}
        <Inline spread wrap>
          <Button
            kind="link"
            icon="share-outline"
            label={t('share')}
            disabled={hidden}
            onPress={share}
          />
          {isMine ? (
            <Button
              kind="link"
              icon="trash-outline"
              label={t('delete')}
              onPress={() => setIsDeleting(true)}
            />
          ) : (
            <ReportButton highlightId={id} />
          )}
        </Inline>
      </Stack>
      {isDeleting && (
        <ConfirmSheet
          title={t('remove.title')}
          message={t('remove.warning')}
          confirmLabel={t('delete')}
          onConfirm={() => deleteHighlight(highlight)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
