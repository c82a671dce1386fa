// Boards worked out the slow way, sharing no code with the server's.

function pointInSpace({ lat, lng }) {
  const [north, east] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

export function kmBetween(from, to) {
  const [a, b] = [from, to].map(pointInSpace);
  return 2 * 6371 * Math.asin(Math.hypot(...a.map((value, axis) => value - b[axis])) / 2);
}

function isOnBoard(player, { scope, lat, lng }, home) {
  const shares = (...fields) => fields.every((field) => player[field] === home[field]);
  if (scope === 'global') return true;
  if (scope === 'national') return shares('country');
  if (scope === 'state') return shares('country', 'state');
  if (lat == null || player.lat == null) return shares('country', 'state', 'cityKey');
  return kmBetween({ lat, lng }, player) <= 25;
}

/** The rows that a `getLeaderboard` request should give a viewer from `home`, over all its pages. */
export function bruteForceBoard(ratings, request, home) {
  const compare = (a, b) => b.rating - a.rating || b.wins - a.wins;
  const sorted = ratings
    .filter((player) => player.wins + player.losses >= 5 && isOnBoard(player, request, home))
    .sort((a, b) => compare(a, b) || (a.playerId < b.playerId ? 1 : -1));

  let rank = 1;
  return sorted.map(({ playerId, displayName, rating, wins, losses }, index) => {
    if (index > 0 && compare(sorted[index - 1], sorted[index]) !== 0) rank = index + 1;
    return { rank, playerId, displayName, rating, wins, losses };
  });
}
