import { button, field, sheet } from './controls.js';
import { expect } from './fixtures.js';

export const inboxRow = (page, { displayName }) => button(page, new RegExp(`^${displayName}`));

export async function say(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

export async function fromMenu(page, item) {
  await button(page, 'Conversation options').click();
  await button(sheet(page), item).click();
}

/** The page holds a conversation newest first, and draws it upside down. */
export const expectThread = (page, oldestFirst) =>
  expect(page.getByRole('article')).toHaveText([...oldestFirst].reverse());
