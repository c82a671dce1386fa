import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * Who is signed in; `authId` is undefined until that is known. Firebase Auth asks the server before
 * it answers, so this copy is what lets the app open on a bad signal.
 */
export const useSession = create(
  persist(() => ({ authId: undefined, playerId: null }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const useMyId = () => useSession(({ playerId }) => playerId);
export const myId = () => useSession.getState().playerId;
