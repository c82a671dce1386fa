export { getLeaderboard } from './getLeaderboard.js';
export { getRank } from './getRank.js';
