import {
  EmailAuthProvider,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { auth } from '../../lib/firebase.js';
import { request } from '../../lib/request.js';
import { useSession } from '../../lib/session.js';

export async function watchSignIn() {
  await useSession.persist.rehydrate();
  onAuthStateChanged(auth, (user) => {
    const authId = user?.uid ?? null;
    if (authId !== useSession.getState().authId) useSession.setState({ authId, playerId: null });
  });
}

export const signIn = ({ email, password }) =>
  request(() => signInWithEmailAndPassword(auth, email, password));

export const createAccount = ({ email, password }) =>
  request(() => createUserWithEmailAndPassword(auth, email, password));

export const resetPassword = ({ email }) => request(() => sendPasswordResetEmail(auth, email));

export const confirmPassword = (password) =>
  request(async () => {
    await auth.authStateReady();
    const credential = EmailAuthProvider.credential(auth.currentUser.email, password);
    await reauthenticateWithCredential(auth.currentUser, credential);
  });

export async function signOut() {
  await auth.signOut();
  useSession.setState({ authId: null, playerId: null });
}
