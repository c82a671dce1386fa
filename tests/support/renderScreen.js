import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, render, screen } from '@testing-library/react-native';
import { AppFrame } from '../../src/components/AppFrame.js';
import { eraseAccountStorage } from '../../src/lib/accountStorage.js';
import { openAccountStores } from '../../src/lib/accountStore.js';
import { queryClient } from '../../src/lib/queryClient.js';
import { useSession } from '../../src/lib/session.js';

const Stack = createNativeStackNavigator();

export const aPlayer = (id, displayName, fields) => ({
  id,
  displayName,
  photoUrl: null,
  city: 'Austin',
  cityKey: 'austin',
  state: 'TX',
  country: 'US',
  shareLocation: false,
  isPro: false,
  proExpiresAt: null,
  followerCount: 0,
  followingCount: 0,
  sportsmanshipAvg: 0,
  sportsmanshipCount: 0,
  ...fields,
});

export const ME = aPlayer('me', 'Maya Okafor');

notifyManager.setScheduler(queueMicrotask);
// A timer to collect unused entries would keep Jest from exiting for five minutes.
for (const kind of ['queries', 'mutations'])
  queryClient.getDefaultOptions()[kind].gcTime = Infinity;

afterEach(async () => {
  cleanup();
  queryClient.clear();
  await eraseAccountStorage(ME.id);
});

/**
 * Renders a screen as `me`, on a phone with no signal whose cache holds `players` and the `cached`
 * pairs of query key and answer. Resolves to the list of navigation actions that it asks for.
 */
export async function renderScreen(component, { params, me = ME, players = [], cached = [] } = {}) {
  onlineManager.setOnline(false);
  useSession.setState({ authId: 'auth', playerId: me.id });
  await openAccountStores(me.id);
  queryClient.setQueryData(['reducedMotion'], true);
  for (const player of [me, ...players]) queryClient.setQueryData(['player', player.id], player);
  for (const [queryKey, answer] of cached) queryClient.setQueryData(queryKey, answer);

  const navigations = [];
  render(
    <AppFrame>
      <NavigationContainer
        onUnhandledAction={({ type, payload }) => navigations.push(payload ?? type)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tested" component={component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppFrame>,
  );
  await act(async () => {});
  expect(screen.queryByText('Something went wrong')).toBeNull();
  return navigations;
}
