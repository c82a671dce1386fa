import { cleanLine } from '@basketball/functions/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { ErrorNotice } from '../../../components/Notice.js';
import { Sheet } from '../../../components/Sheet.js';
import { Text } from '../../../components/Text.js';
import { showToast } from '../../../lib/toast.js';
import { reportGame } from '../api.js';
import { formErrors } from '../formErrors.js';
import { ReasonField, reasonProblems } from './ReasonField.js';

const resolver = (values) => ({ values, errors: formErrors(reasonProblems(values.reason)) });

/** A report to the moderator, opened by `children(open)`. Closing the sheet loses nothing. */
export function Report({ gameId, reason = '', onSent, children }) {
  const { t } = useTranslation('games');
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ defaultValues: { reason }, resolver });
  const send = useMutation({
    mutationFn: (values) => reportGame(gameId, cleanLine(values.reason)),
    onSuccess: () => {
      setIsOpen(false);
      showToast(t('report.sent'));
      onSent?.();
    },
  });

  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen && (
        <Sheet title={t('more.report')} onClose={() => setIsOpen(false)}>
          <Text tone="muted">{t('report.why')}</Text>
          <ReasonField form={form} usual={['absent', 'score', 'twice']} />
          <ErrorNotice error={send.error} />
          <Button
            kind="primary"
            label={t('report.send')}
            busy={send.isPending}
            onPress={form.handleSubmit((values) => send.mutate(values))}
          />
        </Sheet>
      )}
    </>
  );
}
