/** Positions lie on a grid of 0.01°, about 1 km. */
const CELLS_PER_DEGREE = 100;

/** How far Local boards and Nearby reach. */
export const LOCAL_RADIUS_KM = 25;

const EARTH_RADIUS_KM = 6371;
const POLE = 90 * CELLS_PER_DEGREE;
const HALF_TURN = 180 * CELLS_PER_DEGREE;

// Adding zero turns -0 into 0.
const toCell = (degrees) => Math.round(degrees * CELLS_PER_DEGREE) + 0;
const toDegrees = (cell) => cell / CELLS_PER_DEGREE;
const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees) => Math.cos((degrees * Math.PI) / 180);

export const roundCoordinate = (degrees) => toDegrees(toCell(degrees));

/** The great-circle distance between two `{ lat, lng }`. */
export function distanceKm(from, to) {
  const haversine =
    sin((to.lat - from.lat) / 2) ** 2 +
    cos(from.lat) * cos(to.lat) * sin((to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Where `to` lies on a flat map around `from` that keeps its distance and bearing true. */
export function offsetKm(from, to) {
  const bearing = Math.atan2(
    sin(to.lng - from.lng) * cos(to.lat),
    cos(from.lat) * sin(to.lat) - sin(from.lat) * cos(to.lat) * cos(to.lng - from.lng),
  );
  const distance = distanceKm(from, to);
  return { east: distance * Math.sin(bearing), north: distance * Math.cos(bearing) };
}

/** How many cells a circle spans to each side of its centre at `lat`, or -1 if it misses `lat`. */
function reachAt(lat, centre, radiusKm) {
  let [inside, outside] = [-1, HALF_TURN + 1];
  while (outside - inside > 1) {
    const middle = Math.floor((inside + outside) / 2);
    const distance = distanceKm(centre, { lat, lng: centre.lng + toDegrees(middle) });
    if (distance <= radiusKm) inside = middle;
    else outside = middle;
  }
  return inside;
}

/** The runs of cells, counted from the centre, that lie past `hole` and within `reach`. */
function runsBetween(hole, reach) {
  // Around a pole both sides end on the same cell, which only the east side keeps.
  const west = -Math.min(reach, HALF_TURN - 1);
  if (hole < 0) return [[west, reach]];
  return [
    [west, -hole - 1],
    [hole + 1, reach],
  ];
}

/** A run that crosses the 180th meridian goes on from the other end of the grid. */
const wrapped = (west, east) =>
  [-2 * HALF_TURN, 0, 2 * HALF_TURN]
    .map((turn) => [Math.max(west + turn, -HALF_TURN), Math.min(east + turn, HALF_TURN)])
    .filter(([first, last]) => first <= last);

/**
 * The grid positions at most `withinKm` from `centre`, and more than `beyondKm`, as strips of
 * `{ lat, west, east }` that don't overlap. A database can query a strip exactly, unlike a circle.
 */
export function stripsAround(centre, { withinKm = LOCAL_RADIUS_KM, beyondKm = -1 } = {}) {
  const [row, column] = [toCell(centre.lat), toCell(centre.lng)];
  const rows = Math.ceil((withinKm / (Math.PI * EARTH_RADIUS_KM)) * HALF_TURN);
  const [south, north] = [Math.max(row - rows, -POLE), Math.min(row + rows, POLE)];
  const latitudes = Array.from({ length: north - south + 1 }, (_, step) => toDegrees(south + step));

  return latitudes.flatMap((lat) =>
    runsBetween(reachAt(lat, centre, beyondKm), reachAt(lat, centre, withinKm))
      .flatMap(([west, east]) => wrapped(column + west, column + east))
      .map(([west, east]) => ({ lat, west: toDegrees(west), east: toDegrees(east) })),
  );
}
