import { createURL } from 'expo-linking';
import { useSession } from '../src/lib/session.js';
import { screens, tabs } from './routes.js';

const pathsOf = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

export const linking = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
  },
};

let hasSignedOut = false;
useSession.subscribe((now, before) => {
  if (before.playerId && now.playerId !== before.playerId) hasSignedOut = true;
});

/** The link that opened the app waits through sign-in, but isn't passed on to a second account. */
export const startingState = () => (hasSignedOut ? { routes: [{ name: 'Tabs' }] } : undefined);
