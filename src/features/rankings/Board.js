import { GAMES_TO_RANK } from '@basketball/functions/domain/board.js';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { QueryList } from '../../components/QueryList.js';
import { Empty } from '../../components/States.js';
import { useBoard, useFilters } from './api.js';
import { BoardHeading } from './BoardHeading.js';
import { NeighboursSheet } from './NeighboursSheet.js';
import { PinnedRow } from './PinnedRow.js';
import { StandingRow } from './StandingRow.js';
import { useCatchUp } from './useCatchUp.js';

export function Board({ filters, myRating }) {
  const navigation = useNavigation();
  const board = useBoard(filters);
  useCatchUp(board, myRating);
  const pull = useMutation({ mutationFn: () => board.refetch() });
  const [showsNeighbours, setShowsNeighbours] = useState(false);

  const openProfile = ({ playerId }) => {
    setShowsNeighbours(false);
    navigation.navigate('Profile', { playerId });
  };
  const renderRow = (row) => (
    <StandingRow key={row.playerId} standing={row} onPress={() => openProfile(row)} />
  );

  return (
    <>
      <QueryList
        query={board}
        rows={board.data?.rows}
        gap="xs"
        keyExtractor={({ playerId }) => playerId}
        renderRow={renderRow}
        ListHeaderComponent={board.data && <BoardHeading board={board} scope={filters.scope} />}
        empty={<NobodyRanked {...filters} />}
        refreshing={pull.isPending && board.isFetching}
        onRefresh={pull.mutate}
      />
      {board.data && (
        <PinnedRow
          me={board.data.me}
          onShowNeighbours={() => setShowsNeighbours(true)}
          onLogGame={() => navigation.navigate('LogGame')}
        />
      )}
      {showsNeighbours && (
        <NeighboursSheet
          filters={filters}
          renderRow={renderRow}
          onClose={() => setShowsNeighbours(false)}
        />
      )}
    </>
  );
}

function NobodyRanked({ mode, scope }) {
  const { t } = useTranslation('rankings');
  const showGlobal = () => useFilters.setState({ scope: 'global' });
  return (
    <Empty
      icon="podium-outline"
      title={t('empty.title')}
      hint={t('empty.hint', { games: GAMES_TO_RANK, mode })}
    >
      {scope !== 'global' && <Button kind="link" label={t('empty.global')} onPress={showGlobal} />}
    </Empty>
  );
}
