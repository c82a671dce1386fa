import { ConversationScreen } from '../src/features/chat/ConversationScreen.js';
import { InboxScreen } from '../src/features/chat/InboxScreen.js';
import { NewMessageScreen } from '../src/features/chat/NewMessageScreen.js';
import { GameHistoryScreen } from '../src/features/games/GameHistoryScreen.js';
import { GameScreen } from '../src/features/games/GameScreen.js';
import { LogGameScreen } from '../src/features/games/LogGameScreen.js';
import { HighlightScreen } from '../src/features/highlights/HighlightScreen.js';
import { HighlightsScreen } from '../src/features/highlights/HighlightsScreen.js';
import { PostHighlightScreen } from '../src/features/highlights/PostHighlightScreen.js';
import { HomeScreen } from '../src/features/home/HomeScreen.js';
import { NearbyScreen } from '../src/features/nearby/NearbyScreen.js';
import { PaywallScreen } from '../src/features/pro/PaywallScreen.js';
import { EditProfileScreen } from '../src/features/profile/EditProfileScreen.js';
import { ProfileScreen } from '../src/features/profile/ProfileScreen.js';
import { RankingsScreen } from '../src/features/rankings/RankingsScreen.js';
import { EditSeriesScreen } from '../src/features/schedule/EditSeriesScreen.js';
import { NewSeriesScreen } from '../src/features/schedule/NewSeriesScreen.js';
import { WeeklyGamesScreen } from '../src/features/schedule/WeeklyGamesScreen.js';
import { BlockedPlayersScreen } from '../src/features/settings/BlockedPlayersScreen.js';
import { SettingsScreen } from '../src/features/settings/SettingsScreen.js';
import { StatsScreen } from '../src/features/stats/StatsScreen.js';
import { JoinTournamentScreen } from '../src/features/tournaments/JoinTournamentScreen.js';
import { TournamentScreen } from '../src/features/tournaments/TournamentScreen.js';
import { TournamentsScreen } from '../src/features/tournaments/TournamentsScreen.js';
import { WalletScreen } from '../src/features/wallet/WalletScreen.js';

export const tabs = {
  Home: { screen: HomeScreen, path: '', icon: 'home-outline' },
  Rankings: { screen: RankingsScreen, path: 'rankings', icon: 'podium-outline' },
  Nearby: { screen: NearbyScreen, path: 'nearby', icon: 'location-outline' },
  Inbox: { screen: InboxScreen, path: 'inbox', icon: 'chatbubbles-outline' },
};

export const screens = {
  LogGame: { screen: LogGameScreen, path: 'log' },
  Game: { screen: GameScreen, path: 'games/:gameId' },
  GameHistory: { screen: GameHistoryScreen, path: 'players/:playerId/games' },
  Stats: { screen: StatsScreen, path: 'players/:playerId/stats' },
  Profile: { screen: ProfileScreen, path: 'players/:playerId' },
  EditProfile: { screen: EditProfileScreen, path: 'edit-profile' },
  Settings: { screen: SettingsScreen, path: 'settings' },
  BlockedPlayers: { screen: BlockedPlayersScreen, path: 'settings/blocked' },
  Paywall: { screen: PaywallScreen, path: 'pro' },
  NewMessage: { screen: NewMessageScreen, path: 'new-message' },
  Conversation: { screen: ConversationScreen, path: 'conversations/:conversationId' },
  Highlights: { screen: HighlightsScreen, path: 'highlights' },
  PlayerHighlights: { screen: HighlightsScreen, path: 'players/:playerId/highlights' },
  Highlight: { screen: HighlightScreen, path: 'highlights/:highlightId' },
  PostHighlight: { screen: PostHighlightScreen, path: 'post-highlight' },
  Schedule: { screen: WeeklyGamesScreen, path: 'schedule' },
  NewSeries: { screen: NewSeriesScreen, path: 'new-series' },
  EditSeries: { screen: EditSeriesScreen, path: 'series/:seriesId' },
  Tournaments: { screen: TournamentsScreen, path: 'tournaments' },
  Tournament: { screen: TournamentScreen, path: 'tournaments/:tournamentId' },
  JoinTournament: { screen: JoinTournamentScreen, path: 'tournaments/:tournamentId/join' },
  Wallet: { screen: WalletScreen, path: 'wallet' },
};
