import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK } from '../lib/localStack.js';

/** One phone's line to an emulator: a port of its own, whose traffic can be held up or cut. */
export async function openRelay(emulatorPort) {
  const sockets = new Set();
  const holds = { requests: Promise.resolve(), replies: Promise.resolve() };

  function carry(direction, from, to) {
    sockets.add(from);
    from.on('data', (bytes) => holds[direction].then(() => to.write(bytes)));
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      holds[direction].then(() => to.end());
    });
  }

  const server = createServer({ noDelay: true }, (phone) => {
    const emulator = connect({ port: emulatorPort, host: LOOPBACK, noDelay: true });
    carry('requests', phone, emulator);
    carry('replies', emulator, phone);
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return {
    port: server.address().port,
    /** Keeps back `requests` or `replies`, and resolves just before they flow again. */
    hold: (direction, ms) => (holds[direction] = Promise.all([holds[direction], sleep(ms)])),
    cut: () => sockets.forEach((socket) => socket.destroy()),
  };
}
