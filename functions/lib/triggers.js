import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

// Events arrive at least once and in any order, so a handler reads current state and can run twice.
const retried = (trigger) => (document, handle, options) =>
  trigger({ document, retry: true, ...options }, handle);

export const whenCreated = retried(onDocumentCreated);
export const whenWritten = retried(onDocumentWritten);
