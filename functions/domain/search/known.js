/** How you can know someone. Where several hold, a row names the latest. */
export const RELATIONS = ['messaged', 'played', 'followed'];

/** Each player has one list for each relation, and one of the players that they have blocked. */
export const KNOWN_LISTS = [...RELATIONS, 'blocked'];

/** A list is one document. With the longest names and cities, this many stay under 1 MB. */
export const LIST_CAPACITY = 2000;

/** What a list copies from a player, so that the device can find them with no signal. */
export const listingOf = ({ displayName, city, state, country }) => ({
  displayName,
  city,
  state,
  country,
});

/** Who has to leave a list of `people`, oldest first, for `newIds` to fit. */
export const crowdedOut = (people, newIds) =>
  Object.keys(people)
    .filter((playerId) => !newIds.includes(playerId))
    .sort((a, b) => people[b].at - people[a].at)
    .slice(LIST_CAPACITY - newIds.length);

/** Everyone you know, once each and latest first, as listings with `playerId` and `relation`. */
export function everyoneKnown(lists) {
  const ties = RELATIONS.flatMap((relation) =>
    Object.entries(lists[relation] ?? {}).map(([playerId, tie]) => ({
      ...tie,
      playerId,
      relation,
    })),
  );
  const latest = new Map();
  for (const tie of ties.sort((a, b) => b.at - a.at)) {
    if (!latest.has(tie.playerId)) latest.set(tie.playerId, tie);
  }
  return [...latest.values()];
}
