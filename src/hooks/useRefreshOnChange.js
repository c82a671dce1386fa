import { useEffect, useRef } from 'react';
import { refresh } from '../lib/queryClient.js';

/** Keeps a query that has no listener in step with a live `cause`, undefined until known. */
export function useRefreshOnChange(queryKey, cause) {
  const seen = useRef(cause);
  useEffect(() => {
    if (seen.current !== undefined && seen.current !== cause) refresh(queryKey);
    seen.current = cause;
  }, [queryKey, cause]);
}
