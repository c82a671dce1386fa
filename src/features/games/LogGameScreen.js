import { MODES } from '@basketball/functions/domain/modes.js';
import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { useNow } from '../../hooks/useNow.js';
import { gameOf } from './drafts.js';
import { currentDraft, finishDraft } from './draftStore.js';
import { Matchup } from './log/Matchup.js';
import { TwinNotice, findTwin } from './log/TwinNotice.js';
import { useGameForm } from './log/useGameForm.js';
import { useKnownGames } from './log/useKnownGames.js';
import { WhenAndWhere } from './log/WhenAndWhere.js';
import { queueAnswer, useQueueGame } from './outboxApi.js';
import { isTurnOf, statusAt } from './sides.js';
import { useShowGame } from './useShowGame.js';

export function LogGameScreen() {
  const { t } = useTranslation('games');
  const [form, knownGames, now] = [useGameForm(), useKnownGames(), useNow()];
  const game = gameOf(useWatch({ control: form.control }), now);
  const logging = { form, game, knownGames, now };

  const clear = () => {
    finishDraft();
    form.reset(currentDraft());
  };

  return (
    <Screen
      title={t(game.correctionOf ? 'log.correctionTitle' : 'log.title')}
      headerRight={<Button kind="link" label={t('log.clear')} onPress={clear} />}
      footer={<SaveBar {...logging} />}
    >
      {Boolean(game.correctionOf) && <Notice message={t('log.correction')} />}
      <Segments
        label={t('mode')}
        options={MODES.map((mode) => ({ value: mode, label: mode }))}
        value={game.mode}
        onChange={(mode) => form.setValue('mode', mode)}
      />
      <Matchup {...logging} />
      <WhenAndWhere {...logging} />
    </Screen>
  );
}

function SaveBar({ form, game, knownGames, now }) {
  const { t } = useTranslation('games');
  const [queueGame, showGame] = [useQueueGame(), useShowGame()];
  const finish = useMutation({
    mutationFn: (queue) => queue(),
    onSuccess: (gameId) => {
      finishDraft();
      showGame(gameId);
    },
  });

  const queue = async (checked) => {
    const earlier = knownGames.find(({ id }) => id === checked.correctionOf);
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
      {Object.keys(form.formState.errors).length > 0 && (
        <Text variant="caption" tone="danger" centered>
          {t('log.fixErrors')}
        </Text>
      )}
      <ErrorNotice error={finish.error} />
      <Button kind="primary" busy={isLeaving} {...(isTwinMineToApprove ? approveTwin : save)} />
    </>
  );
}
