import { onlineManager } from '@tanstack/react-query';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  initializeFirestore,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { persistence } from './authPersistence';
import { backendSettings } from './backendSettings.js';

const REGION = 'us-central1';

const { config, emulators } = backendSettings({
  firebaseConfig: process.env.EXPO_PUBLIC_FIREBASE_CONFIG,
  emulators: process.env.EXPO_PUBLIC_EMULATORS,
});

export const functionsUrl = emulators
  ? `http://${emulators.host}:${emulators.functions}/${config.projectId}/${REGION}`
  : `https://${REGION}-${config.projectId}.cloudfunctions.net`;

const app = initializeApp(config);
export const auth = initializeAuth(app, { persistence });
export const db = initializeFirestore(app, { ignoreUndefinedProperties: true });
export const functions = getFunctions(app, functionsUrl);

if (emulators) {
  connectAuthEmulator(auth, `http://${emulators.host}:${emulators.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(db, emulators.host, emulators.firestore);
}

// Left alone, Firestore backs off for up to a minute after the connection returns.
onlineManager.subscribe((isOnline) => (isOnline ? enableNetwork(db) : disableNetwork(db)));
