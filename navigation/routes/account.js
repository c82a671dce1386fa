import { HomeScreen } from '../../src/features/home/HomeScreen.js';
import { PaywallScreen } from '../../src/features/pro/PaywallScreen.js';

export const tabs = { Home: { screen: HomeScreen, path: '', icon: 'home-outline' } };
export const screens = { Paywall: { screen: PaywallScreen, path: 'pro' } };
