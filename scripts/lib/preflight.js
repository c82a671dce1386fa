import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { execa } from 'execa';
import { LOOPBACK } from './localStack.js';

export function exitWith(advice) {
  console.error(advice);
  process.exit(1);
}

export async function requireJava() {
  const { failed } = await execa('java', ['-version'], { reject: false });
  if (failed)
    exitWith(
      'The Firestore emulator needs Java: install a JDK, version 17 or later, and try again.',
    );
}

export async function requireFreePort(port) {
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch(() =>
    exitWith(
      `Port ${port} is busy: stop the program that uses it, or set PORT_OFFSET=200 to use other ports.`,
    ),
  );
  await once(probe.close(), 'close');
}

export function requireLanAddress() {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return (
    process.env.LAN_ADDRESS ??
    lan?.address ??
    exitWith("This computer is on no network: join the phone's Wi-Fi, and try again.")
  );
}
