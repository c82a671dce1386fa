import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Pill } from '../../components/Pill.js';
import { Inline } from '../../components/Stack.js';
import { discardDraft, useDraft, usePostDraft } from './draft.js';

export function DraftCard({ onEdit }) {
  const { t } = useTranslation('highlights');
  const { file, caption, failure } = useDraft();
  const { post, isPosting } = usePostDraft();
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (!file) return null;

  return (
    <Card
      overline={t('draft.notPosted')}
      title={caption.trim() || t(`types.${file.type}`)}
      aside={<Pill label={t('draft.label')} tone="warning" />}
    >
      <ErrorNotice error={failure} />
      <Inline spread wrap>
        {failure && (
          <Button kind="link" label={t('draft.retry')} busy={isPosting} onPress={() => post()} />
        )}
        <Button kind="link" label={t('edit')} disabled={isPosting} onPress={onEdit} />
        <Button
          kind="link"
          label={t('discard')}
          disabled={isPosting}
          onPress={() => setIsDiscarding(true)}
        />
      </Inline>
      {isDiscarding && (
        <ConfirmSheet
          title={t('draft.discardTitle')}
          message={t('draft.discardWarning')}
          confirmLabel={t('discard')}
          onConfirm={discardDraft}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
