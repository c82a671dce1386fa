import { missingIndexes } from './indexes.js';

const ascending = (...paths) => paths.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' }));
const queryScope = 'COLLECTION_GROUP';
const declared = (...paths) => ({
  collectionGroup: 'notes',
  queryScope,
  fields: ascending(...paths),
});
const used = (...paths) => [
  {
    index: {
      name: 'collectionGroups/notes/indexes/_',
      queryScope,
      fields: ascending(...paths, '__name__'),
    },
  },
];

test('a query needs an index with its fields in its order', () => {
  expect(missingIndexes(used('a', 'b'), { indexes: [declared('a', 'b')] })).toEqual([]);
  expect(missingIndexes(used('a', 'b'), { indexes: [declared('b', 'a')] })).toEqual([
    declared('a', 'b'),
  ]);
});

test('an index of one field counts only as a field override', () => {
  const override = {
    collectionGroup: 'notes',
    fieldPath: 'a',
    indexes: [{ queryScope, order: 'ASCENDING' }],
  };
  expect(missingIndexes(used('a'), { fieldOverrides: [override] })).toEqual([]);
  expect(missingIndexes(used('a'), { indexes: [declared('a')] })).toEqual([declared('a')]);
});
