import { isCash } from '@basketball/functions/domain/tournaments.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { FigureRow } from '../../components/Figure.js';
import { Pill } from '../../components/Pill.js';
import { formatDayAndTime, formatMoney, joinFacts } from '../../lib/format.js';

const TONES = { Open: 'success', Live: 'warning', Completed: 'text', Cancelled: 'muted' };

export function TournamentCard({ tournament, children, ...props }) {
  const { t } = useTranslation('tournaments');
  const { name, mode, status, startsAt, courtName, teams, maxTeams } = tournament;
  return (
    <Card
      overline={joinFacts(mode, formatDayAndTime(startsAt))}
      title={name}
      detail={courtName}
      aside={<Pill label={t(`labels.${status}`)} tone={TONES[status]} />}
      {...props}
    >
      <FigureRow
        figures={[
          { label: t('teams'), value: t('teamCount', { entered: teams.length, most: maxTeams }) },
          {
            label: t('fee'),
            value: isCash(tournament) ? formatMoney(tournament.entryFeeCents) : t('labels.free'),
          },
          {
            label: t('prizePool'),
            value: isCash(tournament) ? formatMoney(tournament.prizeCents) : t('noPrize'),
            tone: isCash(tournament) ? 'accent' : 'muted',
          },
        ]}
      />
      {children}
    </Card>
  );
}
