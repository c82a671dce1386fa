import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

export * from '../../scripts/lib/social.js';

export const block = ({ db, playerId: blockerId }, { playerId: blockedId }) =>
  setDoc(doc(db, 'blocks', `${blockerId}_${blockedId}`), {
    blockerId,
    blockedId,
    createdAt: serverTimestamp(),
  });

export const reportHighlight = ({ db, playerId: reporterId }, highlightId) =>
  setDoc(doc(db, 'highlightReports', `${highlightId}_${reporterId}`), {
    highlightId,
    reporterId,
    reason: '',
    createdAt: serverTimestamp(),
  });
