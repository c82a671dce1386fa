import { isCash, isShortHanded } from '@basketball/functions/domain/tournaments.js';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '../../components/LeaveGuard.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { OnlineButton } from '../../components/OnlineButton.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Empty, QueryView } from '../../components/States.js';
import { Caption } from '../../components/Text.js';
import { formatMoney } from '../../lib/format.js';
import { useMyId } from '../../lib/session.js';
import { useCharge } from '../wallet/api.js';
import { MethodChoice } from '../wallet/MethodChoice.js';
import { describeProblem } from '../wallet/problems.js';
import { enterTournament, useTournament } from './api.js';
import { Lineup } from './Lineup.js';

export function JoinTournamentScreen({ route }) {
  const { t } = useTranslation('tournaments');
  const query = useTournament(route.params.tournamentId);
  if (query.data) return <JoinForm tournament={query.data} />;
  return (
    <Screen title={t('join')}>
      <QueryView query={query} empty={<Empty title={t('refusals.no-tournament')} />} />
    </Screen>
  );
}

function JoinForm({ tournament }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const [myId, tournamentId] = [useMyId(), tournament.id];
  const [teammateIds, setTeammateIds] = useState([]);
  const [methodId, setMethodId] = useState(null);
  const playerIds = [myId, ...teammateIds];
  const hasFee = isCash(tournament);

  const join = useMutation({
    mutationFn: () => enterTournament({ tournamentId, teammateIds, methodId }),
  });
  const problem = useCharge(hasFee ? join.data?.entryId : undefined).data?.problem;
  const isJoining = join.isPending || (join.isSuccess && !problem);

  // The tournament lists a player only once their entry counts, which for cash is once it is paid.
  const isIn = tournament.playerIds.includes(myId);
  useEffect(() => {
    if (isIn) navigation.popTo('Tournament', { tournamentId });
  }, [isIn, navigation, tournamentId]);

  const substitute = ({ inId, outId }) =>
    setTeammateIds([...teammateIds.filter((id) => id !== outId), inId]);

  const footer = (
    <>
      <ErrorNotice error={join.error} />
      {problem && <Notice tone="danger" message={describeProblem(problem)} />}
      <OnlineButton
        offlineMessage={t('wallet:needsConnection')}
        label={hasFee ? t('pay', { fee: formatMoney(tournament.entryFeeCents) }) : t('enterTeam')}
        disabled={isShortHanded(tournament, { playerIds }) || (hasFee && !methodId)}
        busy={isJoining}
        onPress={() => join.mutate()}
      />
    </>
  );

  return (
    <Screen title={t('join')} subtitle={tournament.name} footer={footer}>
      <LeaveGuard hasUnsavedWork={teammateIds.length > 0 && !isJoining && !isIn} />
      <Section title={t('yourTeam')}>
        <Lineup
          tournament={tournament}
          playerIds={playerIds}
          onSubstitute={substitute}
          disabled={isJoining}
        />
      </Section>
      {hasFee && (
        <Section title={t('wallet:methods.paying')}>
          <Caption>{t('feeTerms')}</Caption>
          <MethodChoice use="paying" value={methodId} onChange={setMethodId} />
        </Section>
      )}
    </Screen>
  );
}
