import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BannerContext } from '../../components/BannerSlot.js';
import { IconButton } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Inline } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { PushService } from '../../services/PushService.js';
import { colors, glow, radius, size, space } from '../../theme/tokens.js';
import { usePlayerName } from '../players/labels.js';
import { useNotificationFeed } from './api.js';

const SHOWN_FOR_MS = 5000;

/** A link ends with the id of its game, conversation or tournament. */
const isOnScreen = ({ link }, route) =>
  Object.values(route?.params ?? {}).includes(link.split('/').pop());

/** Shows the latest push over the screens in `children`. A tap follows its link. */
export function NotificationBanner({ children }) {
  const navigation = useNavigation();
  const [message, setMessage] = useState(null);
  useNotificationFeed();

  useEffect(
    () =>
      PushService.onMessage(
        (next) => isOnScreen(next, navigation.getCurrentRoute()) || setMessage(next),
      ),
    [navigation],
  );

  useEffect(() => {
    if (!message || message.isHeld) return;
    const timer = setTimeout(() => setMessage(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [message]);

  // Once a keyboard has reached it, it stays, or the focus would vanish with it.
  const hold = () => setMessage({ ...message, isHeld: true });
  const banner = message && (
    <Banner message={message} onFocus={hold} onDismiss={() => setMessage(null)} />
  );
  return <BannerContext value={banner}>{children}</BannerContext>;
}

function Banner({ message: { type, link, actorId, params }, onFocus, onDismiss }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const actor = usePlayerName(actorId);

  const open = () => {
    onDismiss();
    linkTo(link);
  };

  return (
    <Inline role="status" aria-live="polite" style={styles.banner}>
      <Icon name="notifications-outline" tone="accent" />
      <Touchable role="link" onPress={open} onFocus={onFocus} style={styles.message}>
        <Text variant="label">{t(type, { ...params, actor })}</Text>
      </Touchable>
      <IconButton icon="close" tone="muted" label={t('dismiss')} onPress={onDismiss} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  banner: {
    ...glow,
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.accentHairline,
    backgroundColor: colors.raised,
  },
});
