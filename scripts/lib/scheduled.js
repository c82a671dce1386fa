/** The emulator has no scheduler, but serves each scheduled function at an address of its own. */
export async function runScheduledFunctions({ functionsUrl }) {
  for (const [name, { __endpoint }] of Object.entries(await import('../../functions/index.js'))) {
    if (!__endpoint?.scheduleTrigger) continue;
    const reply = await fetch(`${functionsUrl}/${name}-0`, { method: 'POST' });
    if (!reply.ok) throw new Error(`${name} failed: ${await reply.text()}`);
  }
}
