import { db } from '../../../functions/lib/admin.js';
import { button, field, section } from './controls.js';
import { pickPlayer } from './picker.js';

/** The game cards in one of Home's sections. */
export const gamesIn = (page, title) => section(page, title).getByRole('button', { name: /\d–\d/ });

export const benched = (page, { displayName }) =>
  button(section(page, 'Recent players'), displayName);

/** `slot` is "Add a teammate" or "Add an opponent". */
export async function searchFor(page, slot, player) {
  await button(page, slot).first().click();
  await pickPlayer(page, player);
}

export async function fillScores(page, own, other) {
  await field(page, 'Your score').fill(String(own));
  await field(page, 'Their score').fill(String(other));
}

/** From Home, fills in a 1v1 without saving it. */
export async function fillOneOnOne(page, opponent, own, other) {
  await button(page, 'Log game').click();
  await searchFor(page, 'Add an opponent', opponent);
  await fillScores(page, own, other);
}

/** The games that the server has from a player, oldest first. */
export async function loggedBy({ playerId }) {
  const { docs } = await db().collection('games').where('submittedBy', '==', playerId).get();
  return docs
    .map((game) => ({ ...game.data(), id: game.id }))
    .sort((a, b) => a.createdAt.toMillis() - b.createdAt.toMillis());
}
