import { playersOf } from '@basketball/functions/domain/games.js';
import { teamSize } from '@basketball/functions/domain/modes.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKnownStore } from '../../players/knownPeople.js';
import { usePlayerName } from '../../players/labels.js';
import { sideTitle } from '../labels.js';
import { suggestPlayers } from './suggestions.js';

const FIELDS = { own: 'teamA', other: 'teamB' };

/** One `side` of the form, own or other: who is on it, who could be, and how to change that. */
export function useTeam(side, { form: { control }, game, knownGames, now }) {
  const { t } = useTranslation('games');
  const { field, fieldState } = useController({ control, name: FIELDS[side] });
  const [repeatedId, setRepeatedId] = useState(null);
  const name = usePlayerName(repeatedId);
  const { lists } = useKnownStore();
  const taken = playersOf(game);

  const add = (playerId) => {
    const isRepeat = taken.includes(playerId);
    setRepeatedId(isRepeat ? playerId : null);
    if (!isRepeat) field.onChange([...field.value, playerId]);
  };

  return {
    side,
    title: sideTitle(side, game.mode),
    playerIds: field.value,
    vacancies: teamSize(game.mode) - field.value.length,
    suggestions: suggestPlayers(knownGames, { me: game.submittedBy, side, taken, lists, now }),
    error: taken.includes(repeatedId) ? t('log.repeated', { name }) : fieldState.error?.message,
    add,
    remove: (playerId) => field.onChange(field.value.filter((other) => other !== playerId)),
  };
}
