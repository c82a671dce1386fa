const GRID_STEPS = [10, 20, 50, 100, 200, 500, 1000];
const MOST_GRID_GAPS = 4;
const COLUMN_WIDTH = 3;

/**
 * The results from the first one played `since`, each with the `rating` that it left. Ratings are
 * worked back from the current one, so the oldest history needn't be loaded.
 */
export function ratedSince(results, currentRating, since = -Infinity) {
  const first = results.findIndex(({ playedAt }) => playedAt >= since);
  const shown = first < 0 ? [] : results.slice(first);
  let rating = shown.reduce((start, { gain }) => start - gain, currentRating);
  return shown.map((result) => ({ ...result, rating: (rating += result.gain) }));
}

/** Round ratings that span `low` to `high`. */
function gridFor(low, high) {
  const step = GRID_STEPS.find((gap) => (high - low) / gap < MOST_GRID_GAPS) ?? GRID_STEPS.at(-1);
  const room = low === high ? 1 : 0;
  const [first, last] = [Math.floor((low - room) / step), Math.ceil((high + room) / step)];
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** The indexes worth drawing: both ends, and the lowest and highest of each column. */
function outline(ratings, columns) {
  const perColumn = Math.ceil(ratings.length / columns);
  const kept = new Set([0, ratings.length - 1]);
  for (let start = 0; start < ratings.length; start += perColumn) {
    const column = ratings.slice(start, start + perColumn);
    kept.add(start + column.indexOf(Math.min(...column)));
    kept.add(start + column.indexOf(Math.max(...column)));
  }
  return [...kept].sort((a, b) => a - b);
}

/**
 * Lays two or more ratings out in a box. They are evenly spaced, because pickup games come in runs
 * that a time axis would squeeze into one line.
 */
export function plot(ratings, { left, top, right, bottom }) {
  const drawn = outline(ratings, Math.max(1, (right - left) / COLUMN_WIDTH));
  const extremes = drawn.map((index) => ratings[index]);
  const grid = gridFor(Math.min(...extremes), Math.max(...extremes));
  const last = ratings.length - 1;

  const x = (index) => left + ((right - left) * index) / last;
  const y = (rating) => bottom - ((bottom - top) * (rating - grid[0])) / (grid.at(-1) - grid[0]);
  const indexAt = (position) =>
    Math.min(Math.max(Math.round(((position - left) / (right - left)) * last), 0), last);
  return { x, y, indexAt, grid, points: drawn.map((index) => [x(index), y(ratings[index])]) };
}
