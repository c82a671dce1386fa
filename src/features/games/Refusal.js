import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Inline } from '../../components/Stack.js';
import { describeError, reasonOf } from '../../lib/errors.js';
import { refusedDraft } from './drafts.js';
import { useOpenDraft } from './draftStore.js';
import { Report } from './game/Report.js';
import { discardUnsent, queueAnswer } from './outboxApi.js';

/** Why the server refused what was queued for a game, and the ways forward. */
export function Refusal({ game, onDiscard }) {
  const { t } = useTranslation('games');
  const openDraft = useOpenDraft();
  const { decision, refusal, reason } = game.unsent;
  if (reasonOf(refusal) === 'twin') return <SeparateGameQuestion game={game} />;

  const discard = () => {
    discardUnsent(game.id);
    onDiscard?.();
  };
  const edit = () => {
    discard();
    openDraft(refusedDraft(game));
  };

  return (
    <ErrorNotice error={refusal}>
      <Inline wrap spread>
        {decision === 'log' && <Button kind="link" label={t('edit')} onPress={edit} />}
        {decision === 'dispute' && (
          <Report gameId={game.id} reason={reason} onSent={discard}>
            {(open) => <Button kind="link" label={t('report.instead')} onPress={open} />}
          </Report>
        )}
        <Button kind="link" label={t('discard')} onPress={discard} />
      </Inline>
    </ErrorNotice>
  );
}

function SeparateGameQuestion({ game }) {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const { refusal } = game.unsent;
  return (
    <Notice tone="warning" message={describeError(refusal)}>
      <Button
        kind="link"
        label={t('twin.open')}
        onPress={() => navigation.navigate('Game', { gameId: refusal.details.twinId })}
      />
      <Inline wrap>
        <Button
          fill
          label={t('twin.same')}
          onPress={() => queueAnswer(game, { decision: 'dispute', reason: t('reasons.twice') })}
        />
        <Button
          fill
          label={t('twin.separate')}
          onPress={() => queueAnswer(game, { decision: 'approve', separateGame: true })}
        />
      </Inline>
    </Notice>
  );
}
