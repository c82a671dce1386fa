import { useNavigation } from '@react-navigation/native';

/** Shows a game straight over the tabs, so that a night of rematches leaves no pile of screens. */
export function useShowGame() {
  const navigation = useNavigation();
  return (gameId) => {
    const [tabs] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabs, { name: 'Game', params: { gameId } }] });
  };
}
