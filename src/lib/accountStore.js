import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage } from './accountStorage.js';

const stores = [];
const storageOf = (playerId) => createJSONStorage(() => accountStorage(playerId));

/** A zustand store that is saved on the device, separately for each account. */
export function accountStore(name, initialState) {
  const store = create(
    persist(() => initialState, { name, storage: storageOf(), skipHydration: true }),
  );
  stores.push(store);
  return store;
}

export const openAccountStores = (playerId) =>
  Promise.all(
    stores.map((store) => {
      // Emptied while it belongs to nobody, so that the emptying isn't saved.
      store.persist.setOptions({ storage: storageOf() });
      store.setState(store.getInitialState(), true);
      store.persist.setOptions({ storage: storageOf(playerId) });
      return store.persist.rehydrate();
    }),
  );
