import { STATUSES } from '@basketball/functions/domain/games.js';
import { MODES } from '@basketball/functions/domain/modes.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { ModeSegments } from '../../components/Segments.js';
import { Empty } from '../../components/States.js';
import { useMyId } from '../../lib/session.js';
import { space } from '../../theme/tokens.js';
import { usePlayerName } from '../players/labels.js';
import { useGameHistory } from './api.js';
import { GameCard } from './GameCard.js';
import { useUnsentGames } from './outboxApi.js';

export function GameHistoryScreen({ route: { params } }) {
  const { t } = useTranslation('games');
  const { playerId } = params;
  const [mode, setMode] = useState(MODES.find((known) => known === params.mode));
  const [status, setStatus] = useState(STATUSES.find((known) => known === params.status));

  // Until a game is verified, only its own players may see it.
  const isMine = playerId === useMyId();
  const shownStatus = isMine ? status : 'Verified';
  const history = useGameHistory({
    playerId,
    mode,
    statuses: shownStatus ? [shownStatus] : STATUSES,
  });
  const unsent = useUnsentGames();
  const asLastAnswered = (game) => unsent.find(({ id }) => id === game.id) ?? game;
  const emptyHint = isMine ? 'home.emptyHint' : 'history.noneVerified';

  return (
    <Screen title={t('history.title')} subtitle={usePlayerName(playerId)} scroll={false}>
      <View style={styles.modes}>
        <ModeSegments
          leading={[{ value: '', label: t('history.all') }]}
          value={mode ?? ''}
          onChange={setMode}
        />
      </View>
      {isMine && <StatusFilter value={status} onChange={setStatus} />}
      <QueryList
        key={`${mode} ${status}`}
        query={history}
        renderRow={(game) => <GameCard game={asLastAnswered(game)} playerId={playerId} />}
        empty={
          <Empty
            icon="basketball-outline"
            title={t('history.empty')}
            hint={t(mode || status ? 'history.widen' : emptyHint)}
          />
        }
      />
    </Screen>
  );
}

function StatusFilter({ value, onChange }) {
  const { t } = useTranslation('games');
  return (
    <View role="radiogroup" aria-label={t('history.status')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.statuses}
      >
        {[undefined, ...STATUSES].map((status) => (
          <Chip
            key={status ?? 'all'}
            role="radio"
            text={t(status ? `status.${status}` : 'history.all')}
            checked={status === value}
            onPress={() => onChange(status)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  statuses: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
