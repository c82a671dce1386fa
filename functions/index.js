// First, since a function takes its options when it is defined.
import './lib/options.js';

export * from './account/index.js';
export * from './chat/index.js';
export * from './follows/index.js';
export * from './games/index.js';
export * from './highlights/index.js';
export * from './nearby/index.js';
export * from './payments/index.js';
export * from './players/index.js';
export * from './portal/index.js';
export * from './pro/index.js';
export * from './rankings/index.js';
export * from './schedule/index.js';
export * from './search/index.js';
export * from './tournaments/index.js';
