import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsMotionWanted } from '../hooks/useIsMotionWanted.js';
import { colors, radius, size, space } from '../theme/tokens.js';
import { IconButton } from './Button.js';
import { Inline } from './Stack.js';
import { Text } from './Text.js';
import { Toast } from './Toast.js';

// iOS never shows a modal that opens while another is fading out, as a menu's second sheet does.
const CAN_FADE = Platform.OS !== 'ios';

/**
 * A panel over the screen, open for as long as it is rendered. A sheet that holds its own list
 * passes `scroll={false}`, and gets the full height and no padding.
 */
export function Sheet({ title, onClose, scroll = true, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const animation = useIsMotionWanted() && CAN_FADE ? 'fade' : 'none';

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={animation}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, !scroll && styles.fill, { paddingBottom: insets.bottom }]}>
          <Inline style={styles.header}>
            <Text role="heading" variant="title" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Inline>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </KeyboardAvoidingView>
      <Toast />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: size.hairline,
    borderColor: colors.accentHairline,
    backgroundColor: colors.raised,
  },
  header: { padding: space.sm, paddingLeft: space.lg },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
