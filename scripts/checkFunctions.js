// A deploy uploads functions/ alone, so this installs and loads a copy that has no workspace around it.
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { PROJECT_ID, quietEnv } from './lib/localStack.js';
import { exitWith } from './lib/preflight.js';

const { source, ignore } = JSON.parse(readFileSync('firebase.json', 'utf8')).functions;
const isUploaded = (path) => !ignore.some((pattern) => path.endsWith(pattern.replace('*', '')));

const copy = mkdtempSync(join(tmpdir(), 'functions-'));
process.on('exit', () => rmSync(copy, { recursive: true }));
cpSync(source, copy, { recursive: true, filter: isUploaded });

const manifest = join(copy, 'functions.json');
const inCopy = execa({
  cwd: copy,
  env: { ...quietEnv, GCLOUD_PROJECT: PROJECT_ID, FUNCTIONS_MANIFEST_OUTPUT_PATH: manifest },
});

try {
  await inCopy`npm install --omit=dev --engine-strict --no-audit --no-fund`;
  // The program with which the Firebase CLI lists the functions to deploy.
  await inCopy`node_modules/.bin/firebase-functions`;
} catch (error) {
  exitWith(`${source}/ does not work alone.\n${error.message}`);
}

const { endpoints } = JSON.parse(readFileSync(manifest, 'utf8'));
console.log(`${source}/ installs alone, and loads ${Object.keys(endpoints).length} functions.`);
