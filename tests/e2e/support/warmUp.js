import * as functions from '../../../functions/index.js';
import { localStack } from '../../../scripts/lib/localStack.js';

// The emulator has a process for each concurrent call, and tests make these side by side.
const CONCURRENT_CALLS = {
  createProfile: 2,
  getLeaderboard: 3,
  getNearby: 2,
  getRank: 2,
  respondToGame: 2,
  searchPlayers: 3,
};

/** Starts each callable's processes, which on a busy machine takes longer than the app will wait. */
export default async function warmUp() {
  for (const [name, { __endpoint }] of Object.entries(functions)) {
    if (!__endpoint?.callableTrigger) continue;
    const start = () => fetch(`${localStack().functionsUrl}/${name}`, { method: 'OPTIONS' });
    await Promise.all(Array.from({ length: CONCURRENT_CALLS[name] ?? 1 }, start));
  }
}
