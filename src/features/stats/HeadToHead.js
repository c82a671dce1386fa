import { MODES } from '@basketball/functions/domain/modes.js';
import { recordWith } from '@basketball/functions/domain/pairs.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Section } from '../../components/Section.js';
import { QueryView } from '../../components/States.js';
import { Caption, Text } from '../../components/Text.js';
import { useMyId } from '../../lib/session.js';
import { usePairRecord } from './api.js';
import { Stat, StatGrid } from './StatGrid.js';
import { winLoss } from './labels.js';
import { isPlayed } from './modes.js';

/** Your own wins and losses against another player, and beside them. */
export function HeadToHead({ playerId }) {
  const myId = useMyId();
  return playerId !== myId && <SharedRecord myId={myId} playerId={playerId} />;
}

function SharedRecord({ myId, playerId }) {
  const { t } = useTranslation('stats');
  const none = <Caption>{t('headToHead.none')}</Caption>;
  const figure = (pair, side) => {
    const recordIn = (modes) => recordWith(pair, modes, myId)[side];
    const played = MODES.filter((mode) => isPlayed(recordIn([mode])));
    return (
      <Stat label={t(`headToHead.${side}`)} value={winLoss(recordIn(MODES))}>
        {played.map((mode) => (
          <Text key={mode} variant="caption">
            {t('headToHead.inMode', { mode, record: winLoss(recordIn([mode])) })}
          </Text>
        ))}
      </Stat>
    );
  };
  return (
    <Section title={t('headToHead.title')}>
      <QueryView query={usePairRecord([myId, playerId])} empty={none}>
        {(pair) => (
          <Card>
            <StatGrid>
              {figure(pair, 'against')}
              {figure(pair, 'beside')}
            </StatGrid>
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
