import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
