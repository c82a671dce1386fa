import { localStack } from '../../../scripts/lib/localStack.js';

/** Starts these callables' processes, which on a busy machine takes longer than the app will wait. */
export async function warmUp(...names) {
  for (const name of names)
    await fetch(`${localStack().functionsUrl}/${name}`, { method: 'OPTIONS' });
}
