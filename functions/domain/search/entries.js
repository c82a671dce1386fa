import { foldName } from './fold.js';

/** What the index holds of a player. */
export const entryOf = ({ id, displayName, country, state, cityKey }) => ({
  playerId: id,
  displayName,
  home: [country, state, cityKey].join('/'),
});

/** An entry's place in the alphabet. A space sorts first, so a name precedes those it begins. */
export const positionOf = ({ displayName, playerId }) =>
  `${foldName(displayName).letters} ${playerId}`;
