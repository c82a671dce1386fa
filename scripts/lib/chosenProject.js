import { parseArgs } from 'node:util';
import { localStack } from './localStack.js';
import { exitWith } from './preflight.js';

/** Points the server's code at the project after `--project`, or else at the local stack. */
export async function connectToChosenProject() {
  const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
  Object.assign(process.env, project ? { GCLOUD_PROJECT: project } : localStack().env);
  if (project) return;
  await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}`).catch(() =>
    exitWith('The local stack is not running. Run `npm start` first, or pass --project.'),
  );
}
