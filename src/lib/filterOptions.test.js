import { COUNTRIES } from '@basketball/functions/domain/countries.js';
import { placeKey } from '@basketball/functions/domain/places.js';
import { filterOptions } from './filterOptions.js';

const OPTIONS = [
  { value: 'AU', label: 'Australia' },
  { value: 'BQ', label: 'Sint Eustatius and Saba' },
  { value: 'CI', label: "Côte d'Ivoire" },
  { value: 'US', label: 'United States', aliases: ['USA'] },
];

test.each([
  ['', ['AU', 'BQ', 'CI', 'US']],
  ['us', ['US', 'AU', 'BQ']],
  ['U.S.A.', ['US', 'BQ']],
  [' COTE D’IV', ['CI']],
  ['ｓｔａｔｅｓ', ['US']],
  ['atlantis', []],
])('%j finds %j', (typed, values) => {
  expect(filterOptions(OPTIONS, typed).map(({ value }) => value)).toEqual(values);
});

test('every listed state is found from an English keyboard', () => {
  const names = COUNTRIES.flatMap(({ states }) => states.map(({ name }) => name));
  const isFound = (label) => filterOptions([{ value: '', label }], placeKey(label)).length > 0;
  expect(names.filter((name) => !isFound(name))).toEqual([]);
});
