import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

const RECHECK_EVERY_MS = 3000;

const report = ({ isConnected }) => onlineManager.setOnline(isConnected !== false);
const check = () => getNetworkStateAsync().then(report);

/** Tells the rest of the app when the device goes offline, comes back, or resumes. */
export function watchConnectivity() {
  check();
  addNetworkStateListener(report);
  // On Android the listener can stick at offline, as when Wi-Fi hands over to mobile data.
  setInterval(() => onlineManager.isOnline() || check(), RECHECK_EVERY_MS);
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // It can also miss a change made in the background.
    if (state === 'active') check();
  });
}
