import { WEEKDAYS_FROM_MONDAY, endDateProblem } from '@basketball/functions/domain/series.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/DateField';
import { FieldFrame } from '../../components/FieldFrame.js';
import { ModeSegments } from '../../components/Segments.js';
import { SelectField } from '../../components/SelectField.js';
import { QueryView } from '../../components/States.js';
import { FormTextField } from '../../components/TextField.js';
import { lineRules } from '../../lib/lineRules.js';
import { useTimeZones } from './api.js';
import { fromWallClock, fromWeekday, toDateString, toTimeString } from './calendar.js';
import { DayChips } from './DayChips.js';
import { zoneLabel } from './labels.js';

export const SeriesFields = ({ control }) => (
  <>
    <LineField control={control} name="title" />
    <LineField control={control} name="court" />
    <ModeField control={control} />
    <WeekdaysField control={control} />
    <StartTimeField control={control} />
    <TimeZoneField control={control} />
    <EndDateField control={control} />
  </>
);

function LineField({ control, name }) {
  const { t } = useTranslation('schedule');
  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      rules={lineRules(t(`missing.${name}`))}
    />
  );
}

/** The `label`, `value`, `onChange` and `error` of one field. */
function useField(control, name, validate) {
  const { t } = useTranslation('schedule');
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { value, onChange } = field;
  return { label: t(`fields.${name}`), value, onChange, error: fieldState.error?.message };
}

function ModeField({ control }) {
  const mode = useField(control, 'mode');
  return (
    <FieldFrame label={mode.label}>
      <ModeSegments value={mode.value} onChange={mode.onChange} />
    </FieldFrame>
  );
}

function WeekdaysField({ control }) {
  const { t } = useTranslation('schedule');
  const validate = (weekdays) => weekdays.length > 0 || t('missing.weekdays');
  const { label, value, onChange, error } = useField(control, 'weekdays', validate);
  const toggle = (weekday) =>
    value.includes(weekday)
      ? value.filter((other) => other !== weekday)
      : [...value, weekday].sort();
  return (
    <FieldFrame label={label} error={error}>
      <DayChips
        label={label}
        days={WEEKDAYS_FROM_MONDAY.map(fromWeekday)}
        isChecked={(day) => value.includes(day.getDay())}
        onPress={(day) => onChange(toggle(day.getDay()))}
      />
    </FieldFrame>
  );
}

function StartTimeField({ control }) {
  const time = useField(control, 'startTime');
  return (
    <DateField
      {...time}
      mode="time"
      value={fromWallClock({ time: time.value })}
      onChange={(picked) => time.onChange(toTimeString(picked))}
    />
  );
}

function TimeZoneField({ control }) {
  const zone = useField(control, 'timeZone');
  const asOption = (value) => ({ value, label: zoneLabel(value) });
  return (
    <QueryView query={useTimeZones()}>
      {(zones) => <SelectField {...zone} options={zones.map(asOption)} />}
    </QueryView>
  );
}

function EndDateField({ control }) {
  const { t } = useTranslation('schedule');
  const end = useField(control, 'endDate', (_endDate, series) => {
    const problem = endDateProblem(series, toDateString(new Date()));
    return !problem || t(`refusals.${problem}`);
  });
  return (
    <DateField
      {...end}
      mode="date"
      value={fromWallClock({ date: end.value })}
      onChange={(picked) => end.onChange(toDateString(picked))}
    />
  );
}
