import { useMyGames } from '../api.js';
import { useUnsentGames } from '../outboxApi.js';
import { distinctGames } from '../sides.js';

/** Every game of the player's that this device holds, with or without a signal. */
export const useKnownGames = () =>
  distinctGames(
    useUnsentGames(),
    useMyGames('results').data,
    useMyGames('toAnswer').data,
    useMyGames('awaited').data,
    useMyGames('recent').data,
  );
