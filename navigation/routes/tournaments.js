import { JoinTournamentScreen } from '../../src/features/tournaments/JoinTournamentScreen.js';
import { TournamentScreen } from '../../src/features/tournaments/TournamentScreen.js';
import { TournamentsScreen } from '../../src/features/tournaments/TournamentsScreen.js';
import { WalletScreen } from '../../src/features/wallet/WalletScreen.js';

export const screens = {
  Tournaments: { screen: TournamentsScreen, path: 'tournaments' },
  Tournament: { screen: TournamentScreen, path: 'tournaments/:tournamentId' },
  JoinTournament: { screen: JoinTournamentScreen, path: 'tournaments/:tournamentId/join' },
  Wallet: { screen: WalletScreen, path: 'wallet' },
};
