import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Pill } from '../../components/Pill.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useIsCramped } from '../../components/TextRoom.js';
import { useNow } from '../../hooks/useNow.js';
import { formatDay, joinFacts } from '../../lib/format.js';
import { useMyId } from '../../lib/session.js';
import { colors } from '../../theme/tokens.js';
import { usePlayerName } from '../players/labels.js';
import { scoreLine, timeLeft } from './labels.js';
import { isTurnOf, seenBy, statusAt } from './sides.js';
import { GameStatus } from './GameStatus.js';

/** A game in a list, from the side of `playerId`. It names one opponent, since each costs a read. */
export function GameCard({ game, playerId }) {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const [me, now] = [useMyId(), useNow()];
  const isCramped = useIsCramped();
  const { own, other } = seenBy(game, playerId);
  const name = usePlayerName(other.playerIds[0]);

  const { unsent } = game;
  const status = statusAt(game, now);
  const isOpen = status === 'Pending' && !unsent;
  const isMyTurn = isTurnOf(me, game, now);
  const opponents = t('card.opponents', { name, count: other.playerIds.length - 1 });
  const ink = (tone) => (unsent ? 'muted' : tone);

  return (
    <Card
      overline={joinFacts(game.mode, formatDay(game.playedAt, now), game.courtName)}
      title={
        <Text variant="heading" tone={ink('text')}>
          {t(own.won ? 'card.won' : 'card.lost', { opponents })}
        </Text>
      }
      detail={unsent ? t(`card.unsent.${unsent.decision}`) : isOpen && timeLeft(game, now)}
      aside={
        <Stack gap="xs" style={isCramped ? styles.resultBelow : styles.resultBeside}>
          <Text variant="figure" tone={ink(own.won ? 'accent' : 'text')}>
            {scoreLine(game, playerId)}
          </Text>
          {isMyTurn ? (
            <Pill action label={t('card.review')} />
          ) : (
            <GameStatus status={status} unsent={unsent} />
          )}
        </Stack>
      }
      waiting={isMyTurn}
      style={unsent && styles.unsent}
      onPress={() => navigation.navigate('Game', { gameId: game.id })}
    />
  );
}

const styles = StyleSheet.create({
  resultBelow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  resultBeside: { alignItems: 'flex-end' },
  unsent: { borderStyle: 'dashed', borderColor: colors.hairline, backgroundColor: colors.none },
});
