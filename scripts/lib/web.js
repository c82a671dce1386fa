import { once } from 'node:events';
import { createServer } from 'node:http';
import { execa } from 'execa';
import sirv from 'sirv';
import { exitWith } from './preflight.js';

export const webDirectory = (stack) => `${stack.directory}/web`;

export async function buildWeb(stack) {
  const options = { env: stack.env, preferLocal: true, all: true, reject: false };
  const build = await execa(
    options,
  )`expo export --platform web --output-dir ${webDirectory(stack)}`;
  if (build.failed) exitWith(`The web build stopped.\n${build.all}`);
}

export async function serveWeb(stack) {
  const files = sirv(webDirectory(stack), { single: true, etag: true });
  const server = createServer(files).listen(stack.ports.web, stack.host);
  await once(server, 'listening');
  return server;
}
