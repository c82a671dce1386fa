import { LOCAL_RADIUS_KM, stripsAround } from '../domain/position.js';
import { countAll } from '../lib/moment.js';
import { withinStrips } from './strips.js';

// Positions are only good to about 1 km, so a ring this thin holds players who are equally near.
const RING_KM = 0.1;

/** The thin ring in which a circle grows too full, or null if the widest never does. */
async function findEdge(isTooFull) {
  if (!(await isTooFull(LOCAL_RADIUS_KM))) return null;
  let [beyondKm, withinKm] = [-RING_KM, LOCAL_RADIUS_KM];
  while (withinKm - beyondKm > RING_KM) {
    const middle = (beyondKm + withinKm) / 2;
    if (await isTooFull(middle)) withinKm = middle;
    else beyondKm = middle;
  }
  return { beyondKm, withinKm };
}

/**
 * The `limit` documents of a query that are nearest to `centre`, in no order. Capped counts find how
 * far to look, so it reads no others, however crowded the area is.
 */
export async function findNearest(moment, query, centre, limit) {
  const queriesOf = (area) => withinStrips(query, stripsAround(centre, area));
  const edge = await findEdge(async (withinKm) => {
    const capped = queriesOf({ withinKm }).map((part) => part.limit(limit + 1));
    return (await countAll(moment, capped)) > limit;
  });

  const areas = edge ? [{ withinKm: edge.beyondKm }, edge] : [{ withinKm: LOCAL_RADIUS_KM }];
  const found = [];
  for (const part of areas.flatMap(queriesOf)) {
    if (found.length === limit) break;
    found.push(...(await moment.get(part.limit(limit - found.length))).docs);
  }
  return found;
}
