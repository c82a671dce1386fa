export { applyBlock } from './applyBlock.js';
export { countFollow } from './countFollow.js';
