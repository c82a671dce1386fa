import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens.js';

/** Holds the element, if any, that floats over whichever screen is in front. */
export const BannerContext = createContext(null);

/** The foot of a screen's body, where a banner covers neither the header nor the main action. */
export function BannerSlot() {
  const banner = use(BannerContext);
  return banner && <InFront>{banner}</InFront>;
}

const InFront = ({ children }) => useIsFocused() && <View style={styles.slot}>{children}</View>;

const styles = StyleSheet.create({
  slot: { position: 'absolute', left: space.lg, right: space.lg, bottom: space.sm },
});
