import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../src/components/Icon.js';
import { useUnreadCount } from '../src/features/chat/inboxApi.js';
import { useGamesBadge } from '../src/features/games/useOpenGames.js';
import { colors, size, space, typography } from '../src/theme/tokens.js';
import { tabs } from './routes.js';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const badges = { Home: useGamesBadge(), Inbox: useUnreadCount() };

  const optionsOf = ({ route: { name } }) => {
    const [tab, count] = [t(`tabs.${name}`), badges[name]];
    return {
      title: tab,
      headerShown: false,
      tabBarAccessibilityLabel: count ? t('tabs.waiting', { tab, count }) : tab,
      tabBarBadge: count || undefined,
      tabBarBadgeStyle: styles.badge,
      tabBarInactiveTintColor: colors.muted,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: typography.tab,
      tabBarAllowFontScaling: false,
      tabBarStyle: { height: size.row + insets.bottom },
      tabBarIcon: ({ focused }) => (
        <Icon
          name={tabs[name].icon}
          tone={focused ? 'accent' : 'muted'}
          style={focused && styles.lit}
        />
      ),
    };
  };

  return (
    <Tab.Navigator screenOptions={optionsOf}>
      {Object.entries(tabs).map(([name, { screen }]) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: {
    fontFamily: typography.tab.fontFamily,
    fontSize: typography.tab.fontSize,
    color: colors.onAccent,
  },
  lit: { textShadowColor: colors.accent, textShadowRadius: space.md },
});
