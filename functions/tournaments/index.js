export { cancelAbandoned } from './cancelAbandoned.js';
export { changeEntry, enterTournament } from './entries.js';
