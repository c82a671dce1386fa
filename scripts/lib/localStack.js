import { readFileSync } from 'node:fs';

export const PROJECT_ID = 'demo-basketball';
export const LOOPBACK = '127.0.0.1';
const WEB_PORT = 8081;

/** Keeps the tools from calling home or probing for a cloud machine. */
export const quietEnv = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  NO_UPDATE_NOTIFIER: '1',
};

/** The addresses of one local copy of the product: firebase.json's ports, moved by an offset. */
export function localStack({ defaultOffset = 0, host = LOOPBACK } = {}) {
  const offset = Number(process.env.PORT_OFFSET ?? defaultOffset);
  const config = JSON.parse(readFileSync('firebase.json', 'utf8'), (key, value) =>
    /port$/i.test(key) ? value + offset : value,
  );
  const { auth, firestore, functions, hub } = config.emulators;
  if (host !== LOOPBACK)
    for (const emulator of [auth, firestore, functions]) emulator.host = '0.0.0.0';
  const ports = { auth: auth.port, firestore: firestore.port, functions: functions.port };

  return {
    offset,
    config,
    host,
    ports: { ...ports, hub: hub.port, web: WEB_PORT + offset },
    directory: `.local/${offset}`,
    webUrl: `http://${host}:${WEB_PORT + offset}`,
    functionsUrl: `http://${LOOPBACK}:${functions.port}/${PROJECT_ID}/us-central1`,
    env: {
      ...quietEnv,
      PORT_OFFSET: String(offset),
      GCLOUD_PROJECT: PROJECT_ID,
      FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${firestore.port}`,
      FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${auth.port}`,
      FIREBASE_EMULATOR_HUB: `${LOOPBACK}:${hub.port}`,
      EXPO_PUBLIC_EMULATORS: JSON.stringify({ host, ...ports }),
    },
  };
}

/** Tests get their own ports, so they can run beside `npm start`. */
export const testStack = () => localStack({ defaultOffset: 100 });
