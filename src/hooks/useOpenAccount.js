import { useEffect, useState } from 'react';
import { openAccountStores } from '../lib/accountStore.js';
import { openDeviceCache } from '../lib/deviceCache.js';
import { startOutbox } from '../lib/outbox.js';

/** Swaps in what this device holds for a player, and runs their outbox. True once that is done. */
export function useOpenAccount(playerId) {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const [stopSaving, cacheFilled] = openDeviceCache(playerId);
    Promise.allSettled([cacheFilled, openAccountStores(playerId)]).then(() => setIsOpen(true));
    return stopSaving;
  }, [playerId]);

  useEffect(() => (isOpen ? startOutbox() : undefined), [isOpen]);
  return isOpen;
}
