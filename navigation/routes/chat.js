import { ConversationScreen } from '../../src/features/chat/ConversationScreen.js';
import { InboxScreen } from '../../src/features/chat/InboxScreen.js';
import { HighlightScreen } from '../../src/features/highlights/HighlightScreen.js';
import { HighlightsScreen } from '../../src/features/highlights/HighlightsScreen.js';
import { PostHighlightScreen } from '../../src/features/highlights/PostHighlightScreen.js';

export { useUnreadCount as useBadge } from '../../src/features/chat/inboxApi.js';

export const tabs = { Inbox: { screen: InboxScreen, path: 'inbox', icon: 'chatbubbles-outline' } };

export const screens = {
  Conversation: { screen: ConversationScreen, path: 'conversations/:conversationId' },
  Highlights: { screen: HighlightsScreen, path: 'highlights' },
  PlayerHighlights: { screen: HighlightsScreen, path: 'players/:playerId/highlights' },
  Highlight: { screen: HighlightScreen, path: 'highlights/:highlightId' },
  PostHighlight: { screen: PostHighlightScreen, path: 'post-highlight' },
};
