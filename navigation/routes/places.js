import { RankingsScreen } from '../../src/features/rankings/RankingsScreen.js';

export const tabs = {
  Rankings: { screen: RankingsScreen, path: 'rankings', icon: 'podium-outline' },
};
export const screens = {};
