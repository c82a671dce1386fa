import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens a screen afresh over the tabs, so that a night of rematches leaves no pile of screens. */
export function useOpenOverTabs() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      const stack = navigation.getParent() ?? navigation;
      const [tabs] = stack.getState().routes;
      stack.reset({ index: 1, routes: [tabs, { name, params }] });
    },
    [navigation],
  );
}

export function useShowGame() {
  const open = useOpenOverTabs();
  return useCallback((gameId) => open('Game', { gameId }), [open]);
}
