import { teamSize } from '@basketball/functions/domain/modes.js';
import { captainOf } from '@basketball/functions/domain/tournaments.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet.js';
import { Stack } from '../../components/Stack.js';
import { QueryView } from '../../components/States.js';
import { usePlayerName } from '../players/labels.js';
import { PlayerRow } from '../players/PlayerRow.js';
import { useEntryOf } from './api.js';

/** A team goes by its captain's name, which costs one read. A tap shows who else is in it. */
export function TeamRow({ tournament, entryId, ...props }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const captainId = captainOf(tournament, entryId);
  const count = teamSize(tournament.mode);
  const title = t('teamName', { captain: usePlayerName(captainId), count });

  const showProfile = (playerId) => {
    setIsOpen(false);
    navigation.navigate('Profile', { playerId });
  };

  return (
    <>
      <PlayerRow
        playerId={captainId}
        title={title}
        onPress={() => (count === 1 ? showProfile(captainId) : setIsOpen(true))}
        {...props}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Roster tournamentId={tournament.id} captainId={captainId} onPick={showProfile} />
        </Sheet>
      )}
    </>
  );
}

function Roster({ tournamentId, captainId, onPick }) {
  return (
    <QueryView query={useEntryOf(tournamentId, captainId)}>
      {({ playerIds }) => (
        <Stack gap="none">
          {playerIds.map((id) => (
            <PlayerRow key={id} playerId={id} onPress={() => onPick(id)} />
          ))}
        </Stack>
      )}
    </QueryView>
  );
}
