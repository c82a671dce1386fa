import { useQuery } from '@tanstack/react-query';
import { readDoc } from '../../lib/firestore.js';
import { useSession } from '../../lib/session.js';
import { showError } from '../../lib/toast.js';
import { createProfile, savePhoto } from '../players/api.js';

/** Lets a player in, unless someone else has signed in while the server was answering. */
const enterAs = (authId, playerId) =>
  useSession.setState((session) => (session.authId === authId ? { playerId } : session));

/** Looks for the signed-in user's player, and enters the app if there is one. Null if not. */
export function useExistingAccount() {
  const { authId } = useSession();
  return useQuery({
    queryKey: ['account', authId],
    gcTime: 0,
    queryFn: async () => {
      const account = await readDoc(['accounts', authId]);
      if (account) enterAs(authId, account.playerId);
      return account;
    },
  });
}

export async function finishOnboarding({ photo, ...profile }) {
  const { authId } = useSession.getState();
  const { playerId } = await createProfile(profile);
  // The profile stands without its photo, which can be added later.
  if (photo) await savePhoto({ id: playerId }, photo).catch(showError);
  enterAs(authId, playerId);
}
