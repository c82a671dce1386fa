export { syncOccurrences } from './syncOccurrences.js';
