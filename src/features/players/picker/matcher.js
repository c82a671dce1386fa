export { foldName, foldQuery } from '@basketball/functions/domain/search/fold.js';
export { markMatch } from '@basketball/functions/domain/search/mark.js';
export { mergeMatches } from '@basketball/functions/domain/search/rank.js';
