import { resultProblems } from '@basketball/functions/domain/games.js';
import { cleanLine } from '@basketball/functions/domain/text.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Sheet } from '../../../components/Sheet.js';
import { Text } from '../../../components/Text.js';
import { parseScore } from '../drafts.js';
import { formErrors } from '../formErrors.js';
import { queueAnswer } from '../outboxApi.js';
import { ScoreFields } from '../Scoreboard.js';
import { ReasonField, reasonProblems } from './ReasonField.js';

function resolver({ reason, ...typed }, game) {
  const answer = { decision: 'dispute', reason: cleanLine(reason) };
  if (!cleanLine(typed.scoreA + typed.scoreB)) {
    return { values: answer, errors: formErrors(reasonProblems(reason)) };
  }

  const [scoreA, scoreB] = [typed.scoreA, typed.scoreB].map(parseScore);
  const scoreProblems = resultProblems({ ...game, scoreA, scoreB });
  return {
    values: { ...answer, proposedScoreA: scoreA, proposedScoreB: scoreB },
    errors: formErrors({ ...reasonProblems(reason), ...scoreProblems }),
  };
}

/** Dispute, and its sheet. The form outlives the sheet, so closing that loses nothing. */
export function DisputeButton({ game }) {
  const { t } = useTranslation('games');
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    defaultValues: { reason: '', scoreA: '', scoreB: '' },
    context: game,
    resolver,
  });

  return (
    <>
      <Button fill label={t('dispute.open')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('dispute.title')} onClose={() => setIsOpen(false)}>
          <ReasonField form={form} usual={['score', 'players', 'absent', 'twice']} />
          <Text variant="label" tone="muted">
            {t('dispute.rightScore')}
          </Text>
          <ScoreFields form={form} mode={game.mode} own="scoreB" other="scoreA" />
          <Button
            kind="primary"
            label={t('dispute.send')}
            onPress={form.handleSubmit((answer) => queueAnswer(game, answer))}
          />
        </Sheet>
      )}
    </>
  );
}
