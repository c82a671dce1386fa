import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Chip } from '../../../components/Chip.js';
import { Columns } from '../../../components/Columns.js';
import { DateField } from '../../../components/DateField';
import { FieldFrame } from '../../../components/FieldFrame.js';
import { Inline, Stack } from '../../../components/Stack.js';
import { FormTextField } from '../../../components/TextField.js';
import { filterOptions } from '../../../lib/filterOptions.js';
import { recentCourts } from './suggestions.js';

const COURTS_OFFERED = 4;

export function WhenAndWhere({ form: { control, setValue }, game, knownGames }) {
  const { t } = useTranslation('games');
  const { field, fieldState } = useController({ control, name: 'playedAt' });
  const when = {
    value: new Date(game.playedAt),
    onChange: (picked) => field.onChange(picked.getTime()),
  };

  const otherCourts = recentCourts(knownGames)
    .filter((court) => court !== game.courtName)
    .map((court) => ({ value: court, label: court }));
  const courts = filterOptions(otherCourts, game.courtName ?? '').slice(0, COURTS_OFFERED);

  return (
    <>
      <FieldFrame error={fieldState.error?.message}>
        <Columns>
          <DateField mode="date" label={t('log.date')} {...when} />
          <DateField mode="time" label={t('log.time')} {...when} />
        </Columns>
        {field.value !== null && (
          <Button kind="link" label={t('log.useNow')} onPress={() => field.onChange(null)} />
        )}
      </FieldFrame>
      <Stack gap="sm">
        <FormTextField
          control={control}
          name="courtName"
          label={t('log.court')}
          autoCapitalize="words"
        />
        <Inline wrap>
          {courts.map(({ value }) => (
            <Chip key={value} text={value} onPress={() => setValue('courtName', value)} />
          ))}
        </Inline>
      </Stack>
    </>
  );
}
