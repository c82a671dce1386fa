import { rateGame, winChance } from '@basketball/functions/domain/elo.js';
import { playersOf } from '@basketball/functions/domain/games.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccentFill } from '../../components/AccentFill.js';
import { FigureRow } from '../../components/Figure.js';
import { Stack } from '../../components/Stack.js';
import { Caption } from '../../components/Text.js';
import { useMyId } from '../../lib/session.js';
import { colors, radius, space } from '../../theme/tokens.js';
import { percentOf, signed } from './labels.js';
import { useModeRatings } from './ratingsApi.js';

/** The player's change in rating for either result, by the code that the server will run. */
function outcomesFor(me, game, standings) {
  const changes = [
    ...rateGame({ ...game, scoreA: 1, scoreB: 0 }, standings),
    ...rateGame({ ...game, scoreA: 0, scoreB: 1 }, standings),
  ].filter(({ playerId }) => playerId === me);
  return { win: changes.find(({ won }) => won), loss: changes.find(({ won }) => !won) };
}

/** Your chance of winning a game between two full teams, and the points that ride on it. */
export function Stakes({ game }) {
  const { t } = useTranslation('games');
  const me = useMyId();
  const playerIds = playersOf(game);
  const ratings = useModeRatings(playerIds.map((playerId) => ({ playerId, mode: game.mode })));

  const missing = ratings.filter(({ data }) => !data);
  if (missing.length > 0) {
    return (
      <Caption centered>
        {t(missing.some(({ isFetching }) => isFetching) ? 'stakes.loading' : 'stakes.unknown')}
      </Caption>
    );
  }

  const standings = Object.fromEntries(playerIds.map((id, index) => [id, ratings[index].data]));
  const { win, loss } = outcomesFor(me, game, standings);
  const percent = percentOf(winChance(win.teamAverage, win.opponentAverage));

  return (
    <Stack gap="sm" role="group" aria-label={t('stakes.title')}>
      <View style={styles.track}>
        <View style={[styles.chance, { width: `${percent}%` }]}>
          <AccentFill borderRadius={radius.round} />
        </View>
      </View>
      <FigureRow
        centered
        figures={[
          { tone: 'accent', value: t('stakes.percent', { percent }), label: t('stakes.chance') },
          { tone: 'success', value: signed(win.after - win.before), label: t('stakes.win') },
          {
            tone: 'danger',
            value: signed(loss.after - loss.before, false),
            label: t('stakes.loss'),
          },
        ]}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.hairline },
  chance: { height: space.xs },
});
