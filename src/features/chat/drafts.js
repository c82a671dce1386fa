import { accountStore } from '../../lib/accountStore.js';

const useDrafts = accountStore('messageDrafts', {});

/** What you typed in a conversation and haven't sent. It outlasts the screen and the app. */
export const useDraft = (conversationId) => useDrafts((drafts) => drafts[conversationId] ?? '');

export const saveDraft = (conversationId, text) =>
  useDrafts.setState({ [conversationId]: text || undefined });

export const addToDraft = (conversationId, text) =>
  saveDraft(
    conversationId,
    [useDrafts.getState()[conversationId], text].filter(Boolean).join('\n'),
  );
