import { isCash } from '@basketball/functions/domain/tournaments.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Empty, QueryView } from '../../components/States.js';
import { Caption } from '../../components/Text.js';
import { useMyId } from '../../lib/session.js';
import { usePlayerName } from '../players/labels.js';
import { useEntryOf, useTournament } from './api.js';
import { Bracket } from './Bracket.js';
import { JoinButton } from './JoinButton.js';
import { SignUps } from './SignUps.js';
import { TournamentCard } from './TournamentCard.js';

const BODIES = { Open: SignUps, Live: Bracket, Completed: Bracket, Cancelled };

export function TournamentScreen({ route }) {
  const { t } = useTranslation('tournaments');
  const { tournamentId } = route.params;
  const query = useTournament(tournamentId);
  const { data: myEntry } = useEntryOf(tournamentId, useMyId());
  const status = query.data?.status;
  const Body = BODIES[status];

  return (
    <Screen
      title={t('one')}
      scroll={status === 'Cancelled'}
      footer={status === 'Open' && !myEntry && <JoinButton tournament={query.data} />}
    >
      <QueryView query={query} empty={<Empty title={t('refusals.no-tournament')} />}>
        {(tournament) => (
          <Body
            tournament={tournament}
            myEntry={myEntry}
            summary={<Summary tournament={tournament} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Summary({ tournament }) {
  const { t } = useTranslation('tournaments');
  const name = usePlayerName(tournament.hostId);
  return (
    <TournamentCard tournament={tournament}>
      <Caption>{t('hostedBy', { name })}</Caption>
    </TournamentCard>
  );
}

function Cancelled({ tournament, summary }) {
  const { t } = useTranslation('tournaments');
  return (
    <>
      {summary}
      <Notice message={t(isCash(tournament) ? 'cancelledWithRefund' : 'cancelled')} />
    </>
  );
}
