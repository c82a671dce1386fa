import { teamSize } from '@basketball/functions/domain/modes.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button.js';
import { Stack } from '../../components/Stack.js';
import { usePlayerNames } from '../players/labels.js';
import { PlayerPickerSheet } from '../players/picker/PlayerPickerSheet.js';
import { PlayerRow } from '../players/PlayerRow.js';

/** A team, captain first. With `onSubstitute({ inId, outId })`, teammates can be added and replaced. */
export function Lineup({ tournament, playerIds, onSubstitute, disabled }) {
  const { t } = useTranslation('tournaments');
  const names = usePlayerNames(playerIds);
  const [vacancy, setVacancy] = useState(null);
  const missing = teamSize(tournament.mode) - playerIds.length;

  const replaceButton = (outId, name) => (
    <IconButton
      icon="swap-horizontal-outline"
      tone="accent"
      label={t('replace', { name })}
      disabled={disabled}
      onPress={() => setVacancy({ outId })}
    />
  );

  const fill = (inId) => {
    setVacancy(null);
    onSubstitute({ ...vacancy, inId });
  };

  return (
    <Stack gap="xs">
      {playerIds.map((id, index) => (
        <PlayerRow
          key={id}
          playerId={id}
          detail={index === 0 && t('captain')}
          right={index > 0 && onSubstitute && replaceButton(id, names[index])}
        />
      ))}
      {missing > 0 && onSubstitute && (
        <Button
          icon="person-add-outline"
          label={t('addTeammate', { count: missing })}
          disabled={disabled}
          onPress={() => setVacancy({ outId: null })}
        />
      )}
      {vacancy && (
        <PlayerPickerSheet
          title={t('pickTeammate')}
          excludedIds={playerIds}
          onPick={fill}
          onClose={() => setVacancy(null)}
        />
      )}
    </Stack>
  );
}
