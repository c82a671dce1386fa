import { httpsCallable } from 'firebase/functions';
import { functions } from './firebase.js';
import { request } from './request.js';

/** Calls a Cloud Function and resolves to its reply. */
export async function call(name, input, { timeout } = {}) {
  const { data } = await request(() => httpsCallable(functions, name)(input), timeout);
  return data;
}
