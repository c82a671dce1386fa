import * as functions from '../../../functions/index.js';
import { localStack } from '../../../scripts/lib/localStack.js';

/** Starts each callable's process, which on a busy machine takes longer than the app will wait. */
export default async function warmUp() {
  for (const [name, { __endpoint }] of Object.entries(functions)) {
    if (!__endpoint?.callableTrigger) continue;
    await fetch(`${localStack().functionsUrl}/${name}`, { method: 'OPTIONS' });
  }
}
