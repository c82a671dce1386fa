import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { Columns } from '../../../components/Columns.js';
import { PlayerPickerSheet } from '../../players/picker/PlayerPickerSheet.js';
import { ScoreFields } from '../Scoreboard.js';
import { Stakes } from '../Stakes.js';
import { Bench } from './Bench.js';
import { TeamSlots } from './TeamSlots.js';
import { useTeam } from './useTeam.js';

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
        <Columns>
          {teams.map((team) => (
            <TeamSlots key={team.side} team={team} onAdd={() => setSearchedSide(team.side)} />
          ))}
        </Columns>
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
          excludedIds={[game.submittedBy, ...searched.playerIds]}
          onPick={pick}
          onClose={() => setSearchedSide(null)}
        />
      )}
    </>
  );
}
