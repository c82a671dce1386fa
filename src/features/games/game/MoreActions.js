import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet.js';
import { LinkRow } from '../../../components/Row.js';
import { Stack } from '../../../components/Stack.js';
import { useMyId } from '../../../lib/session.js';
import { shareLink } from '../../../lib/share';
import { showError } from '../../../lib/toast.js';
import { correctionDraft, nextGameDraft, rematchDraft } from '../drafts.js';
import { useOpenDraft } from '../draftStore.js';
import { scoreLine } from '../labels.js';
import { queueAnswer } from '../outboxApi.js';
import { Report } from './Report.js';

export function MoreActions({ game, choices }) {
  const { t } = useTranslation('games');
  const [navigation, me, openDraft] = [useNavigation(), useMyId(), useOpenDraft()];
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  const openGame = (gameId) => navigation.navigate('Game', { gameId });
  const remind = () => {
    const message = t('game.reminder', { mode: game.mode, score: scoreLine(game, me) });
    shareLink(`/games/${game.id}`, message).catch(showError);
  };
  const row = (choice, icon, onPress) =>
    choices.includes(choice) && (
      <LinkRow icon={icon} title={t(`more.${choice}`)} onPress={onPress} />
    );

  return (
    <Stack gap="none">
      {row('correction', 'link-outline', () => openGame(game.correctedBy))}
      {row('original', 'link-outline', () => openGame(game.correctionOf))}
      {row('remind', 'share-outline', remind)}
      {row('correct', 'create-outline', () => openDraft(correctionDraft(game)))}
      {row('rematch', 'repeat-outline', () => openDraft(rematchDraft(game, me)))}
      {row('nextGame', 'people-outline', () => openDraft(nextGameDraft(game, me)))}
      {row('withdraw', 'arrow-undo-outline', () => setIsWithdrawing(true))}
      <Report gameId={game.id}>{(open) => row('report', 'flag-outline', open)}</Report>
      {isWithdrawing && (
        <ConfirmSheet
          title={t('withdraw.title')}
          message={t('withdraw.message')}
          confirmLabel={t('more.withdraw')}
          onConfirm={() => queueAnswer(game, { decision: 'withdraw' })}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </Stack>
  );
}
