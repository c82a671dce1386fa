import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Inline } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { space } from '../../theme/tokens.js';

const ICONS = {
  Highlights: 'play-circle-outline',
  Schedule: 'calendar-outline',
  Tournaments: 'trophy-outline',
};

export function Shortcuts() {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();
  return (
    <Inline wrap>
      {Object.entries(ICONS).map(([route, icon]) => (
        <Card key={route} onPress={() => navigate(route)} style={styles.shortcut}>
          <Icon name={icon} tone="accent" />
          <Text variant="tab">{t(`shortcuts.${route}`)}</Text>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingVertical: space.md,
  },
});
