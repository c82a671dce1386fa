import { roundsOf, teamsInRound } from '@basketball/functions/domain/bracket.js';
import { isCash } from '@basketball/functions/domain/tournaments.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { QueryList } from '../../components/QueryList.js';
import { Section } from '../../components/Section.js';
import { Segments } from '../../components/Segments.js';
import { Stack } from '../../components/Stack.js';
import { useRound } from './api.js';
import { MatchCard } from './MatchCard.js';
import { TeamRow } from './TeamRow.js';

/** One round at a time, so that 32 teams stay readable. It follows the play until a round is chosen. */
export function Bracket({ tournament, myEntry, summary }) {
  const { t } = useTranslation('tournaments');
  const { id, teams, currentRound, championEntryId } = tournament;
  const [chosenRound, setChosenRound] = useState(null);
  const round = chosenRound ?? currentRound;
  const myEntryId = myEntry?.id;

  const options = roundsOf(teams.length).map((value) => {
    const field = teamsInRound(value, teams.length);
    return { value, label: t('round', { teams: field, context: String(field) }) };
  });

  return (
    <QueryList
      query={useRound(id, round)}
      renderRow={(match) => (
        <MatchCard tournament={tournament} match={match} myEntryId={myEntryId} />
      )}
      ListHeaderComponent={
        <Stack gap="lg">
          {summary}
          {championEntryId && (
            <Champion tournament={tournament} isMine={championEntryId === myEntryId} />
          )}
          <Section title={t('bracket')}>
            <Segments
              label={t('filters.round')}
              options={options}
              value={round}
              onChange={setChosenRound}
            />
          </Section>
        </Stack>
      }
    />
  );
}

function Champion({ tournament, isMine }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  return (
    <Section title={t('champion')}>
      <TeamRow
        tournament={tournament}
        entryId={tournament.championEntryId}
        right={<Icon name="trophy-outline" tone="accent" />}
      />
      {isMine && isCash(tournament) && (
        <Button
          kind="primary"
          label={t('openWallet')}
          onPress={() => navigation.navigate('Wallet')}
        />
      )}
    </Section>
  );
}
