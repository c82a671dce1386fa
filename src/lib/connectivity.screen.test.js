import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { watchConnectivity } from './connectivity.js';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.useFakeTimers();

test('a signal that the phone never announces is noticed within seconds', async () => {
  watchConnectivity();
  await jest.advanceTimersByTimeAsync(0);
  const [announce] = addNetworkStateListener.mock.lastCall;
  announce({ isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);

  await jest.advanceTimersByTimeAsync(5000);
  expect(onlineManager.isOnline()).toBe(true);
});
