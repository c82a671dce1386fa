export { changeEntry, enterTournament } from './entries.js';
