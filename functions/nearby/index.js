export { getNearby } from './getNearby.js';
