import { sidesOf } from '@basketball/functions/domain/bracket.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { Caption, Text } from '../../components/Text.js';
import { joinFacts } from '../../lib/format.js';
import { colors, size, space } from '../../theme/tokens.js';
import { TeamRow } from './TeamRow.js';

export function MatchCard({ tournament, match, myEntryId }) {
  const { t } = useTranslation('tournaments');
  const { slot, decidedBy, winnerEntryId, scoreA, scoreB } = match;
  const title = t('match', { number: slot + 1 });

  function sideRow(entryId, side) {
    if (!entryId) {
      const feeder = t('winnerOf', { number: 2 * slot + side + 1 });
      return (
        <Row
          key={side}
          title={decidedBy === 'bye' ? t('bye') : feeder}
          tone="muted"
          style={styles.side}
        />
      );
    }
    const hasWon = entryId === winnerEntryId;
    return (
      <TeamRow
        key={side}
        tournament={tournament}
        entryId={entryId}
        left={null}
        tone={winnerEntryId && !hasWon ? 'muted' : 'text'}
        detail={joinFacts(
          entryId === myEntryId && t('players:you'),
          hasWon && t(`won.${decidedBy}`),
        )}
        right={
          <Text variant="number" tone={hasWon ? 'accent' : 'muted'}>
            {[scoreA, scoreB][side]}
          </Text>
        }
        style={styles.side}
      />
    );
  }

  return (
    <Card
      role="group"
      aria-label={title}
      style={[styles.match, sidesOf(match).includes(myEntryId) && styles.mine]}
    >
      <Caption>{title}</Caption>
      {sidesOf(match).map(sideRow)}
    </Card>
  );
}

const styles = StyleSheet.create({
  match: { gap: space.none, paddingTop: space.md, paddingBottom: space.sm },
  mine: { borderColor: colors.accent },
  side: { minHeight: size.target, paddingVertical: space.xs },
});
