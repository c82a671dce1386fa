// Usage: rebuildSearchIndex.js [--project ID]. With no project, it works on the local stack.
import { parseArgs } from 'node:util';
import { rebuildIndex } from '../functions/search/rebuild.js';
import { localStack } from './lib/localStack.js';

const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
Object.assign(process.env, project ? { GCLOUD_PROJECT: project } : localStack().env);

for await (const { step, done, total } of rebuildIndex()) {
  console.log(`Checked ${done} of ${total} ${step}`);
}
console.log('The search index matches the players.');
