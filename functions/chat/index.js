export { deliverMessage } from './deliverMessage.js';
export { leaveGroup, renameGroup } from './groups.js';
export { createGroup, openConversation } from './start.js';
