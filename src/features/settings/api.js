import { useMutation, useQuery } from '@tanstack/react-query';
import { eraseAccountStorage } from '../../lib/accountStorage.js';
import { call } from '../../lib/call.js';
import { reasonOf } from '../../lib/errors.js';
import { liveDoc, readDoc, saveDoc } from '../../lib/firestore.js';
import { keptOnDevice } from '../../lib/queryClient.js';
import { useMyId, useSession } from '../../lib/session.js';
import { showError } from '../../lib/toast.js';
import { MediaStore } from '../../services/MediaStore.js';
import { confirmPassword, signOut } from '../auth/api.js';
import { listMyMediaUrls } from '../highlights/api.js';

const DELETION_TIMEOUT_MS = 30_000;

/** A query of whether notifications are on, and the function that changes it. */
export function useNotificationSetting() {
  const path = ['settings', useMyId()];
  const query = useQuery({
    queryKey: path,
    select: (settings) => settings?.notifications ?? true,
    ...liveDoc(path),
    ...keptOnDevice,
  });
  const { mutate } = useMutation({
    mutationFn: (notifications) => saveDoc(path, { notifications }),
    onError: showError,
  });
  return [query, mutate];
}

/** A deletion whose reply is lost looks like a failure, and so does every try after it. */
async function isGoneDespite(error) {
  if (reasonOf(error) === 'user-mismatch') return true;
  const [{ value: account }] = await Promise.allSettled([
    readDoc(['accounts', useSession.getState().authId]),
  ]);
  return account === null;
}

export async function deleteAccount({ me, password, forfeitPrizes }) {
  const mediaUrls = [me.photoUrl].filter(Boolean);
  try {
    await confirmPassword(password);
    mediaUrls.push(...(await listMyMediaUrls()));
    await call('deleteAccount', { forfeitPrizes }, { timeout: DELETION_TIMEOUT_MS });
  } catch (error) {
    if (!(await isGoneDespite(error))) throw error;
  }
  // The account is gone by now, so a file that stays must not keep the device signed in.
  await Promise.allSettled(mediaUrls.map(MediaStore.remove));
  await signOut();
  await eraseAccountStorage(me.id);
}
