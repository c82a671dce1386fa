export { countHighlightReports } from './countHighlightReports.js';
