import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { ErrorNotice } from '../../../components/Notice.js';
import { Section } from '../../../components/Section.js';
import { Inline } from '../../../components/Stack.js';
import { Unanswered } from '../../../components/States.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useMyId } from '../../../lib/session.js';
import { size } from '../../../theme/tokens.js';
import { usePlayers } from '../../players/api.js';
import { seenBy } from '../sides.js';
import { rateOpponent, useGivenRatings } from '../sportsmanshipApi.js';

const STARS = [1, 2, 3, 4, 5];

/** The optional rating of each opponent. A rating is final, so stars are chosen and then sent. */
export function Sportsmanship({ game }) {
  const { t } = useTranslation('games');
  const players = usePlayers(seenBy(game, useMyId()).other.playerIds);
  const opponents = players.flatMap(({ data }) => data ?? []);
  const given = useGivenRatings(game);
  if (opponents.length === 0) return null;

  return (
    <Section title={t('sportsmanship.title')}>
      {given.data ? (
        <Ballot gameId={game.id} opponents={opponents} ratings={given.data} />
      ) : (
        <Unanswered query={given} />
      )}
    </Section>
  );
}

function Ballot({ gameId, opponents, ratings }) {
  const { t } = useTranslation('games');
  const [chosen, setChosen] = useState({});
  const given = Object.fromEntries(ratings.map(({ rateeId, stars }) => [rateeId, stars]));
  const unrated = opponents.filter(({ id }) => !given[id]);
  const unsent = unrated.filter(({ id }) => chosen[id]);
  const send = useMutation({
    mutationFn: () =>
      Promise.all(unsent.map(({ id }) => rateOpponent({ gameId, rateeId: id, stars: chosen[id] }))),
  });

  return (
    <Card>
      <Text variant="caption" tone="muted">
        {t(unrated.length > 0 ? 'sportsmanship.ask' : 'sportsmanship.thanks')}
      </Text>
      {opponents.map(({ id, displayName: name }) => (
        <Inline key={id} gap="none" wrap spread>
          <Text variant="heading">{name}</Text>
          {given[id] ? (
            <GivenStars name={name} stars={given[id]} />
          ) : (
            <StarChoice
              name={name}
              stars={chosen[id]}
              onChange={(stars) => setChosen({ ...chosen, [id]: stars })}
            />
          )}
        </Inline>
      ))}
      <ErrorNotice error={send.error} />
      {unsent.length > 0 && (
        <Button
          label={t('sportsmanship.send', { count: unsent.length })}
          busy={send.isPending}
          onPress={() => send.mutate()}
        />
      )}
    </Card>
  );
}

const Star = ({ isLit, ...props }) => (
  <Icon name={isLit ? 'star' : 'star-outline'} tone={isLit ? 'accent' : 'muted'} {...props} />
);

function GivenStars({ name, stars }) {
  const { t } = useTranslation('games');
  return (
    <Inline accessible role="img" aria-label={t('sportsmanship.given', { name, count: stars })}>
      {STARS.map((star) => (
        <Star key={star} isLit={star <= stars} size={size.iconSmall} />
      ))}
    </Inline>
  );
}

function StarChoice({ name, stars, onChange }) {
  const { t } = useTranslation('games');
  return (
    <Inline gap="none" role="radiogroup" aria-label={name}>
      {STARS.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === stars}
          label={t('sportsmanship.stars', { name, count: star })}
          onPress={() => onChange(star)}
          style={styles.star}
        >
          <Star isLit={star <= stars} size={size.pill} />
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ star: { alignItems: 'center' } });
