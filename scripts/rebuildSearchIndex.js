// Usage: rebuildSearchIndex.js [--project ID]. With no project, it works on the local stack.
import { rebuildIndex } from '../functions/search/rebuild.js';
import { connectToChosenProject } from './lib/chosenProject.js';

await connectToChosenProject();

for await (const { step, done, total } of rebuildIndex()) {
  console.log(`Checked ${done} of ${total} ${step}`);
}
console.log('The search index matches the players.');
