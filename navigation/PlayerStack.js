import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { NotificationBanner } from '../src/features/notifications/NotificationBanner.js';
import { KnownPeopleSync } from '../src/features/players/knownPeopleApi.js';
import { useIsMotionWanted } from '../src/hooks/useIsMotionWanted.js';
import { navigationTheme } from '../src/theme/libraryThemes.js';
import { keepStackOrder } from './keepStackOrder.js';
import { linking, startingState } from './linking.js';
import { screens } from './routes.js';
import { Tabs } from './Tabs.js';

const Stack = createNativeStackNavigator();

// Another game or player is another screen, with none of the last one's state.
const idOf = ({ params }) => JSON.stringify(params);

export function PlayerStack() {
  const { t } = useTranslation();
  const animation = useIsMotionWanted() ? 'default' : 'none';
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      initialState={startingState()}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <NotificationBanner>
        <Stack.Navigator
          UNSTABLE_router={keepStackOrder}
          screenOptions={{ headerShown: false, animation }}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          {Object.entries(screens).map(([name, { screen, path }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screen}
              getId={path.includes(':') ? idOf : undefined}
            />
          ))}
        </Stack.Navigator>
      </NotificationBanner>
      <KnownPeopleSync />
    </NavigationContainer>
  );
}
