import { HomeScreen } from '../../src/features/home/HomeScreen.js';

export const tabs = { Home: { screen: HomeScreen, path: '', icon: 'home-outline' } };
export const screens = {};
