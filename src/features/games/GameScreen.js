import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.js';
import { Empty, Unanswered } from '../../components/States.js';
import { useNow } from '../../hooks/useNow.js';
import { isDenied } from '../../lib/errors.js';
import { formatDayAndTime } from '../../lib/format.js';
import { useMyId } from '../../lib/session.js';
import { useStoredGame } from './api.js';
import { choicesOf } from './game/choices.js';
import { Lineups } from './game/Lineups.js';
import { MainAction } from './game/MainAction.js';
import { MoreActions } from './game/MoreActions.js';
import { ResultCard } from './game/ResultCard.js';
import { Sportsmanship } from './game/Sportsmanship.js';
import { useUnsentGames } from './outboxApi.js';

export function GameScreen({ route }) {
  const { t } = useTranslation('games');
  const { gameId } = route.params;
  const outbox = useUnsentGames();
  const queued = outbox.find(({ id }) => id === gameId);
  const queuedCorrection = outbox.find(({ correctionOf }) => correctionOf === gameId);
  const stored = useStoredGame(gameId, { enabled: !queued?.isQueued });
  const game = stored.data ? { ...queued, ...stored.data } : queued;
  const correctedBy = queuedCorrection?.id ?? game?.correctedBy;
  if (game) return <Game game={{ ...game, correctedBy }} />;

  const isClosedToMe = stored.error && isDenied(stored.error);
  return (
    <Screen title={t('game.untitled')}>
      {isClosedToMe ? (
        <Empty icon="lock-closed-outline" title={t('game.hidden')} hint={t('game.hiddenHint')} />
      ) : (
        <Unanswered query={stored} />
      )}
    </Screen>
  );
}

function Game({ game }) {
  const { t } = useTranslation('games');
  const [me, now] = [useMyId(), useNow()];
  const choices = choicesOf(me, game, now);
  return (
    <Screen
      title={t(game.tournamentMatchId ? 'game.tournamentTitle' : 'game.title', { mode: game.mode })}
      subtitle={formatDayAndTime(game.playedAt, now)}
      footer={choices.main && <MainAction game={game} choice={choices.main} />}
    >
      <ResultCard game={game} now={now} />
      {choices.rate && <Sportsmanship game={game} />}
      <Lineups game={game} />
      <MoreActions game={game} choices={choices.more} />
    </Screen>
  );
}
