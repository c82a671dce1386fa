import { STARS } from '@basketball/functions/domain/games.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { ErrorNotice } from '../../../components/Notice.js';
import { Pill } from '../../../components/Pill.js';
import { Sheet } from '../../../components/Sheet.js';
import { Inline, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useMyId } from '../../../lib/session.js';
import { showToast } from '../../../lib/toast.js';
import { size } from '../../../theme/tokens.js';
import { usePlayers } from '../../players/api.js';
import { seenBy } from '../sides.js';
import { rateOpponents, useGivenRatings } from '../sportsmanshipApi.js';

const SCALE = Array.from({ length: STARS.max }, (_, below) => below + 1);

/** Offers the rating of each opponent, until it has been given. */
export function Sportsmanship({ game }) {
  const { t } = useTranslation('games');
  // The sheet keeps its list, since a rating shows as given before the server has taken it.
  const [asked, setAsked] = useState(null);
  const { data: given } = useGivenRatings(game);
  const unrated = usePlayers(seenBy(game, useMyId()).other.playerIds)
    .flatMap(({ data }) => data ?? [])
    .filter(({ id }) => given?.every(({ rateeId }) => rateeId !== id));

  return (
    <>
      {unrated.length > 0 && (
        <Card
          overline={t('sportsmanship.title')}
          title={t('sportsmanship.ask', { count: unrated.length, name: unrated[0].displayName })}
          aside={<Pill action icon="star" label={t('sportsmanship.rate')} />}
          onPress={() => setAsked(unrated)}
        />
      )}
      {asked && <RatingSheet gameId={game.id} opponents={asked} onClose={() => setAsked(null)} />}
    </>
  );
}

function RatingSheet({ gameId, opponents, onClose }) {
  const { t } = useTranslation('games');
  const [chosen, setChosen] = useState({});
  const send = useMutation({
    mutationFn: () => rateOpponents(gameId, chosen),
    onSuccess: () => {
      onClose();
      showToast(t('sportsmanship.thanks'));
    },
  });

  return (
    <Sheet title={t('sportsmanship.title')} onClose={onClose}>
      <Text tone="muted">{t('sportsmanship.terms')}</Text>
      {opponents.map(({ id, displayName }) => (
        <StarChoice
          key={id}
          name={displayName}
          stars={chosen[id]}
          onChange={(stars) => setChosen({ ...chosen, [id]: stars })}
        />
      ))}
      <ErrorNotice error={send.error} />
      <Button
        kind="primary"
        label={t('sportsmanship.send')}
        disabled={Object.keys(chosen).length === 0}
        busy={send.isPending}
        onPress={() => send.mutate()}
      />
    </Sheet>
  );
}

function StarChoice({ name, stars, onChange }) {
  const { t } = useTranslation('games');
  return (
    <Stack gap="none" centered role="radiogroup" aria-label={name}>
      <Text variant="heading" centered>
        {name}
      </Text>
      <Inline>
        {SCALE.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-checked={star === stars}
            label={t('sportsmanship.stars', { name, count: star })}
            onPress={() => onChange(star)}
            style={styles.star}
          >
            {star <= stars ? (
              <Icon name="star" tone="accent" size={size.pill} />
            ) : (
              <Icon name="star-outline" tone="muted" size={size.pill} />
            )}
          </Touchable>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ star: { alignItems: 'center' } });
