import countryData from 'country-region-data/data.json' with { type: 'json' };

const asPlace = (code, name) => ({ code: code || name, name });

export const COUNTRIES = countryData.map(({ countryShortCode, countryName, regions }) => ({
  ...asPlace(countryShortCode, countryName),
  states: regions.map(({ shortCode, name }) => asPlace(shortCode, name)),
}));
