import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

const folderOf = (stack) => resolve(stack.directory, 'data');

function savesOf(stack) {
  mkdirSync(folderOf(stack), { recursive: true });
  return readdirSync(folderOf(stack))
    .filter((name) => /^\d+$/.test(name))
    .map(Number)
    .sort((a, b) => b - a);
}

const pathOf = (stack, save) => resolve(folderOf(stack), String(save));

/** The folder of the newest saved copy of the data, if there is one. */
export const latestSave = (stack) => savesOf(stack).map((save) => pathOf(stack, save))[0];

// The CLI empties its target before it moves an export there, so each save gets a new folder.
async function exportData(stack) {
  const older = savesOf(stack);
  const reply = await fetch(`http://${stack.env.FIREBASE_EMULATOR_HUB}/_admin/export`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ path: pathOf(stack, (older[0] ?? 0) + 1), initiatedBy: 'start' }),
  });
  if (!reply.ok) throw new Error(`The data was not saved: ${await reply.text()}`);
  for (const save of older) rmSync(pathOf(stack, save), { recursive: true });
}

let saving;

/** Saves Firestore and the accounts, after any save that is under way. */
export function saveData(stack) {
  saving = Promise.allSettled([saving]).then(() => exportData(stack));
  return saving;
}
