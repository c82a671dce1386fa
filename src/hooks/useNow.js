import { MINUTE } from '@basketball/functions/domain/time.js';
import { useEffect, useState } from 'react';

/** The time, refreshed often enough for countdowns and "5 minutes ago". */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE / 2);
    return () => clearInterval(timer);
  }, []);
  return now;
}
