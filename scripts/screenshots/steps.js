import { button, field, tab } from '../../tests/e2e/support/controls.js';

export const press = (name) => (page) => button(page, name).last().click();
export const switchTo = (name) => (page) => tab(page, name).click();
export const type = (label, words) => (page) => field(page, label).fill(words);

export const inTurn =
  (...steps) =>
  async (page) => {
    for (const step of steps) await step(page);
  };
