import { where } from 'firebase/firestore';
import { OTHER, OWNER, describeAccess } from './harness.js';

describeAccess('searchNames', { path: `searchNames/${OWNER}`, data: { playerId: OWNER } });

describeAccess('searchKeys', { path: 'searchKeys/abc', data: { players: { [OWNER]: 'Owner' } } });

describeAccess('listingChanges', { path: 'listingChanges/abc', data: { playerId: OWNER } });

describeAccess('knownPeople', {
  path: `knownPeople/${OWNER}_played`,
  data: { ownerId: OWNER, playerIds: [OTHER] },
  filters: [where('ownerId', '==', OWNER)],
  allow: { get: ['owner'], list: ['owner'] },
});

describeAccess('countedFollows', {
  path: `countedFollows/${OWNER}_${OTHER}`,
  data: {},
  change: { counted: true },
  allow: { get: ['owner'] },
});
