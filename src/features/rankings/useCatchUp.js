import { useEffect, useRef } from 'react';

/**
 * An opponent may approve your game while a board is open, or still on its way. One that disagrees
 * with your live rating is read again, and only once, since the listener may be the one behind.
 */
export function useCatchUp({ data, isFetching, refetch }, myRating) {
  const askedAbout = useRef();
  const disagrees = Boolean(data) && myRating !== undefined && data.me.rating !== myRating;
  useEffect(() => {
    if (!disagrees || isFetching || askedAbout.current === myRating) return;
    askedAbout.current = myRating;
    refetch();
  }, [disagrees, isFetching, myRating, refetch]);
}
