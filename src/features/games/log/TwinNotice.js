import { areTwins } from '@basketball/functions/domain/games.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Notice } from '../../../components/Notice.js';
import { Inline } from '../../../components/Stack.js';
import { formatAgo } from '../../../lib/format.js';
import { useMyId } from '../../../lib/session.js';
import { usePlayerName } from '../../players/labels.js';
import { isTurnOf, statusAt } from '../sides.js';

const canCount = (game, now) =>
  ['Pending', 'Verified'].includes(statusAt(game, now)) &&
  !['dispute', 'withdraw'].includes(game.unsent?.decision);

/** A logged game that `game` looks like. One that waits for the submitter's answer comes first. */
export function findTwin(game, knownGames, now) {
  const twins = knownGames.filter(
    (known) => known.id !== game.correctionOf && canCount(known, now) && areTwins(game, known),
  );
  return twins.find((twin) => isTurnOf(game.submittedBy, twin, now)) ?? twins[0];
}

/** `children` is a further way forward. */
export function TwinNotice({ twin, now, children }) {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const words = { name: usePlayerName(twin.submittedBy), ago: formatAgo(twin.createdAt, now) };
  const isMine = twin.submittedBy === useMyId();
  return (
    <Notice tone="warning" message={t(isMine ? 'twin.mine' : 'twin.theirs', words)}>
      <Inline wrap spread>
        <Button
          kind="link"
          label={t('twin.open')}
          onPress={() => navigation.navigate('Game', { gameId: twin.id })}
        />
        {children}
      </Inline>
    </Notice>
  );
}
