import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import '../lib/i18n.js';
import { queryClient } from '../lib/queryClient.js';
import { paperTheme } from '../theme/libraryThemes.js';
import { colors, size } from '../theme/tokens.js';
import { Button } from './Button.js';
import { Screen } from './Screen.js';
import { Empty } from './States.js';
import { TextRoom } from './TextRoom.js';
import { Toast } from './Toast.js';

/** What every screen stands on: providers, a phone-width column and the error boundary. */
export function AppFrame({ children }) {
  return (
    <SafeAreaProvider style={styles.window}>
      <View style={styles.column}>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            <TextRoom>
              <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
            </TextRoom>
            <Toast />
          </PaperProvider>
        </QueryClientProvider>
      </View>
    </SafeAreaProvider>
  );
}

function Crashed({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button kind="primary" label={t('retry')} onPress={resetErrorBoundary} />}>
      <Empty
        icon="alert-circle-outline"
        tone="danger"
        title={t('crashed.title')}
        hint={t('crashed.hint')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.groundBottom },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
