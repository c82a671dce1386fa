import AsyncStorage from '@react-native-async-storage/async-storage';
import { myId } from './session.js';

/** One player's corner of the device's storage. It takes no writes once they have signed out. */
export const accountStorage = (playerId) => ({
  getItem: (name) => AsyncStorage.getItem(`${playerId}/${name}`),
  removeItem: (name) => AsyncStorage.removeItem(`${playerId}/${name}`),
  setItem: async (name, value) => {
    if (playerId === myId()) await AsyncStorage.setItem(`${playerId}/${name}`, value);
  },
});

export async function eraseAccountStorage(playerId) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${playerId}/`)));
}
