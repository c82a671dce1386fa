import { playersOf } from '@basketball/functions/domain/games.js';
import { useQueries } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { playerQuery } from '../players/api.js';

const AFTER_FIRST_PAINT_MS = 3000;

/**
 * Draws nothing. While there is a signal, it saves any name in `games` that the device lacks,
 * so that you can log and approve games at a court with none.
 */
export function OfflineRoster({ games }) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue && <Roster playerIds={[...new Set(games.flatMap(playersOf))]} />;
}

function Roster({ playerIds }) {
  useQueries({ queries: playerIds.map((id) => ({ ...playerQuery(id), staleTime: Infinity })) });
  return null;
}
