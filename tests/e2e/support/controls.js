// Screens lower in the stack stay in the page, hidden. These find only what a player can see.

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const tab = (scope, name) => scope.getByRole('tab', { name });
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });
export const section = (scope, name) => scope.getByRole('group', { name, exact: true });
export const sheet = (page) => page.getByRole('dialog');

export async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}:`)).click();
  await field(page, 'Search').fill(option);
  await button(sheet(page), option).click();
}
