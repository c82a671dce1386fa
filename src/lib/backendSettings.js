const LOCAL_PROJECT = { projectId: 'demo-basketball', apiKey: 'local' };

/** A build talks to the backend that it was given, and never guesses one. */
export function backendSettings({ firebaseConfig, emulators }) {
  if (emulators) return { config: LOCAL_PROJECT, emulators: JSON.parse(emulators) };
  if (firebaseConfig) return { config: JSON.parse(firebaseConfig) };
  throw new Error('Set EXPO_PUBLIC_FIREBASE_CONFIG before building, or use `npm start`.');
}
