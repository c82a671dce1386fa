import { NAME_LENGTH, nameProblem } from '@basketball/functions/domain/names.js';
import { useQuery } from '@tanstack/react-query';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/SelectField.js';
import { QueryView } from '../../components/States.js';
import { FormTextField } from '../../components/TextField.js';
import { lineRules } from '../../lib/lineRules.js';
import { PhotoField } from './PhotoField.js';

// The list is large, and few screens need it.
const countriesQuery = {
  queryKey: ['countries'],
  queryFn: async () => (await import('@basketball/functions/domain/countries.js')).COUNTRIES,
  networkMode: 'always',
  staleTime: Infinity,
};

const asOptions = (places = [], aliases = {}) =>
  places.map(({ code, name }) => ({ value: code, label: name, aliases: aliases[code] }));

/** Photo, name and home, for a form from `useProfileForm`. */
export function ProfileFields({ control, photoUrl }) {
  const { t } = useTranslation('players');
  const countries = useQuery(countriesQuery);
  const name = useWatch({ control, name: 'displayName' });
  const { field: photo } = useController({ control, name: 'photo' });

  const validateName = (typed) => {
    const problem = nameProblem(typed);
    return !problem || t(`refusals.${problem}`, NAME_LENGTH);
  };

  return (
    <>
      <PhotoField name={name} photoUrl={photoUrl} value={photo.value} onChange={photo.onChange} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('displayName')}
        hint={t('displayNameHint', NAME_LENGTH)}
        rules={{ validate: validateName }}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <QueryView query={countries}>
        {(list) => <RegionFields control={control} countries={list} />}
      </QueryView>
      <FormTextField
        control={control}
        name="city"
        label={t('city')}
        rules={lineRules(t('refusals.unknown-city'))}
        autoCapitalize="words"
      />
    </>
  );
}

function RegionFields({ control, countries }) {
  const { t } = useTranslation('players');
  const required = (name) => ({
    control,
    name,
    rules: { required: t(`refusals.unknown-${name}`) },
  });
  const country = useController(required('country'));
  const state = useController(required('state'));
  const states = countries.find(({ code }) => code === country.field.value)?.states;

  const chooseCountry = (code) => {
    if (code !== country.field.value) state.field.onChange('');
    country.field.onChange(code);
  };

  return (
    <>
      <SelectField
        label={t('country')}
        options={asOptions(countries, t('countryAliases', { returnObjects: true }))}
        value={country.field.value}
        error={country.fieldState.error?.message}
        onChange={chooseCountry}
      />
      <SelectField
        label={t('state')}
        options={asOptions(states)}
        value={state.field.value}
        error={state.fieldState.error?.message}
        disabled={!states}
        onChange={state.field.onChange}
      />
    </>
  );
}
