export { expireGames } from './expireGames.js';
export { onGameWritten } from './onGameWritten.js';
export { reportGame } from './reportGame.js';
export { respondToGame } from './respondToGame.js';
export { onSportsmanshipRated } from './sportsmanship.js';
export { withdrawGame } from './withdrawGame.js';
