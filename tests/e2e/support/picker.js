import { field, section } from './controls.js';

export const results = (page) => section(page, 'Players found');

/** A player's row in the open picker. Its label begins with their name. */
export const resultFor = (page, { displayName }) =>
  results(page).locator(`[aria-label^=${JSON.stringify(`${displayName} · `)}]`);

/** Searches the open picker for a player, and taps them. */
export async function pickPlayer(page, player) {
  await field(page, 'Search players').fill(player.displayName);
  await resultFor(page, player).click();
}
