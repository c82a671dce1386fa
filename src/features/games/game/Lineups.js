import { PROVISIONAL_GAMES, winChance } from '@basketball/functions/domain/elo.js';
import { teamSize } from '@basketball/functions/domain/modes.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AsideFigure } from '../../../components/Figure.js';
import { Section } from '../../../components/Section.js';
import { Stack } from '../../../components/Stack.js';
import { Unanswered } from '../../../components/States.js';
import { Text } from '../../../components/Text.js';
import { useMyId } from '../../../lib/session.js';
import { PlayerRow } from '../../players/PlayerRow.js';
import { percentOf, signed, titledSides } from '../labels.js';
import { useModeRating, useRatingChanges } from '../ratingsApi.js';

/** Both teams. Once the game is verified, each player's rating before and after, and why. */
export function Lineups({ game }) {
  const sides = titledSides(game, useMyId());
  const query = useRatingChanges(game);
  const changes = game.status === 'Verified' ? query.data : [];
  return (
    <>
      {sides.map((side) => (
        <Team key={side.title} game={game} changes={changes} {...side} />
      ))}
      {!changes && <Unanswered query={query} />}
    </>
  );
}

function Team({ title, playerIds, game, changes = [] }) {
  const navigation = useNavigation();
  const ours = changes.filter(({ playerId }) => playerIds.includes(playerId));
  return (
    <Section title={title}>
      {ours.length > 0 && <Why changes={ours} mode={game.mode} />}
      <Stack gap="none">
        {playerIds.map((playerId) => {
          const change = ours.find((one) => one.playerId === playerId);
          const row = { playerId, onPress: () => navigation.navigate('Profile', { playerId }) };
          if (change) return <ChangeRow key={playerId} change={change} {...row} />;

          const rating = game.status === 'Pending' && (
            <Rating playerId={playerId} mode={game.mode} />
          );
          return <PlayerRow key={playerId} aside={rating} {...row} />;
        })}
      </Stack>
    </Section>
  );
}

function Why({ changes, mode }) {
  const { t } = useTranslation('games');
  const [{ won, teamAverage, opponentAverage }] = changes;
  const percent = percentOf(winChance(teamAverage, opponentAverage));
  const sentences = [
    t('why.chance', {
      count: teamSize(mode),
      own: Math.round(teamAverage),
      other: Math.round(opponentAverage),
      percent,
    }),
    won ? t('why.won', { percent: 100 - percent }) : t('why.lost', { percent }),
    changes.some(({ before, after }) => before === after) && t(won ? 'why.noGain' : 'why.noLoss'),
    new Set(changes.map(({ k }) => k)).size > 1 &&
      t('why.mixed', { mode, games: PROVISIONAL_GAMES }),
  ];
  return <Text variant="caption">{sentences.filter(Boolean).join(' ')}</Text>;
}

function ChangeRow({ change: { won, before, after, k, gamesBefore }, ...row }) {
  const { t } = useTranslation('games');
  const figures = (
    <AsideFigure
      tone={won ? 'success' : 'danger'}
      value={signed(after - before, won)}
      label={t('why.move', { before, after })}
    />
  );
  const pace = t('why.inPlay', { game: gamesBefore + 1, k });
  return <PlayerRow detail={pace} aside={figures} {...row} />;
}

function Rating({ playerId, mode }) {
  const { data } = useModeRating(playerId, mode);
  return <Text variant="number">{data?.rating}</Text>;
}
