import { HighlightScreen } from '../../src/features/highlights/HighlightScreen.js';
import { HighlightsScreen } from '../../src/features/highlights/HighlightsScreen.js';
import { PostHighlightScreen } from '../../src/features/highlights/PostHighlightScreen.js';

export const screens = {
  Highlights: { screen: HighlightsScreen, path: 'highlights' },
  PlayerHighlights: { screen: HighlightsScreen, path: 'players/:playerId/highlights' },
  Highlight: { screen: HighlightScreen, path: 'highlights/:highlightId' },
  PostHighlight: { screen: PostHighlightScreen, path: 'post-highlight' },
};
export const useBadge = () => 0;
