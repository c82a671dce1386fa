import { StatsScreen } from '../../src/features/stats/StatsScreen.js';

export const screens = { Stats: { screen: StatsScreen, path: 'players/:playerId/stats' } };
