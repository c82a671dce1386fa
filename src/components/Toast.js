import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { showToast, useToast } from '../lib/toast.js';
import { size, space } from '../theme/tokens.js';

const useLayers = create(() => ({ ids: [] }));

/** A sheet covers the whole app, so each has a Toast of its own. Only the newest one speaks. */
function useIsOnTop() {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ ids }) => ids.at(-1) === id);
}

export function Toast() {
  const { message } = useToast();
  const isOnTop = useIsOnTop();
  if (!message || !isOnTop) return null;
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
