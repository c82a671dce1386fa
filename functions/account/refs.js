import { doc } from '../lib/firestore.js';

export const deletionRef = (authId) => doc('deletions', authId);
