import { gamesPlayed } from '@basketball/functions/domain/elo.js';
import { marginOf } from '@basketball/functions/domain/stats.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Section } from '../../components/Section.js';
import { formatCount } from '../../lib/format.js';
import { colors, radius, size, space } from '../../theme/tokens.js';
import { signed } from '../games/labels.js';
import { Stat, StatGrid } from './StatGrid.js';
import { resultTone, streakLabel, winLoss } from './labels.js';
import { LastTen } from './LastTen.js';

export function Results({ modeRating }) {
  const { t } = useTranslation('stats');
  const { wins, losses } = modeRating;
  const games = gamesPlayed(modeRating);
  return (
    <Section title={t('results.title')}>
      <Card>
        <StatGrid>
          <Stat label={t('results.wins')} value={formatCount(wins)} tone="success" />
          <Stat label={t('results.losses')} value={formatCount(losses)} tone="danger" />
        </StatGrid>
        <View style={styles.bar}>
          {wins > 0 && <View style={[styles.wins, { flex: wins }]} />}
          {losses > 0 && <View style={[styles.losses, { flex: losses }]} />}
        </View>
        <StatGrid>
          <Stat
            label={t('results.winRate')}
            value={t('percent', { percent: toTenth((100 * wins) / games) })}
          />
          <Stat label={t('results.games')} value={formatCount(games)} />
        </StatGrid>
      </Card>
    </Section>
  );
}

export function Form({ stats: { lastTen, streak } }) {
  const { t } = useTranslation('stats');
  const wins = lastTen.filter(Boolean).length;
  return (
    <Section title={t('form.title')}>
      <Card>
        <StatGrid>
          <Stat
            label={t('form.lastTen')}
            value={winLoss({ wins, losses: lastTen.length - wins })}
          />
          <Stat
            label={t('form.streak')}
            value={streakLabel(streak)}
            tone={resultTone(streak.won)}
          />
        </StatGrid>
        <LastTen results={lastTen} />
      </Card>
    </Section>
  );
}

export function Scoring({ modeRating }) {
  const { t } = useTranslation('stats');
  const { stats } = modeRating;
  const perGame = (total) => toTenth(total / gamesPlayed(modeRating));
  const average = {
    pointsFor: perGame(stats.pointsFor),
    pointsAgainst: perGame(stats.pointsAgainst),
  };
  return (
    <Section title={t('scoring.title')}>
      <Card>
        <StatGrid>
          <Stat label={t('scoring.pointsFor')} value={formatCount(stats.pointsFor)} />
          <Stat label={t('scoring.pointsAgainst')} value={formatCount(stats.pointsAgainst)} />
          <Stat label={t('scoring.margin')} value={signed(perGame(marginOf(stats)))} />
          <Stat label={t('scoring.average')} value={t('score', average)} />
        </StatGrid>
      </Card>
    </Section>
  );
}

const toTenth = (value) => Number(value.toFixed(1));

const styles = StyleSheet.create({
  bar: {
    height: space.sm,
    flexDirection: 'row',
    gap: size.line,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  wins: { backgroundColor: colors.success },
  losses: { backgroundColor: colors.alert },
});
