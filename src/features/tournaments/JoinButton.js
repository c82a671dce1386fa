import { teamSize } from '@basketball/functions/domain/modes.js';
import { hasRoom, isCash } from '@basketball/functions/domain/tournaments.js';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/Notice.js';
import { OnlineButton } from '../../components/OnlineButton.js';
import { enterTournament } from './api.js';

/** Joins at once where there is no team to pick and no fee to pay. */
export function JoinButton({ tournament }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const tournamentId = tournament.id;
  const join = useMutation({
    mutationFn: () => enterTournament({ tournamentId, teammateIds: [] }),
  });

  const needsForm = isCash(tournament) || teamSize(tournament.mode) > 1;
  return (
    <>
      <ErrorNotice error={join.error} />
      <OnlineButton
        offlineMessage={t('wallet:needsConnection')}
        label={t(hasRoom(tournament) ? 'join' : 'full')}
        disabled={!hasRoom(tournament)}
        busy={join.isPending}
        onPress={() =>
          needsForm ? navigation.navigate('JoinTournament', { tournamentId }) : join.mutate()
        }
      />
    </>
  );
}
