import i18next from 'i18next';
import { usePlayer, usePlayers } from './api.js';

/** `player` is undefined while it loads, and null once deleted. */
export const nameOf = (player) =>
  player?.displayName ?? i18next.t(player === null ? 'players:deleted' : 'players:unknown');

/** Some countries number their states, and a bare number tells a reader nothing. */
export const homeOf = ({ city, state, country }) =>
  i18next.t('players:home', { city, region: /\d/.test(state) ? country : state });

export const usePlayerName = (playerId) => nameOf(usePlayer(playerId).data);
export const usePlayerNames = (playerIds) => usePlayers(playerIds).map(({ data }) => nameOf(data));
