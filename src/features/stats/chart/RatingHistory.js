import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '../../../components/Stack.js';
import { Empty, QueryView } from '../../../components/States.js';
import { Caption, Text } from '../../../components/Text.js';
import { formatDay } from '../../../lib/format.js';
import { signed } from '../../games/labels.js';
import { useResults } from '../api.js';
import { resultTone } from '../labels.js';
import { ratedSince } from './geometry.js';
import { LineChart } from './LineChart.js';
import { MarkedGame } from './MarkedGame.js';

/** A mode's rating game by game, over its newest `pages` of history and no earlier than `since`. */
export function RatingHistory({ modeRating, pages, since }) {
  const { t } = useTranslation('stats');
  const query = useResults(modeRating, pages);
  const results = useMemo(
    () => ratedSince(query.data ?? [], modeRating.rating, since),
    [query.data, modeRating.rating, since],
  );
  const empty = (
    <Empty icon="calendar-outline" title={t('chart.empty')} hint={t('chart.emptyHint')} />
  );
  return (
    <QueryView query={query}>
      {() => (results.length > 0 ? <Chart results={results} /> : empty)}
    </QueryView>
  );
}

function Chart({ results }) {
  const { t } = useTranslation('stats');
  const [markedId, setMarkedId] = useState(null);
  // The line starts one step before the first game, so that a single game is a line too.
  const ratings = useMemo(
    () => [results[0].rating - results[0].gain, ...results.map(({ rating }) => rating)],
    [results],
  );
  const [from, to, count] = [ratings[0], ratings.at(-1), results.length];
  const found = results.findIndex(({ gameId }) => gameId === markedId);
  const index = found < 0 ? count - 1 : found;
  const markerFor = (result) => result && (() => setMarkedId(result.gameId));
  const days = new Set(
    [results[0], results.at(-1)]
      .map(({ playedAt }) => playedAt)
      .sort((a, b) => a - b)
      .map((instant) => formatDay(instant)),
  );

  return (
    <>
      <Inline spread wrap>
        <Text variant="label" tone={resultTone(to >= from)}>
          {t('chart.change', { change: signed(to - from), count })}
        </Text>
        <Caption>{[...days].join(' – ')}</Caption>
      </Inline>
      <LineChart
        label={t('chart.spoken', { from, to, count })}
        ratings={ratings}
        marked={index + 1}
        onMark={(step) => setMarkedId(results[Math.max(step - 1, 0)].gameId)}
      />
      <MarkedGame
        result={results[index]}
        onEarlier={markerFor(results[index - 1])}
        onLater={markerFor(results[index + 1])}
      />
    </>
  );
}
