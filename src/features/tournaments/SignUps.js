import { useTranslation } from 'react-i18next';
import { QueryList } from '../../components/QueryList.js';
import { Section } from '../../components/Section.js';
import { Stack } from '../../components/Stack.js';
import { Empty } from '../../components/States.js';
import { MyEntry } from './MyEntry.js';
import { TeamRow } from './TeamRow.js';

/** An Open tournament: your own entry, and then the teams that are in. */
export function SignUps({ tournament, myEntry, summary }) {
  const { t } = useTranslation('tournaments');
  return (
    <QueryList
      query={{ data: tournament.teams }}
      gap="none"
      keyExtractor={({ entryId }) => entryId}
      renderRow={({ entryId }) => <TeamRow tournament={tournament} entryId={entryId} />}
      empty={<Empty title={t('noTeams.title')} hint={t('noTeams.hint')} />}
      ListHeaderComponent={
        <Stack gap="lg">
          {summary}
          {myEntry && <MyEntry tournament={tournament} entry={myEntry} />}
          <Section title={t('teams')} />
        </Stack>
      }
    />
  );
}
