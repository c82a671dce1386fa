import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Section } from '../../components/Section.js';
import { Stack } from '../../components/Stack.js';
import { Empty, Unanswered } from '../../components/States.js';
import { useMyId } from '../../lib/session.js';
import { useMyGames } from './api.js';
import { GameCard } from './GameCard.js';
import { OfflineRoster } from './OfflineRoster.js';
import { useUnsentGames } from './outboxApi.js';
import { Refusal } from './Refusal.js';
import { useOpenGames } from './useOpenGames.js';

const SHOWN = { unsent: Infinity, toAnswer: 4, awaited: 3, results: 3 };

/** Home's live sections: what waits for you, for a signal and for them, and how games ended. */
export function OpenGames() {
  const { t } = useTranslation('games');
  const [toAnswer, awaited] = [useOpenGames('toAnswer'), useOpenGames('awaited')];
  const [results, unsent] = [useMyGames('results'), useUnsentGames()];

  const unanswered = [toAnswer.query, awaited.query, results].find(({ data }) => !data);
  const games = [toAnswer.games, unsent, awaited.games, results.data ?? []].flat();

  return (
    <>
      <Games list="toAnswer" status="Pending" {...toAnswer} />
      <Games list="unsent" games={unsent} />
      <Games list="awaited" status="Pending" {...awaited} />
      <Games list="results" games={results.data ?? []} />
      {unanswered ? <Unanswered query={unanswered} /> : <OfflineRoster games={games} />}
      {!unanswered && games.length === 0 && (
        <Empty icon="basketball-outline" title={t('home.empty')} hint={t('home.emptyHint')} />
      )}
    </>
  );
}

function Games({ list, games, isCutShort, status }) {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const playerId = useMyId();
  const hasMore = isCutShort || games.length > SHOWN[list];
  if (games.length === 0 && !hasMore) return null;

  const seeAll = () => navigation.navigate('GameHistory', { playerId, ...(status && { status }) });
  return (
    <Section
      title={t(`home.${list}`)}
      action={hasMore && <Button kind="link" label={t('home.seeAll')} onPress={seeAll} />}
    >
      {games.slice(0, SHOWN[list]).map((game) => (
        <Stack key={game.id} gap="xs">
          <GameCard game={game} playerId={playerId} />
          {game.unsent?.refusal && <Refusal game={game} />}
        </Stack>
      ))}
    </Section>
  );
}
