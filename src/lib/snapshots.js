import { onSnapshot, runTransaction } from 'firebase/firestore';

const RECHECK_AFTER_MS = 500;

// With no connection, Firestore's memory cache reports whatever it has not seen as missing.
export const watchServer = (target, onChange, onError) =>
  onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => snapshot.metadata.fromCache || onChange(snapshot),
    onError,
  );

const rechecksOfMissing = new Set();
let recheckTimer;

function recheckMissingSoon() {
  clearTimeout(recheckTimer);
  const recheckAll = () => Promise.allSettled([...rechecksOfMissing].map((recheck) => recheck()));
  recheckTimer = setTimeout(recheckAll, RECHECK_AFTER_MS);
}

/**
 * When commits overlap, the emulator can vouch for a moment before it reports a document created
 * earlier. The SDK then drops that creation as old news, even for a new listener. So after any
 * change, what is still missing is read in a transaction, which passes the SDK's cache by.
 */
export function watchEmulator(target, onChange, onError) {
  let hasAnswered = false;

  async function recheck() {
    const snapshot = await runTransaction(target.firestore, (reader) => reader.get(target));
    if (rechecksOfMissing.has(recheck)) onChange(snapshot);
  }

  function report(snapshot) {
    if (target.type === 'document' && !snapshot.exists()) rechecksOfMissing.add(recheck);
    else rechecksOfMissing.delete(recheck);
    if (hasAnswered) recheckMissingSoon();
    hasAnswered = true;
    onChange(snapshot);
  }

  const stop = watchServer(target, report, onError);
  return () => {
    rechecksOfMissing.delete(recheck);
    stop();
  };
}
