export { deleteAccount } from './deleteAccount.js';
export { finishDeletion } from './finishDeletion.js';
