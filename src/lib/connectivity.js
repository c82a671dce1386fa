import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

const report = ({ isConnected }) => onlineManager.setOnline(isConnected !== false);
const check = () => getNetworkStateAsync().then(report);

/** Tells the rest of the app when the device goes offline, comes back, or resumes. */
export function watchConnectivity() {
  check();
  addNetworkStateListener(report);
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // The listener can miss a change made in the background, and stick at offline.
    if (state === 'active') check();
  });
}
