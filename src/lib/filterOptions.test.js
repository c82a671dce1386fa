import { filterOptions } from './filterOptions.js';

const OPTIONS = [
  { value: 'AU', label: 'Australia' },
  { value: 'CI', label: "Côte d'Ivoire" },
  { value: 'US', label: 'United States' },
];

test.each([
  ['', ['AU', 'CI', 'US']],
  ['us', ['US', 'AU']],
  [' COTE D’IV', ['CI']],
  ['ｓｔａｔｅｓ', ['US']],
  ['atlantis', []],
])('%j finds %j', (typed, values) => {
  expect(filterOptions(OPTIONS, typed).map(({ value }) => value)).toEqual(values);
});
