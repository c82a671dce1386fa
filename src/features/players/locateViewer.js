import { call } from '../../lib/call.js';
import { queryClient } from '../../lib/queryClient.js';
import { myId } from '../../lib/session.js';
import { playerQuery } from './api.js';
import { currentPosition } from './position.js';

/**
 * Where you are looking from, or null. If you share your position and have moved, the shared copy
 * follows first, so that you are among the players around you.
 */
export async function locateViewer() {
  const position = await currentPosition();
  if (!position) return null;

  const me = await queryClient.ensureQueryData(playerQuery(myId()));
  if (me?.shareLocation && (position.lat !== me.lat || position.lng !== me.lng)) {
    await call('updateProfile', { position });
  }
  return position;
}
