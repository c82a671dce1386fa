import { gameProblems } from '@basketball/functions/domain/games.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Notice } from '../../../components/Notice.js';
import { Inline } from '../../../components/Stack.js';
import { useMyId } from '../../../lib/session.js';
import { showError } from '../../../lib/toast.js';
import { useProposedScore } from '../api.js';
import { correctionDraft, gameOf, nextGameDraft, rematchDraft } from '../drafts.js';
import { useOpenDraft } from '../draftStore.js';
import { scoreLine } from '../labels.js';
import { discardUnsent, queueAnswer, useQueueGame } from '../outboxApi.js';
import { Refusal } from '../Refusal.js';
import { useShowGame } from '../useShowGame.js';
import { DisputeButton } from './DisputeButton.js';

/** Sends a linked copy of a game in one tap, or opens the form if that copy would be refused. */
function useSendAgain() {
  const [queueGame, showGame, openDraft] = [useQueueGame(), useShowGame(), useOpenDraft()];
  return (game) => {
    const [draft, now] = [correctionDraft(game), Date.now()];
    const copy = gameOf(draft, now);
    if (Object.keys(gameProblems(copy, now)).length > 0) openDraft(draft);
    else queueGame(copy).then(showGame, showError);
  };
}

function Refused({ game }) {
  const navigation = useNavigation();
  // A game that never reached the server leaves nothing to show.
  return <Refusal game={game} onDiscard={() => game.isQueued && navigation.goBack()} />;
}

function Sending({ game }) {
  const { t } = useTranslation('games');
  const { decision, isStuck } = game.unsent;
  if (!isStuck) return <Notice message={t(`game.sending.${decision}`)} />;
  return (
    <Notice tone="warning" message={t('game.sending.stuck')}>
      <Button kind="link" label={t('discard')} onPress={() => discardUnsent(game.id)} />
    </Notice>
  );
}

function Answer({ game }) {
  const { t } = useTranslation('games');
  const approve = () => queueAnswer(game, { decision: 'approve' });
  return (
    <Inline wrap>
      <DisputeButton game={game} />
      <Button fill kind="primary" icon="checkmark" label={t('game.approve')} onPress={approve} />
    </Inline>
  );
}

function Correct({ game }) {
  const { t } = useTranslation('games');
  const [openDraft, sendAgain] = [useOpenDraft(), useSendAgain()];
  const { data: proposed } = useProposedScore(game.id);
  const corrected = { ...game, ...proposed };
  return (
    <Inline wrap>
      <Button
        fill
        kind={proposed ? 'secondary' : 'primary'}
        label={t(proposed ? 'edit' : 'more.correct')}
        onPress={() => openDraft(correctionDraft(corrected))}
      />
      {proposed && (
        <Button
          fill
          kind="primary"
          label={t('game.sendCorrected', { score: scoreLine(corrected, game.submittedBy) })}
          onPress={() => sendAgain(corrected)}
        />
      )}
    </Inline>
  );
}

function Resend({ game }) {
  const { t } = useTranslation('games');
  const sendAgain = useSendAgain();
  return <Button kind="primary" label={t('game.sendAgain')} onPress={() => sendAgain(game)} />;
}

function PlayOn({ game }) {
  const { t } = useTranslation('games');
  const [me, openDraft] = [useMyId(), useOpenDraft()];
  return (
    <Inline wrap>
      <Button fill label={t('more.nextGame')} onPress={() => openDraft(nextGameDraft(game, me))} />
      <Button
        fill
        kind="primary"
        label={t('more.rematch')}
        onPress={() => openDraft(rematchDraft(game, me))}
      />
    </Inline>
  );
}

const ACTIONS = {
  refused: Refused,
  sending: Sending,
  answer: Answer,
  correct: Correct,
  resend: Resend,
  playOn: PlayOn,
};

/** The one thing to do next, under the thumb. */
export function MainAction({ game, choice }) {
  const Action = ACTIONS[choice];
  return <Action game={game} />;
}
