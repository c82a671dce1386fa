const isCensus = ({ path }) => path.endsWith('census.test.js');

/** Jest's order for the backend tests: by name, and then the census of what they have stored. */
export default class CensusLast {
  sort(tests) {
    return tests.toSorted((a, b) => isCensus(a) - isCensus(b) || a.path.localeCompare(b.path));
  }

  cacheResults() {}
}
