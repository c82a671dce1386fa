// Takes the place of snapshots.js in builds for the emulators. A release doesn't contain it.
import { runTransaction } from 'firebase/firestore';
import { watch as watchServer } from './snapshots.js';

const RECHECK_AFTER_MS = 500;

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
export function watch(target, onChange, onError) {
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
