import { positionOf } from './entries.js';
import { KEY_CAPACITY, keysOfEntry } from './keys.js';

/** The index that the server would hold after `entries` joined in order, for tests and benchmarks. */
export function memoryIndex(entries) {
  const byKey = new Map();
  for (const entry of entries) {
    for (const key of keysOfEntry(entry)) {
      if (!byKey.has(key)) byKey.set(key, []);
      byKey.get(key).push(entry);
    }
  }
  const holdersOf = (key) => byKey.get(key) ?? [];
  const byPosition = new Map(entries.map((entry) => [positionOf(entry), entry]));
  const positions = [...byPosition.keys()].sort();

  return (home) => ({
    lookUp: async (keys) => ({
      home,
      entries: keys.flatMap((key) => holdersOf(key).slice(0, KEY_CAPACITY)),
      wholeKeys: keys.filter((key) => holdersOf(key).length <= KEY_CAPACITY),
    }),
    between: async (after, before, limit) =>
      positions
        .filter((position) => position > after && position < before)
        .slice(0, limit)
        .map((position) => byPosition.get(position)),
  });
}
