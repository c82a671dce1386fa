import { MODES } from '@basketball/functions/domain/modes.js';
import { recordWith } from '@basketball/functions/domain/pairs.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Section } from '../../components/Section.js';
import { QueryView } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { useMyId } from '../../lib/session.js';
import { usePairRecord } from './api.js';
import { Figure, Figures } from './Figure.js';
import { winLoss } from './labels.js';
import { isPlayed } from './modes.js';

/** Your own wins and losses against another player, and beside them. */
export function HeadToHead({ playerId }) {
  const myId = useMyId();
  return playerId !== myId && <SharedRecord myId={myId} playerId={playerId} />;
}

function SharedRecord({ myId, playerId }) {
  const { t } = useTranslation('stats');
  const none = (
    <Text variant="caption" tone="muted">
      {t('headToHead.none')}
    </Text>
  );
  const figure = (pair, side) => {
    const recordIn = (modes) => recordWith(pair, modes, myId)[side];
    const details = MODES.filter((mode) => isPlayed(recordIn([mode]))).map((mode) =>
      t('headToHead.inMode', { mode, record: winLoss(recordIn([mode])) }),
    );
    return (
      <Figure label={t(`headToHead.${side}`)} value={winLoss(recordIn(MODES))} details={details} />
    );
  };
  return (
    <Section title={t('headToHead.title')}>
      <QueryView query={usePairRecord([myId, playerId])} empty={none}>
        {(pair) => (
          <Card>
            <Figures>
              {figure(pair, 'against')}
              {figure(pair, 'beside')}
            </Figures>
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
