import { GameHistoryScreen } from '../../src/features/games/GameHistoryScreen.js';
import { GameScreen } from '../../src/features/games/GameScreen.js';
import { LogGameScreen } from '../../src/features/games/LogGameScreen.js';

export { useGamesBadge as useBadge } from '../../src/features/games/useOpenGames.js';

export const screens = {
  LogGame: { screen: LogGameScreen, path: 'log' },
  Game: { screen: GameScreen, path: 'games/:gameId' },
  GameHistory: { screen: GameHistoryScreen, path: 'players/:playerId/games' },
};
