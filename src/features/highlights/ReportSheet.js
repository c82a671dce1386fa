import { MAX_LENGTH } from '@basketball/functions/domain/limits.js';
import { cleanLine } from '@basketball/functions/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { TextField } from '../../components/TextField.js';
import { showToast } from '../../lib/toast.js';
import { reportHighlight } from './api.js';

export function ReportSheet({ highlightId, onClose }) {
  const { t } = useTranslation('highlights');
  const [typed, setTyped] = useState('');
  const reason = cleanLine(typed);
  const isTooLong = reason.length > MAX_LENGTH.reason;
  const report = useMutation({
    mutationFn: () => reportHighlight(highlightId, reason),
    onSuccess: () => {
      showToast(t('report.thanks'));
      onClose();
    },
  });

  return (
    <Sheet title={t('report.title')} onClose={onClose}>
      <TextField
        multiline
        label={t('report.reason')}
        hint={t('report.hint')}
        error={isTooLong && t('tooLong', { limit: MAX_LENGTH.reason })}
        value={typed}
        onChangeText={setTyped}
      />
      <ErrorNotice error={report.error} />
      <Button
        kind="danger"
        label={t('report.send')}
        disabled={isTooLong}
        busy={report.isPending}
        onPress={() => report.mutate()}
      />
    </Sheet>
  );
}
