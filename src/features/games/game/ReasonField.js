import { MAX_LENGTH } from '@basketball/functions/domain/limits.js';
import { cleanLine } from '@basketball/functions/domain/text.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip.js';
import { Inline, Stack } from '../../../components/Stack.js';
import { FormTextField } from '../../../components/TextField.js';

export function reasonProblems(typed) {
  const { length } = cleanLine(typed);
  if (length === 0) return { reason: { reason: 'reason-needed' } };
  const limit = MAX_LENGTH.reason;
  return length > limit ? { reason: { reason: 'reason-too-long', limit } } : {};
}

/** A form's `reason`. While it is empty, the `usual` ones are a tap away. */
export function ReasonField({ form: { control, setValue }, usual }) {
  const { t } = useTranslation('games');
  const typed = useWatch({ control, name: 'reason' });
  return (
    <Stack gap="sm">
      <FormTextField control={control} name="reason" label={t('reason')} multiline />
      {!typed && (
        <Inline wrap>
          {usual.map((key) => (
            <Chip
              key={key}
              text={t(`reasons.${key}`)}
              onPress={() => setValue('reason', t(`reasons.${key}`), { shouldValidate: true })}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
