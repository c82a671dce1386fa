import { MODES } from '@basketball/functions/domain/modes.js';
import { accountStore } from '../../lib/accountStore.js';
import { myId } from '../../lib/session.js';
import { blankDraft, isDroppedOnLeaving } from './drafts.js';
import { useOpenOverTabs } from './useShowGame.js';

const store = accountStore('gameDraft', { draft: null, setAside: [], lastMode: MODES[0] });

export function currentDraft() {
  const { draft, lastMode } = store.getState();
  return draft ?? blankDraft(myId(), lastMode);
}

export const keepDraft = (draft) => store.setState({ draft, lastMode: draft.mode });

/** Drops the draft, and brings back the one that it had set aside. */
export const finishDraft = () =>
  store.setState(({ setAside: [draft = null, ...setAside] }) => ({ draft, setAside }));

/** What Log game opens on. A correction is dropped unless it is the one that was asked for. */
export function resumeDraft(correctionOf) {
  const { draft } = store.getState();
  if (draft && isDroppedOnLeaving(draft) && draft.correctionOf !== correctionOf) finishDraft();
  return currentDraft();
}

/** Opens Log game on a filled-in draft. A game that was being typed waits until that one is done. */
export function useOpenDraft() {
  const open = useOpenOverTabs();
  return (next) => {
    const { draft, setAside } = store.getState();
    const isTypedGame = draft && !isDroppedOnLeaving(draft) && (draft.scoreA || draft.scoreB);
    if (isTypedGame) store.setState({ setAside: [draft, ...setAside] });
    keepDraft(next);
    open('LogGame', next.correctionOf ? { correctionOf: next.correctionOf } : undefined);
  };
}
