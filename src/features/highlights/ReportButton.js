import { MAX_LENGTH } from '@basketball/functions/domain/limits.js';
import { cleanLine } from '@basketball/functions/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { TextField } from '../../components/TextField.js';
import { lengthError } from '../../lib/lineRules.js';
import { showToast } from '../../lib/toast.js';
import { reportHighlight } from './api.js';

/** Report, and its sheet. The reason outlives the sheet, so closing that loses nothing. */
export function ReportButton({ highlightId }) {
  const { t } = useTranslation('highlights');
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const reason = cleanLine(typed);
  const error = lengthError(reason, MAX_LENGTH.reason);
  const report = useMutation({
    mutationFn: () => reportHighlight(highlightId, reason),
    onSuccess: () => {
      showToast(t('report.thanks'));
      setIsOpen(false);
    },
  });

  return (
    <>
      <Button
        kind="link"
        icon="flag-outline"
        label={t('report.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('report.title')} onClose={() => setIsOpen(false)}>
          <TextField
            multiline
            label={t('report.reason')}
            hint={t('report.hint')}
            error={error}
            value={typed}
            onChangeText={setTyped}
          />
          <ErrorNotice error={report.error} />
          <Button
            kind="danger"
            label={t('report.send')}
            disabled={Boolean(error)}
            busy={report.isPending}
            onPress={() => report.mutate()}
          />
        </Sheet>
      )}
    </>
  );
}
