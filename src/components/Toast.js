import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { showToast, useToast } from '../lib/toast.js';
import { size, space } from '../theme/tokens.js';

export function Toast() {
  const { message } = useToast();
  if (!message) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={Snackbar.DURATION_SHORT}
      onDismiss={() => showToast(null)}
      wrapperStyle={styles.clearOfButtons}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  clearOfButtons: { bottom: size.row + size.button + space.lg, pointerEvents: 'none' },
});
