import { FieldPath } from 'firebase-admin/firestore';
import { inChunks } from '../domain/chunks.js';
import { NEARBY_LIMIT, nearestFirst } from '../domain/nearby.js';
import { playerCall } from '../lib/callable.js';
import { collection } from '../lib/firestore.js';
import { atOneMoment } from '../lib/moment.js';
import { blockRef } from '../players/refs.js';
import { findNearest } from './nearest.js';
import { centreFields, inCity, readCentre, readViewer } from './viewer.js';

const IDS_PER_QUERY = 30;
// One for the caller, and one to tell whether there are more.
const LOOKED_AT = NEARBY_LIMIT + 2;

function publicRow(player) {
  const { displayName, photoUrl, city, state, country, lat, lng } = player.data();
  return { playerId: player.id, displayName, photoUrl, city, state, country, lat, lng };
}

async function findAround(moment, centre) {
  const found = await findNearest(moment, collection('players'), centre, LOOKED_AT);
  return nearestFirst(centre, found.map(publicRow));
}

async function findInCity(moment, playerId) {
  const sharing = collection('players').where('shareLocation', '==', true);
  const city = inCity(sharing, await readViewer(moment, playerId));
  return (await moment.get(city.limit(LOOKED_AT))).docs.map(publicRow);
}

/** Leaves out anyone with a block to or from the viewer. Unlike a get, a query for a missing id is free. */
async function withoutBlocked(moment, viewerId, players) {
  const refs = players.flatMap(({ playerId }) => [
    blockRef(viewerId, playerId),
    blockRef(playerId, viewerId),
  ]);
  const answers = await Promise.all(
    inChunks(refs, IDS_PER_QUERY).map((chunk) =>
      moment.get(collection('blocks').where(FieldPath.documentId(), 'in', chunk)),
    ),
  );
  const blocks = answers.flatMap(({ docs }) => docs.map((block) => block.data()));
  const hidden = blocks.flatMap(({ blockerId, blockedId }) => [blockerId, blockedId]);
  return players.filter(({ playerId }) => !hidden.includes(playerId));
}

/** The nearest players who share their position or, with no position sent, those of the caller's city. */
export const getNearby = playerCall(centreFields, (input, { playerId }) => {
  const centre = readCentre(input);
  return atOneMoment(async (moment) => {
    const found = await (centre ? findAround(moment, centre) : findInCity(moment, playerId));
    const others = found.filter((player) => player.playerId !== playerId);
    return {
      players: await withoutBlocked(moment, playerId, others.slice(0, NEARBY_LIMIT)),
      hasMore: others.length > NEARBY_LIMIT,
    };
  });
});
