import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { LeaveGuard } from '../../../components/LeaveGuard.js';
import { ErrorNotice } from '../../../components/Notice.js';
import { Text } from '../../../components/Text.js';
import { isDroppedOnLeaving } from '../drafts.js';
import { finishDraft } from '../draftStore.js';
import { queueAnswer, useQueueGame } from '../outboxApi.js';
import { isTurnOf, statusAt } from '../sides.js';
import { useShowGame } from '../useShowGame.js';
import { TwinNotice, findTwin } from './TwinNotice.js';

/** Save, unless the other side has already logged this game: then approving theirs comes first. */
export function SaveBar({ form, game, knownGames, now }) {
  const { t } = useTranslation('games');
  const [queueGame, showGame] = [useQueueGame(), useShowGame()];
  const finish = useMutation({
    mutationFn: (queue) => queue(),
    onSuccess: () => void finishDraft(),
  });
  const { errors, isDirty } = form.formState;

  // An effect, so that the guard has stood down by then.
  const gameId = finish.data;
  useEffect(() => {
    if (gameId) showGame(gameId);
  }, [gameId, showGame]);

  const queue = async (checked) => {
    const earlier =
      knownGames.find(({ id }) => id === checked.correctionOf) ?? form.getValues('original');
    // Left open, the wrong version could still be approved.
    if (earlier && statusAt(earlier, now) === 'Pending') {
      await queueAnswer(earlier, { decision: 'withdraw' });
    }
    return queueGame(checked);
  };

  // Once queued, the game would be its own twin.
  const isLeaving = finish.isPending || finish.isSuccess;
  const twin = !isLeaving && findTwin(game, knownGames, now);
  const isTwinMineToApprove = twin && isTurnOf(game.submittedBy, twin, now);
  const save = {
    label: t(twin ? 'twin.saveAnyway' : 'log.save'),
    onPress: form.handleSubmit((checked) => finish.mutate(() => queue(checked))),
  };
  const approveTwin = {
    label: t('twin.approve'),
    onPress: () => finish.mutate(() => queueAnswer(twin, { decision: 'approve' })),
  };

  return (
    <>
      {twin && (
        <TwinNotice twin={twin} now={now}>
          {isTwinMineToApprove && <Button kind="link" {...save} />}
        </TwinNotice>
      )}
      {Object.keys(errors).length > 0 && (
        <Text variant="caption" tone="danger" centered>
          {t('log.fixErrors')}
        </Text>
      )}
      <ErrorNotice error={finish.error} />
      <Button kind="primary" busy={isLeaving} {...(isTwinMineToApprove ? approveTwin : save)} />
      <LeaveGuard hasUnsavedWork={isDroppedOnLeaving(form.getValues()) && isDirty && !isLeaving} />
    </>
  );
}
