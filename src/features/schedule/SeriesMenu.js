import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Row } from '../../components/Row.js';
import { Sheet } from '../../components/Sheet.js';
import { Stack } from '../../components/Stack.js';
import { useNow } from '../../hooks/useNow.js';
import { formatDayAndTime } from '../../lib/format.js';
import { showToast } from '../../lib/toast.js';
import { cancelOccurrence, deleteSeries } from './api.js';

/** What a host can do with a series, and with the `occurrence` through which they reached it. */
export function SeriesMenu({ seriesId, title, occurrence, onClose }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const now = useNow();
  const [asked, setAsked] = useState(null);
  const when = occurrence && formatDayAndTime(occurrence.startsAt);

  const ask = (action, perform) =>
    setAsked({
      title: t(`${action}.question`),
      message: t(`${action}.message`, { title, when }),
      confirmLabel: t(`${action}.label`),
      onConfirm: () => perform().then(() => showToast(t(`${action}.done`))),
    });
  const edit = () => {
    onClose();
    navigation.navigate('EditSeries', { seriesId });
  };

  if (asked) return <ConfirmSheet {...asked} onClose={onClose} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack gap="none">
        <Row icon="create-outline" title={t('editSeries')} onPress={edit} />
        {occurrence?.startsAt > now && (
          <Row
            icon="close-circle-outline"
            title={t('cancelGame.label')}
            detail={when}
            onPress={() => ask('cancelGame', () => cancelOccurrence(occurrence))}
          />
        )}
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('deleteSeries.label')}
          onPress={() => ask('deleteSeries', () => deleteSeries(seriesId))}
        />
      </Stack>
    </Sheet>
  );
}
