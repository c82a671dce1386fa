import { parse, serialize } from 'cookie';
import { FieldValue } from 'firebase-admin/firestore';
import { DAY } from '../domain/time.js';
import { auth } from '../lib/admin.js';
import { requirePlayerId } from '../lib/callable.js';
import { isEmulated } from '../lib/environment.js';
import { transact } from '../lib/firestore.js';
import { unauthenticated } from '../lib/refusals.js';
import { playerRef } from '../players/refs.js';
import { requireLivePlayer } from '../tournaments/records.js';

const COOKIE = 'hostSession';
const SESSION_LENGTH = 2 * DAY;
const CHECK_REVOKED = true;

// With no Path, a cookie goes only to the function that set it.
const setCookie = (response, value, lifetime) =>
  response.set(
    'Set-Cookie',
    serialize(COOKIE, value, {
      httpOnly: true,
      sameSite: 'lax',
      secure: !isEmulated(),
      maxAge: lifetime / 1000,
    }),
  );

function refuseToken(error) {
  const isTokenAtFault = error.code?.startsWith('auth/') && error.code !== 'auth/internal-error';
  throw isTokenAtFault ? unauthenticated('signed-out') : error;
}

/** Swaps the app's ID token for a session cookie, and makes its player a host. */
export async function openSession(idToken, response) {
  // A dead link must not leave the browser signed in as whoever used it before.
  setCookie(response, '', 0);
  const { uid } = await auth().verifyIdToken(idToken, CHECK_REVOKED).catch(refuseToken);
  const playerId = await requirePlayerId(uid);
  await transact(async (transaction) => {
    await requireLivePlayer(transaction, playerId);
    transaction.update(playerRef(playerId), { roles: FieldValue.arrayUnion('host') });
  });
  const session = auth().createSessionCookie(idToken, { expiresIn: SESSION_LENGTH });
  setCookie(response, await session.catch(refuseToken), SESSION_LENGTH);
}

export async function requireHostId(request) {
  const session = parse(request.get('Cookie') ?? '')[COOKIE];
  if (!session) throw unauthenticated('signed-out');
  const { uid } = await auth().verifySessionCookie(session, CHECK_REVOKED).catch(refuseToken);
  return requirePlayerId(uid);
}
