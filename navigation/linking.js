import { createURL, getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { useSession } from '../src/lib/session.js';
import { screens, tabs } from './routes.js';

const pathsOf = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

// Until a player is in, no navigator is there to hear a link.
let tappedLink = null;
Linking.addEventListener('url', ({ url }) => {
  tappedLink = url;
});

export const linking = {
  prefixes: [createURL('/')],
  getInitialURL: () => tappedLink ?? getLinkingURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
  },
};

let hasSignedOut = false;
useSession.subscribe((now, before) => {
  if (!before.playerId || now.playerId === before.playerId) return;
  hasSignedOut = true;
  tappedLink = null;
});

/** A link waits through sign-in, but isn't passed on to a second account. */
export const startingState = () =>
  hasSignedOut && !tappedLink ? { routes: [{ name: 'Tabs' }] } : undefined;
