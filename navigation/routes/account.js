import { HomeScreen } from '../../src/features/home/HomeScreen.js';
import { PaywallScreen } from '../../src/features/pro/PaywallScreen.js';
import { EditProfileScreen } from '../../src/features/profile/EditProfileScreen.js';
import { ProfileScreen } from '../../src/features/profile/ProfileScreen.js';
import { BlockedPlayersScreen } from '../../src/features/settings/BlockedPlayersScreen.js';
import { SettingsScreen } from '../../src/features/settings/SettingsScreen.js';

export const tabs = { Home: { screen: HomeScreen, path: '', icon: 'home-outline' } };
export const screens = {
  Profile: { screen: ProfileScreen, path: 'players/:playerId' },
  EditProfile: { screen: EditProfileScreen, path: 'edit-profile' },
  Settings: { screen: SettingsScreen, path: 'settings' },
  BlockedPlayers: { screen: BlockedPlayersScreen, path: 'settings/blocked' },
  Paywall: { screen: PaywallScreen, path: 'pro' },
};
