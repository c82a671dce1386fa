import { playersOf } from '@basketball/functions/domain/games.js';
import { teamSize } from '@basketball/functions/domain/modes.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { PlayerPickerSheet } from '../../players/picker/PlayerPickerSheet.js';
import { sideTitle } from '../labels.js';
import { ScoreFields, Sides } from '../Scoreboard.js';
import { Stakes } from '../Stakes.js';
import { Bench } from './Bench.js';
import { suggestPlayers } from './suggestions.js';
import { TeamSlots } from './TeamSlots.js';

const FIELDS = { own: 'teamA', other: 'teamB' };

function useTeam(side, { form: { control }, game, knownGames, now }) {
  const { field, fieldState } = useController({ control, name: FIELDS[side] });
  const wanted = { me: game.submittedBy, side, taken: playersOf(game), now };
  return {
    side,
    title: sideTitle(side, game.mode),
    playerIds: field.value,
    vacancies: teamSize(game.mode) - field.value.length,
    suggestions: suggestPlayers(knownGames, wanted),
    error: fieldState.error?.message,
    add: (playerId) => field.onChange([...new Set([...field.value, playerId])]),
    remove: (playerId) => field.onChange(field.value.filter((other) => other !== playerId)),
  };
}

/** The scoreboard that you fill in: both scores, both teams, and what is at stake. */
export function Matchup(props) {
  const { t } = useTranslation('games');
  const { form, game } = props;
  const teams = [useTeam('own', props), useTeam('other', props)];
  const [searchedSide, setSearchedSide] = useState(null);
  const searched = teams.find(({ side }) => side === searchedSide);
  const areFull = teams.every(({ vacancies }) => vacancies === 0);

  const pick = (playerId) => {
    searched.add(playerId);
    setSearchedSide(null);
  };

  return (
    <>
      <Card>
        <ScoreFields form={form} mode={game.mode} own="scoreA" other="scoreB" autoFocus={areFull} />
        <Sides>
          {teams.map((team) => (
            <TeamSlots key={team.side} team={team} onAdd={() => setSearchedSide(team.side)} />
          ))}
        </Sides>
        {areFull && <Stakes game={game} />}
      </Card>
      <Bench teams={teams} />
      {searched && (
        <PlayerPickerSheet
          title={t(`log.add.${searched.side}`)}
          suggestions={searched.suggestions.map(({ playerId, side, isToday }) => ({
            playerId,
            note: t(`log.note.${isToday ? 'today' : side}`),
          }))}
          excludedIds={playersOf(game)}
          onPick={pick}
          onClose={() => setSearchedSide(null)}
        />
      )}
    </>
  );
}
