// Usage: audit.js [--project ID]. With no project, it checks the stack that `npm start` runs.
import { auditMoney } from '../functions/payments/audit.js';
import { auditRatings } from '../functions/stats/audit.js';
import { connectToChosenProject } from './lib/chosenProject.js';
import { exitWith } from './lib/preflight.js';

await connectToChosenProject();

const inWords = ({ id, what, expected, actual }) =>
  `${id}: ${what} is ${actual}, expected ${expected}`;

const differences = [...(await auditRatings()), ...(await auditMoney()).map(inWords)];
for (const difference of differences) console.log(difference);
if (differences.length > 0) exitWith(`Differences found: ${differences.length}.`);
console.log(
  'Every rating, record and stat agrees with the Verified games, and the money balances.',
);
