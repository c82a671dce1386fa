import { PROJECT_ID } from '../../scripts/lib/localStack.js';

/** Every document at any depth, as `{ path, text }`. The SDK has no query that spans collections. */
export async function everyDocument() {
  const root = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const reply = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await reply.json()).map(({ document }) => ({
    path: document.name.slice(root.length + 1),
    text: JSON.stringify(document),
  }));
}
