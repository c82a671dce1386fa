import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/tokens.js';
import { Backdrop } from './Backdrop.js';
import { BannerSlot } from './BannerSlot.js';
import { Header } from './Header.js';
import { OfflineBanner } from './OfflineBanner.js';

/**
 * Every screen's frame: ground, header, offline banner, and a `footer` that stays above the
 * keyboard. A screen that holds its own list passes `scroll={false}`, and gets no padding.
 */
export function Screen({ title, subtitle, headerRight, scroll = true, footer, children }) {
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const goBack = navigation && !isTab ? () => navigation.goBack() : undefined;

  return (
    <Backdrop style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <OfflineBanner />
        {title !== undefined && (
          <Header title={title} subtitle={subtitle} right={headerRight} onBack={goBack} />
        )}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <BannerSlot />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
