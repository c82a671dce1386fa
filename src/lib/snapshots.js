import { onSnapshot } from 'firebase/firestore';

// With no connection, Firestore's memory cache reports whatever it has not seen as missing.
export const watch = (target, onChange, onError) =>
  onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => snapshot.metadata.fromCache || onChange(snapshot),
    onError,
  );
