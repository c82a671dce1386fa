import { MAX_CORRECTIONS } from '@basketball/functions/domain/games.js';
import { DAILY_LIMIT } from '@basketball/functions/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { Inline, Stack } from '../../../components/Stack.js';
import { Caption, Text } from '../../../components/Text.js';
import { useMyId } from '../../../lib/session.js';
import { usePlayerName } from '../../players/labels.js';
import { useProposedScore } from '../api.js';
import { scoreLine, signed, timeLeft, titledSides } from '../labels.js';
import { useRatingChanges } from '../ratingsApi.js';
import { Score, Sides } from '../Scoreboard.js';
import { statusAt } from '../sides.js';
import { Stakes } from '../Stakes.js';
import { GameStatus } from '../GameStatus.js';

/** The court, the scoreboard, where the game stands, and what it means for your rating. */
export function ResultCard({ game, now }) {
  const sides = titledSides(game, useMyId());
  const status = statusAt(game, now);
  return (
    <Card>
      {Boolean(game.courtName) && (
        <Text variant="label" centered>
          {game.courtName}
        </Text>
      )}
      <Sides>
        {sides.map((side) => (
          <Score key={side.title} {...side} />
        ))}
      </Sides>
      <Stack gap="sm" centered aria-live="polite">
        <GameStatus status={status} unsent={status === 'Pending' ? game.unsent : undefined} />
        <Story game={game} status={status} now={now} />
      </Stack>
      {status === 'Disputed' && <Objection game={game} />}
      {status === 'Pending' && <Stakes game={game} />}
      {status === 'Verified' && <OwnChange game={game} />}
    </Card>
  );
}

/** Which sentence tells how a game got to its status, and who that sentence is about. */
function storyOf(game, status) {
  if (game.isQueued) return { key: game.unsent.refusal ? 'refused' : 'queued' };
  if (status === 'Expired') return { key: 'expired' };
  if (status === 'Cancelled')
    return { key: 'cancelled', context: game.cancelDetail ?? game.cancelReason };
  if (status === 'Pending' && game.tournamentMatchId) return { key: 'fromHost' };

  const { submittedBy, verifiedBy, disputedBy } = game;
  const actorId = { Pending: submittedBy, Verified: verifiedBy, Disputed: disputedBy }[status];
  return { key: status.toLowerCase(), actorId };
}

function Story({ game, status, now }) {
  const { t } = useTranslation('games');
  const { key, context, actorId } = storyOf(game, status);
  const [me, name] = [useMyId(), usePlayerName(actorId)];
  const player = actorId === me ? t('players:you') : name;
  const actor = actorId ? player : t('story.moderator');
  return (
    <Caption centered>
      {t(`story.${key}`, {
        context,
        actor,
        timeLeft: timeLeft(game, now),
        limit: DAILY_LIMIT.games,
        maxCorrections: MAX_CORRECTIONS,
      })}
    </Caption>
  );
}

function Objection({ game }) {
  const { t } = useTranslation('games');
  const me = useMyId();
  const { data: proposed } = useProposedScore(game.id);
  return (
    <Stack gap="xs">
      {Boolean(game.disputeReason) && (
        <Text centered>{t('dispute.quoted', { reason: game.disputeReason })}</Text>
      )}
      {proposed && (
        <Text variant="heading" tone="accent" centered>
          {t('dispute.proposed', { score: scoreLine({ ...game, ...proposed }, me) })}
        </Text>
      )}
    </Stack>
  );
}

function OwnChange({ game }) {
  const { t } = useTranslation('games');
  const me = useMyId();
  const change = useRatingChanges(game).data?.find(({ playerId }) => playerId === me);
  if (!change) return null;
  return (
    <Inline accessible wrap spread>
      <Text variant="section" tone="muted">
        {t('game.ratingAfter')}
      </Text>
      <Inline gap="md">
        <Text variant="number" tone={change.won ? 'success' : 'danger'}>
          {signed(change.after - change.before, change.won)}
        </Text>
        <Text variant="figure">{change.after}</Text>
      </Inline>
    </Inline>
  );
}
